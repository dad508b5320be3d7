import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../../domain/schedule/models';
import {useTeam} from '../../../../hooks/contexts';
import {spacing} from '../../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {MediaSection} from '../MediaSection';
import {LivePlayList} from './LivePlayList';
import {RosterList} from './RosterList';
import type {PanelSlots} from './VideoLayout';

function HiddenScoreCard({onShow}: {onShow(): void}) {
  const {t} = useTranslation();
  return (
    <Card>
      <ListRow
        icon={EyeOff}
        title={t('media.live.scoreHiddenTitle')}
        subtitle={t('media.live.scoreHiddenMessage')}
      />
      <View style={styles.action}>
        <Button
          label={t('media.live.showScore')}
          icon={Eye}
          variant="secondary"
          onPress={onShow}
        />
      </View>
    </Card>
  );
}

interface LivePanelProps extends PanelSlots {
  game: TeamEvent | null;
  isScoreShown: boolean;
  onScoreShownChange(isScoreShown: boolean): void;
}

/** The plays of a live game or, while its score is hidden, the roster. */
export function LivePanel({
  header,
  footer,
  game,
  isScoreShown,
  onScoreShownChange,
}: LivePanelProps) {
  const {t} = useTranslation();
  const hasScore = useTeam().team.features.scorekeeping;
  if (hasScore && isScoreShown && game) {
    return (
      <LivePlayList
        game={game}
        footer={footer}
        header={
          <>
            {header}
            <MediaSection
              title={t('media.player.plays')}
              titleVariant="heading"
              link={{
                label: t('media.live.hideScore'),
                icon: EyeOff,
                onPress: () => onScoreShownChange(false),
              }}
            />
          </>
        }
      />
    );
  }
  return (
    <RosterList
      footer={footer}
      header={
        <>
          {header}
          {hasScore && (
            <HiddenScoreCard onShow={() => onScoreShownChange(true)} />
          )}
          <MediaSection
            title={t('common.tabs.Roster')}
            titleVariant="heading"
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
