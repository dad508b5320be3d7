import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import type {Play} from '../../../../domain/scoring/plays';
import {getTeamSide} from '../../../../domain/scoring/sides';
import {usePlayTextContext} from '../../../hooks/scoring/usePlayTextContext';
import type {QueryStatus} from '../../../hooks/useQuery';
import {colors, spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {Card, Divider, RowGroup} from '../../ui/Card';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {ListSkeleton} from '../../ui/Skeleton';
import {Typography} from '../../ui/Typography';
import {PlayRow} from './PlayRow';

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 40;

interface PlayByPlayProps {
  event: TeamEvent;
  /** Oldest first. */
  plays: Play[];
  query: QueryStatus;
  hasTitle?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Makes this team's scores pressable, to name who scored. */
  onCreditPlay?(play: Play): void;
}

/** A game's latest plays, newest first, with earlier pages on request. */
export function PlayByPlay({
  event,
  plays,
  query,
  hasTitle = true,
  style,
  onCreditPlay,
}: PlayByPlayProps) {
  const {t} = useTranslation();
  const textContext = usePlayTextContext(event);
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const teamSide = getTeamSide(event);
  const latestUncreditedPlay = plays
    .filter(({side, playerId}) => side === teamSide && !playerId)
    .pop();

  function renderPlay(play: Play) {
    const onPress = play.side === teamSide ? onCreditPlay : undefined;
    return (
      <PlayRow
        key={play.id}
        play={play}
        textContext={textContext}
        actionLabel={
          onPress && play === latestUncreditedPlay
            ? t('scoring.plays.whoScored')
            : undefined
        }
        onPress={onPress}
      />
    );
  }

  return (
    <Card style={style}>
      {hasTitle && (
        <>
          <Typography role="heading" variant="heading" style={styles.title}>
            {t('scoring.plays.title')}
          </Typography>
          <Divider />
        </>
      )}
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {plays.length === 0 ? (
          <View style={styles.empty}>
            <Timer size={28} strokeWidth={1.75} color={colors.textSecondary} />
            <Typography variant="bodyStrong" align="center">
              {t('scoring.plays.emptyTitle')}
            </Typography>
            <Typography
              variant="secondary"
              color="textSecondary"
              align="center">
              {t('scoring.plays.emptyMessage')}
            </Typography>
          </View>
        ) : (
          <RowGroup>
            {plays.slice(-visibleCount).reverse().map(renderPlay)}
            {plays.length > visibleCount && (
              <Button
                label={t('scoring.plays.showEarlier')}
                variant="link"
                onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
              />
            )}
          </RowGroup>
        )}
      </QueryBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {padding: spacing.lg},
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xxl,
  },
});
