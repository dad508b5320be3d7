import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PreviewRow} from '../../../../domain/import/models';
import type {RowStatus} from '../../../../domain/import/previewRows';
import {useTeam} from '../../../hooks/contexts';
import {
  DateFormatterContext,
  useDateFormatter,
} from '../../../hooks/useDateFormatter';
import {createDateFormatter} from '../../../i18n/dateFormatter';
import {joinDetails} from '../../../i18n/textFormat';
import {spacing} from '../../../styles/tokens';
import {SectionLabel} from '../../ui/SectionLabel';
import {ImportRow} from './ImportRow';

/** Rows that need attention come first. */
const SECTION_ORDER: RowStatus[] = [
  'problem',
  'unanswered',
  'cancel',
  'update',
  'add',
  'none',
  'skipped',
];

/** A corrected row moves to another section, and the list must not scroll after it. */
const SCROLL_ANCHORING = {disabled: true};

type ListItem =
  | {rowStatus: RowStatus; rowCount: number}
  | {row: PreviewRow; isFirst: boolean; isLast: boolean};

function listItems(rowsByStatus: Map<RowStatus, PreviewRow[]>): ListItem[] {
  return SECTION_ORDER.flatMap(rowStatus => {
    const rows = rowsByStatus.get(rowStatus);
    if (!rows) {
      return [];
    }
    return [
      {rowStatus, rowCount: rows.length},
      ...rows.map((row, index) => ({
        row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ];
  });
}

interface ImportRowListProps {
  rowsByStatus: Map<RowStatus, PreviewRow[]>;
  header?: ReactElement;
  onPressRow(rowNumber: number): void;
}

export function ImportRowList({
  rowsByStatus,
  header,
  onPressRow,
}: ImportRowListProps) {
  const {t} = useTranslation();
  const {timeZone} = useTeam().team;
  const deviceFormatter = useDateFormatter();
  // The rows are compared with the source, so they show the team's time wherever the device is.
  const teamFormatter = useMemo(
    () => createDateFormatter({...deviceFormatter, timeZone}),
    [deviceFormatter, timeZone],
  );
  const items = useMemo(() => listItems(rowsByStatus), [rowsByStatus]);
  return (
    <DateFormatterContext value={teamFormatter}>
      <FlashList
        data={items}
        keyExtractor={item =>
          'row' in item ? String(item.row.rowNumber) : item.rowStatus
        }
        getItemType={item => ('row' in item ? 'row' : 'label')}
        renderItem={({item}) =>
          'row' in item ? (
            <ImportRow {...item} onPress={onPressRow} />
          ) : (
            <SectionLabel>
              {joinDetails(
                t(`fileImport.statuses.${item.rowStatus}`),
                String(item.rowCount),
              )}
            </SectionLabel>
          )
        }
        ListHeaderComponent={header}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
      />
    </DateFormatterContext>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.xxl},
});
