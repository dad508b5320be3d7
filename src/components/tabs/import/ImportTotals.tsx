import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RowStatus} from '../../../../domain/import/previewRows';
import type {ImportPreviewState} from '../../../hooks/import/useImportPreview';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {spacing, type ColorName} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Gradient} from '../../ui/Gradient';
import {Typography} from '../../ui/Typography';

const TOTAL_COLORS: [RowStatus, ColorName][] = [
  ['add', 'success'],
  ['update', 'warning'],
  ['cancel', 'error'],
  ['problem', 'error'],
  ['none', 'textPrimary'],
  ['skipped', 'textOnGradient'],
];

/** These totals are shown even when they are 0. */
const PERMANENT_STATUSES: RowStatus[] = ['add', 'problem'];

/** Accounts for every row of the source. */
export function ImportTotals({
  rowsByStatus,
}: Pick<ImportPreviewState, 'rowsByStatus'>) {
  const {t} = useTranslation();
  const teamColor = useTeamColor();
  return (
    <Card style={styles.card}>
      <Gradient color={teamColor} startOpacity={0.3} />
      {TOTAL_COLORS.map(([rowStatus, color]) => {
        const rowCount = rowsByStatus.get(rowStatus)?.length ?? 0;
        const label = t(`fileImport.statuses.${rowStatus}`);
        return rowCount === 0 &&
          !PERMANENT_STATUSES.includes(rowStatus) ? null : (
          <View
            key={rowStatus}
            accessible
            aria-label={`${label}: ${rowCount}`}
            style={styles.total}>
            <Typography
              variant="numeral"
              size={40}
              color={rowCount > 0 ? color : 'textSecondary'}>
              {rowCount}
            </Typography>
            <Typography variant="secondary" color="textOnGradient">
              {label}
            </Typography>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.lg,
  },
  total: {flexGrow: 1, alignItems: 'center'},
});
