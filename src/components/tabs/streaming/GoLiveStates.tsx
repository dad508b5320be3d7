import {StackActions, useNavigation} from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Broadcast} from '../../../../domain/broadcasts/models';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useCapturePermissions} from '../../../hooks/streaming/useCapturePermissions';
import {VIDEO_ASPECT_RATIO} from '../../../services/streaming/videoSettings';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {ScrollContent} from '../../ui/ScrollContent';
import {ListSkeleton, Skeleton, SkeletonBlock} from '../../ui/Skeleton';
import {EndBroadcastButton} from './EndBroadcastButton';
import {GoLiveLayout} from './GoLiveLayout';

/** The Go live screen with a message instead of the camera. */
export function GoLiveMessage({
  event,
  children,
}: {
  event: TeamEvent | null;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('broadcasts.title')} subtitle={event?.title} />
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

export function GoLiveSkeleton({event}: {event: TeamEvent}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('broadcasts.title')} subtitle={event.title} />
      <GoLiveLayout panel={<ListSkeleton rowCount={3} />}>
        <Skeleton style={styles.preview}>
          <SkeletonBlock height="100%" />
        </Skeleton>
      </GoLiveLayout>
    </Screen>
  );
}

interface AlreadyLiveStateProps {
  broadcast: Broadcast;
  /** Opens the form. Start then replaces the other broadcast only if its device has stopped reporting. */
  onTakeOver(): void;
}

export function AlreadyLiveState({
  broadcast,
  onTakeOver,
}: AlreadyLiveStateProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Radio}
      title={t('errors.alreadyLive')}
      message={t('broadcasts.alreadyLive.message')}>
      {broadcast.state === 'live' && (
        <Button
          label={t('broadcasts.alreadyLive.watch')}
          icon={Play}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('VideoPlayer', {broadcastId: broadcast.id}),
            )
          }
        />
      )}
      <EndBroadcastButton broadcast={broadcast} />
      <Button
        label={t('broadcasts.alreadyLive.takeOver')}
        variant="link"
        onPress={onTakeOver}
      />
    </EmptyState>
  );
}

/** Renders `children` only with camera and microphone access, which a publisher needs when it mounts. */
export function CapturePermissionGate({
  event,
  children,
}: {
  event: TeamEvent;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  const {deniedPermissions, openSettings} = useCapturePermissions();
  if (!deniedPermissions) {
    return <GoLiveSkeleton event={event} />;
  }
  const [firstPermission, secondPermission] = deniedPermissions;
  if (!firstPermission) {
    return children;
  }
  return (
    <GoLiveMessage event={event}>
      <EmptyState
        icon={CameraOff}
        title={t(
          `broadcasts.permissions.${secondPermission ? 'both' : firstPermission}`,
        )}
        message={t('broadcasts.permissions.message')}>
        <Button
          label={t('broadcasts.permissions.openSettings')}
          onPress={openSettings}
        />
      </EmptyState>
    </GoLiveMessage>
  );
}

const styles = StyleSheet.create({
  preview: {width: '100%', aspectRatio: VIDEO_ASPECT_RATIO},
});
