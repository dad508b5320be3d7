import type {
  ImportAction,
  ImportChoices,
  PreviewRow,
  SkipReason,
} from './models';

export type RowStatus = ImportAction | 'problem' | 'unanswered' | 'skipped';

export function getRowStatus({
  skipReason,
  problems,
  action,
}: PreviewRow): RowStatus {
  if (skipReason) {
    return 'skipped';
  }
  return problems.length > 0 ? 'problem' : (action ?? 'unanswered');
}

export function isImportable<Details>(
  row: PreviewRow<Details>,
): row is PreviewRow<Details> & {record: Details} {
  return row.record !== null && !row.skipReason && row.problems.length === 0;
}

/** The records to send. Unchanged ones are included, so that the server pairs records as the preview did. */
export function listRecords<Details>(rows: PreviewRow<Details>[]): Details[] {
  return rows.filter(isImportable).map(({record}) => record);
}

/** Skips each repetition of an earlier row. The user's own choice for a row overrides every skip reason. */
export function applySkips<Details>(
  rows: PreviewRow<Details>[],
  {isIncludedByRowNumber}: ImportChoices,
  getKey: (record: Details) => string,
): PreviewRow<Details>[] {
  const seenKeys = new Set<string>();
  return rows.map(row => {
    const key = row.record && getKey(row.record);
    const isIncluded = isIncludedByRowNumber[row.rowNumber];
    let skipReason: SkipReason | null =
      row.skipReason ?? (key && seenKeys.has(key) ? 'duplicate' : null);
    if (isIncluded !== undefined) {
      skipReason = isIncluded ? null : (skipReason ?? 'excluded');
    }
    if (key && !skipReason) {
      seenKeys.add(key);
    }
    return {...row, skipReason};
  });
}
