import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useServices} from '../../../../hooks/contexts';
import {useEvent} from '../../../../hooks/schedule/useEvent';
import {useAction} from '../../../../hooks/useAction';
import {useLayout} from '../../../../hooks/useLayout';
import {useFullScreen} from '../../../../hooks/watch/useFullScreen';
import {colors, spacing} from '../../../../styles/tokens';
import {Button, IconButton} from '../../../ui/Button';
import {ScreenHeader} from '../../../ui/ScreenHeader';
import {GameSummaryCard} from '../../scoring/GameSummaryCard';
import {GameStatistics} from './GameStatistics';
import {MoreReplays} from './MoreReplays';
import {VideoLayout, type VideoLayoutProps} from './VideoLayout';

interface ViewerLayoutProps extends Pick<
  VideoLayoutProps,
  'video' | 'details' | 'renderPanel'
> {
  title: string;
  eventId: string;
  /** `null` hides the Share button. */
  shareText: string | null;
}

/** The VideoLayout of a viewer, with Share, Full screen and the game's score and statistics. */
export function ViewerLayout({
  title,
  eventId,
  shareText,
  video,
  details,
  renderPanel,
}: ViewerLayoutProps) {
  const {t} = useTranslation();
  const {externalApps} = useServices();
  const {isCompact} = useLayout();
  const {data: game} = useEvent(eventId);
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const [shareVideo] = useAction((text: string) =>
    externalApps.shareText(text),
  );
  const actions = (
    <>
      {shareText ? (
        <Button
          label={t('common.share')}
          icon={Share2}
          variant="secondary"
          isLabelHidden={isCompact}
          onPress={() => shareVideo(shareText)}
        />
      ) : null}
      <Button
        label={t('media.player.fullScreen')}
        icon={Maximize}
        variant="secondary"
        isLabelHidden={isCompact}
        onPress={() => setIsFullScreen(true)}
      />
    </>
  );
  return (
    <VideoLayout
      isFullScreen={isFullScreen}
      details={details}
      footer={<MoreReplays eventId={eventId} />}
      renderPanel={({header, footer}) =>
        renderPanel({
          header: (
            <View style={styles.panelHeader}>
              {header}
              {game && <GameSummaryCard event={game} isSmall footer={null} />}
            </View>
          ),
          footer: (
            <View style={styles.panelFooter}>
              {game && <GameStatistics game={game} />}
              {footer}
            </View>
          ),
        })
      }
      header={
        <ScreenHeader title={title} subtitle={game?.title} actions={actions} />
      }
      video={
        <>
          {video}
          {isFullScreen && (
            <>
              <StatusBar hidden />
              <IconButton
                label={t('media.player.exitFullScreen')}
                icon={Minimize}
                onPress={() => setIsFullScreen(false)}
                style={styles.exitButton}
              />
            </>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  panelHeader: {gap: spacing.md, paddingBottom: spacing.md},
  panelFooter: {gap: spacing.md, paddingTop: spacing.md},
  exitButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    backgroundColor: colors.backdrop,
  },
});
