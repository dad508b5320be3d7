import type {TFunction} from 'i18next';
import type {RowProblem, RowValues} from '../../domain/import/models';

export function formatProblem(t: TFunction, {code, limit}: RowProblem): string {
  return t(`fileImport.problems.${code}`, {limit});
}

/** The problem with the field and the value that it is about. */
export function formatProblemInRow(
  t: TFunction,
  problem: RowProblem,
  values: RowValues,
): string {
  const message = formatProblem(t, problem);
  if (!problem.field) {
    return message;
  }
  const field = t(`fileImport.fields.${problem.field}`);
  const value = values[problem.field];
  return value && problem.code !== 'tooLong'
    ? t('fileImport.row.problemWithValue', {field, value, message})
    : t('fileImport.row.problem', {field, message});
}
