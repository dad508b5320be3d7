import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {canActForPlayer} from '../../../../domain/teams/permissions';
import {useTeam} from '../../../hooks/contexts';
import {useLayout} from '../../../hooks/useLayout';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {applyOpacity, colors, radii, spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {RowGroup} from '../../ui/Card';
import {Typography} from '../../ui/Typography';
import {PlayerSeasonTotals} from '../scoring/PlayerSeasonTotals';
import {PlayerHighlights} from '../watch/PlayerHighlights';
import {FilmingPreference} from './FilmingPreference';
import {PlayerFamily} from './PlayerFamily';
import {PlayerPortrait} from './PlayerPortrait';

interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  value: string | number | null;
}

function DetailRow({icon: Icon, label, value}: DetailRowProps) {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  const teamColor = useTeamColor();
  const valueText = value ?? t('roster.fields.notSet');
  return (
    <View
      accessible
      aria-label={`${label}, ${valueText}`}
      style={styles.detailRow}>
      {!isShort && (
        <View
          style={[
            styles.iconFrame,
            {backgroundColor: applyOpacity(teamColor, 0.25)},
          ]}>
          <Icon size={20} color={colors.textPrimary} />
        </View>
      )}
      <View style={styles.detailText}>
        <Typography
          variant="heading"
          color={value === null ? 'textSecondary' : 'textPrimary'}>
          {valueText}
        </Typography>
        <Typography variant="secondary" color="textSecondary">
          {label}
        </Typography>
      </View>
    </View>
  );
}

/** The content of Player profile. The parent scrolls. */
export function PlayerProfile({player}: {player: Player}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {team, membership} = useTeam();
  const {isCompact, isShort} = useLayout();
  const canEdit = canActForPlayer(membership, player);
  const columnStyle = !isCompact && styles.column;

  return (
    <>
      <View style={[styles.stack, !isCompact && styles.columns]}>
        <PlayerPortrait player={player} canEdit={canEdit} style={columnStyle} />
        <View style={[styles.stack, columnStyle]}>
          <RowGroup style={styles.details}>
            <DetailRow
              icon={Hash}
              label={t('roster.fields.number')}
              value={player.number}
            />
            <DetailRow
              icon={Crosshair}
              label={t('roster.fields.position')}
              value={player.position}
            />
            {!isCompact && !isShort && (
              <DetailRow
                icon={Shield}
                label={team.seasonLabel}
                value={team.name}
              />
            )}
          </RowGroup>
          {canEdit && (
            <Button
              label={t('roster.profile.edit')}
              icon={Pencil}
              variant="secondary"
              onPress={() =>
                navigation.navigate('PlayerForm', {playerId: player.id})
              }
            />
          )}
        </View>
      </View>
      <PlayerSeasonTotals player={player} />
      <PlayerHighlights player={player} />
      <PlayerFamily player={player} />
      {canEdit && <FilmingPreference player={player} />}
    </>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  columns: {flexDirection: 'row'},
  column: {flex: 1},
  details: {flexGrow: 1},
  detailRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  iconFrame: {padding: spacing.sm, borderRadius: radii.card},
  detailText: {flex: 1, gap: 2},
});
