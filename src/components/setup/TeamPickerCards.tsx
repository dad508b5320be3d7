import type {LucideIcon} from 'lucide-react-native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Membership} from '../../../domain/teams/models';
import {TeamContext} from '../../hooks/contexts';
import {useOpenTeam} from '../../hooks/teams/useOpenTeam';
import {useLayout} from '../../hooks/useLayout';
import {useDocument} from '../../hooks/useQuery';
import {formatTeamSeason} from '../../i18n/teamText';
import {createTeamDetailsQuery} from '../../services/queries/teamQueries';
import {colors, radii, spacing, teamColors} from '../../styles/tokens';
import {Chip} from '../ui/Chip';
import {Crest} from '../ui/Crest';
import {Gradient} from '../ui/Gradient';
import {Skeleton, SkeletonBlock} from '../ui/Skeleton';
import {Touchable} from '../ui/Touchable';
import {Typography} from '../ui/Typography';

function useCardLayout() {
  const {isCompact} = useLayout();
  return {
    crestSize: isCompact ? 64 : 96,
    cardStyle: [styles.card, !isCompact && styles.tabletCard],
  };
}

export function TeamCardSkeleton() {
  const {crestSize, cardStyle} = useCardLayout();
  return (
    <Skeleton style={cardStyle}>
      <SkeletonBlock
        width={crestSize}
        height={crestSize}
        radius={radii.bubble}
      />
      <SkeletonBlock width="70%" height={16} />
      <SkeletonBlock width="45%" height={12} />
    </Skeleton>
  );
}

export function TeamCard({membership}: {membership: Membership}) {
  const {t} = useTranslation();
  const {crestSize, cardStyle} = useCardLayout();
  const openTeam = useOpenTeam();
  const isOpen = useContext(TeamContext)?.team.id === membership.teamId;
  const {data: team} = useDocument(createTeamDetailsQuery(membership.teamId));
  if (!team) {
    return <TeamCardSkeleton />;
  }

  const details = formatTeamSeason(t, team);
  const role = t(`common.roles.${membership.role}`);
  return (
    <Touchable
      aria-label={t('teams.picker.cardLabel', {
        teamName: team.name,
        details,
        role,
      })}
      aria-selected={isOpen}
      onPress={() => openTeam(team.id)}
      style={[cardStyle, isOpen && styles.openCard]}>
      <Gradient
        color={teamColors[team.color]}
        direction="vertical"
        startOpacity={0.35}
      />
      <Crest name={team.name} color={team.color} size={crestSize} />
      <View style={[styles.text, styles.teamText]}>
        <Typography variant="heading" align="center" numberOfLines={2}>
          {team.name}
        </Typography>
        <Typography
          variant="secondary"
          color="textOnGradient"
          align="center"
          numberOfLines={2}>
          {details}
        </Typography>
      </View>
      <Chip label={role} />
    </Touchable>
  );
}

interface ActionCardProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  onPress(): void;
}

export function ActionCard({
  icon: Icon,
  title,
  hint,
  onPress,
}: ActionCardProps) {
  const {cardStyle} = useCardLayout();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={hint}
      onPress={onPress}
      style={[cardStyle, styles.actionCard]}>
      <View style={styles.iconFrame}>
        <Icon size={24} color={colors.textPrimary} />
      </View>
      <View style={styles.text}>
        <Typography variant="heading" align="center">
          {title}
        </Typography>
        <Typography variant="secondary" color="textSecondary" align="center">
          {hint}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 208,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tabletCard: {minHeight: 290, paddingVertical: spacing.xxxl},
  openCard: {borderColor: colors.primaryButton},
  actionCard: {
    borderStyle: 'dashed',
    borderColor: colors.inactive,
    backgroundColor: colors.background,
  },
  iconFrame: {
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.secondaryButton,
  },
  text: {alignSelf: 'stretch', gap: 2},
  teamText: {flexGrow: 1, justifyContent: 'center'},
});
