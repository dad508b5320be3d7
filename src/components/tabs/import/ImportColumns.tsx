import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasHeader, listSampleValues} from '../../../../domain/import/columns';
import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportPreview,
  type ImportTable,
} from '../../../../domain/import/models';
import {useLayout} from '../../../hooks/useLayout';
import {joinDetails} from '../../../i18n/textFormat';
import {sizes, spacing} from '../../../styles/tokens';
import {RowGroup} from '../../ui/Card';
import {Chip, ChipGroup, ChoiceChip} from '../../ui/Chip';
import {ListRow} from '../../ui/ListRow';
import {Sheet} from '../../ui/Sheet';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';

const SAMPLE_VALUE_COUNT = 3;

interface ImportColumnsProps {
  table: ImportTable;
  preview: ImportPreview;
  onAssign(columnIndex: number, field: ImportField | null): void;
}

/** Shows what each column is read as, and reassigns it. */
export function ImportColumns({
  table,
  preview: {columns, importType},
  onAssign,
}: ImportColumnsProps) {
  const {t} = useTranslation();
  const {isSplit} = useLayout();
  const [isExpanded, setIsExpanded] = useState(isSplit || !hasHeader(table));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const getColumnTitle = (index: number) =>
    table.header[index] || t('fileImport.columns.unnamed', {number: index + 1});
  const getFieldLabel = (field: ImportField | null) =>
    t(field ? `fileImport.fields.${field}` : 'fileImport.columns.ignored');
  const formatSamples = (index: number) =>
    joinDetails(
      ...[...new Set(listSampleValues(table, index))].slice(
        0,
        SAMPLE_VALUE_COUNT,
      ),
    ) || t('fileImport.columns.empty');

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('fileImport.columns.summary', {
            usedCount: columns.filter(Boolean).length,
            count: columns.length,
          })}
          subtitle={t(
            hasHeader(table)
              ? 'fileImport.columns.recognized'
              : 'fileImport.columns.noHeader',
          )}
          trailing={
            <Typography variant="bodyStrong" color="textLink">
              {t(
                isExpanded
                  ? 'fileImport.columns.hide'
                  : 'fileImport.questions.change',
              )}
            </Typography>
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          columns.map((field, index) => (
            <Touchable
              key={index}
              aria-label={`${getColumnTitle(index)}, ${getFieldLabel(field)}`}
              onPress={() => {
                setSelectedIndex(index);
                setIsSheetVisible(true);
              }}
              style={styles.column}>
              <View style={styles.columnText}>
                <Typography numberOfLines={1}>
                  {getColumnTitle(index)}
                </Typography>
                <Typography
                  variant="secondary"
                  color="textSecondary"
                  numberOfLines={1}>
                  {formatSamples(index)}
                </Typography>
              </View>
              <Chip
                label={getFieldLabel(field)}
                tone={field ? 'info' : 'neutral'}
              />
            </Touchable>
          ))}
      </RowGroup>
      <Sheet
        title={t('fileImport.columns.question', {
          title: getColumnTitle(selectedIndex),
        })}
        subtitle={formatSamples(selectedIndex)}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <ChipGroup>
          {[...IMPORT_FIELDS[importType], null].map(field => (
            <ChoiceChip
              key={String(field)}
              label={getFieldLabel(field)}
              isSelected={field === columns[selectedIndex]}
              onPress={() => {
                setIsSheetVisible(false);
                onAssign(selectedIndex, field);
              }}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  columnText: {flex: 1},
});
