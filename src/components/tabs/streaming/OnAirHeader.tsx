import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Broadcast} from '../../../../domain/broadcasts/models';
import {getWatchUrl} from '../../../../domain/media/videoLink';
import {useServices} from '../../../hooks/contexts';
import {useShowError} from '../../../hooks/useErrorText';
import {joinDetails} from '../../../i18n/textFormat';
import type {DeviceBroadcast} from '../../../stores/streaming/broadcastStore';
import {IconButton} from '../../ui/Button';
import {ScreenHeader} from '../../ui/ScreenHeader';

interface OnAirHeaderProps {
  broadcast: DeviceBroadcast;
  serverBroadcast: Broadcast | null;
  statusIndicator: ReactNode;
}

function findWatchUrl({
  platform,
  playbackId,
  pageUrl,
}: Broadcast): string | null {
  return playbackId ? getWatchUrl({platform, playbackId}) : pageUrl;
}

export function OnAirHeader({
  broadcast: {destination, details},
  serverBroadcast,
  statusIndicator,
}: OnAirHeaderProps) {
  const {t} = useTranslation();
  const {externalApps} = useServices();
  const showError = useShowError();
  const url = serverBroadcast && findWatchUrl(serverBroadcast);
  return (
    <ScreenHeader
      title={details.title}
      subtitle={joinDetails(
        t('broadcasts.streamingTo', {label: destination.label}),
        t(`common.platforms.${destination.platform}`),
        destination.platform === 'youtube' &&
          t(`broadcasts.setup.privacyStatuses.${details.privacyStatus}`),
      )}
      actions={
        <>
          {statusIndicator}
          {url && (
            <IconButton
              label={t('broadcasts.controls.shareLink')}
              icon={Share2}
              onPress={() =>
                externalApps
                  .shareText(
                    t('broadcasts.controls.shareText', {
                      title: details.title,
                      url,
                    }),
                  )
                  .catch(showError)
              }
            />
          )}
        </>
      }
    />
  );
}
