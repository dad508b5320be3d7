import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Timer from 'lucide-react-native/icons/timer';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../../domain/schedule/models';
import {usePlays} from '../../../../hooks/scoring/usePlays';
import {usePlayTextContext} from '../../../../hooks/scoring/usePlayTextContext';
import {colors, spacing} from '../../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Card, GroupedRow} from '../../../ui/Card';
import {ScrollContent} from '../../../ui/ScrollContent';
import {Typography} from '../../../ui/Typography';
import {GameScoreChip} from '../../scoring/GameScoreChip';
import {PlayRow} from '../../scoring/PlayRow';
import {PanelList} from './PanelList';

export function HiddenScorePanel({
  header,
  footer,
  onShow,
}: {
  header: ReactNode;
  footer: ReactNode;
  onShow(): void;
}) {
  const {t} = useTranslation();
  return (
    <ScrollContent hasGutter={false} gap={spacing.xs}>
      {header}
      <Card style={styles.hiddenCard}>
        <EyeOff size={28} strokeWidth={1.75} color={colors.textSecondary} />
        <Typography role="heading" variant="heading">
          {t('media.live.scoreHiddenTitle')}
        </Typography>
        <Typography
          color="textSecondary"
          align="center"
          style={styles.hiddenMessage}>
          {t('media.live.scoreHiddenMessage')}
        </Typography>
        <Button
          label={t('media.live.showScore')}
          icon={Eye}
          variant="secondary"
          onPress={onShow}
        />
      </Card>
      {footer}
    </ScrollContent>
  );
}

interface LiveScorePanelProps {
  header: ReactNode;
  footer: ReactNode;
  game: TeamEvent;
  onHide(): void;
}

export function LiveScorePanel({
  header,
  footer,
  game,
  onHide,
}: LiveScorePanelProps) {
  const {t} = useTranslation();
  const {plays, ...playsQuery} = usePlays(game.id);
  const textContext = usePlayTextContext(game);
  const newestPlays = useMemo(() => [...plays].reverse(), [plays]);
  return (
    <PanelList
      query={playsQuery}
      footer={footer}
      emptyIcon={Timer}
      emptyText={t('media.player.noLivePlays')}
      data={newestPlays}
      keyExtractor={({id}) => id}
      renderItem={({item: play, index}) => (
        <GroupedRow isFirst={index === 0} isLast={index === plays.length - 1}>
          <PlayRow play={play} textContext={textContext} />
        </GroupedRow>
      )}
      header={
        <>
          {header}
          <View style={styles.scoreRow}>
            <Typography role="heading" variant="heading">
              {t('media.player.plays')}
            </Typography>
            <GameScoreChip event={game} />
            <Button
              label={t('media.live.hideScore')}
              variant="link"
              onPress={onHide}
              style={styles.hideButton}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  hiddenCard: {alignItems: 'center', gap: spacing.sm, padding: spacing.xxl},
  hiddenMessage: {maxWidth: 400, marginBottom: spacing.sm},
  scoreRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  hideButton: {marginLeft: 'auto'},
});
