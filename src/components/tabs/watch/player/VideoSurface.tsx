import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SECOND_MS} from '../../../../../domain/common/time';
import {
  findPlaybackProblem,
  getPlatformUrl,
  type EmbedError,
} from '../../../../../domain/media/playback';
import {useServices} from '../../../../hooks/contexts';
import {useAction} from '../../../../hooks/useAction';
import {useCurrentTime} from '../../../../hooks/useCurrentTime';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {Button} from '../../../ui/Button';
import {VideoEmbed, type VideoEmbedProps} from './VideoEmbed';
import {VideoNotice} from './VideoNotice';

const STARTING_RETRY_DELAY_MS = 4 * SECOND_MS;

const PROBLEM_PRESENTATIONS = {
  offline: {icon: WifiOff, canRetry: false, canOpenPlatform: false},
  starting: {icon: Radio, canRetry: false, canOpenPlatform: false},
  processing: {icon: Hourglass, canRetry: true, canOpenPlatform: true},
  removed: {icon: VideoOff, canRetry: true, canOpenPlatform: true},
  expired: {icon: CalendarX, canRetry: false, canOpenPlatform: false},
  notEmbeddable: {icon: Lock, canRetry: false, canOpenPlatform: true},
  linkMissing: {icon: Link, canRetry: false, canOpenPlatform: true},
  loadFailed: {icon: CloudAlert, canRetry: true, canOpenPlatform: true},
};

/** Plays `video`, or says why it cannot. Give it a new `key` for each video. */
export function VideoSurface(
  embedProps: Omit<VideoEmbedProps, 'onError' | 'onLinkPress'>,
) {
  const {video} = embedProps;
  const {t} = useTranslation();
  const {externalApps, display} = useServices();
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  // A video that has loaded keeps playing from its buffer, so only a failed load counts as offline.
  const [embedError, setEmbedError] = useState<EmbedError | null>(
    isOnline ? null : 'loadFailed',
  );
  const platformUrl = getPlatformUrl(video);
  const [openPlatform] = useAction(
    async () => platformUrl && externalApps.openUrl(platformUrl),
  );

  useEffect(() => display.keepAwake(), [display]);
  useEffect(() => {
    if (isOnline) {
      setEmbedError(null);
    }
  }, [isOnline]);

  const problem =
    embedError && !isOnline
      ? 'offline'
      : findPlaybackProblem(video, embedError, now);
  useEffect(() => {
    if (problem !== 'starting') {
      return;
    }
    const timer = setTimeout(
      () => setEmbedError(null),
      STARTING_RETRY_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [problem]);

  if (!problem) {
    return (
      <VideoEmbed
        {...embedProps}
        onError={setEmbedError}
        onLinkPress={openPlatform}
      />
    );
  }

  const {icon, canRetry, canOpenPlatform} = PROBLEM_PRESENTATIONS[problem];
  const platform = t(`common.platforms.${video.platform}`);
  return (
    <VideoNotice
      icon={icon}
      title={t(`media.problems.${problem}.title`)}
      message={t(`media.problems.${problem}.message`, {platform})}>
      {canRetry && (
        <Button
          label={t('common.tryAgain')}
          variant="translucent"
          onPress={() => setEmbedError(null)}
        />
      )}
      {canOpenPlatform && platformUrl ? (
        <Button
          label={t('media.player.openOnPlatform', {platform})}
          icon={ExternalLink}
          onPress={openPlatform}
        />
      ) : null}
    </VideoNotice>
  );
}
