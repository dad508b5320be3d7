import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {useServices} from '../../../../hooks/contexts';
import {useEvent} from '../../../../hooks/schedule/useEvent';
import {useAction} from '../../../../hooks/useAction';
import {useLayout} from '../../../../hooks/useLayout';
import {useFullScreen} from '../../../../hooks/watch/useFullScreen';
import {colors, spacing} from '../../../../styles/tokens';
import {Button, IconButton} from '../../../ui/Button';
import {ScreenHeader} from '../../../ui/ScreenHeader';
import {GamePeriodScores} from './GamePeriodScores';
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

/** The VideoLayout of a viewer, with Share and Full screen. */
export function ViewerLayout({
  title,
  eventId,
  shareText,
  video,
  ...layoutProps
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
      {...layoutProps}
      isFullScreen={isFullScreen}
      footer={
        <>
          {game && <GamePeriodScores game={game} />}
          <MoreReplays eventId={eventId} />
        </>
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
  exitButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    backgroundColor: colors.backdrop,
  },
});
