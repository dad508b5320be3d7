import {StackActions, useNavigation} from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {
  isFailureOutcome,
  type BroadcastOutcome,
} from '../../../../domain/broadcasts/recoveryState';
import {getVideoDurationMs} from '../../../../domain/broadcasts/timeline';
import {SECOND_MS, type EpochMs} from '../../../../domain/common/time';
import type {BroadcastForm} from '../../../hooks/streaming/useBroadcastForm';
import type {CameraSettings} from '../../../hooks/streaming/useCameraSettings';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePermission} from '../../../hooks/usePermission';
import {formatDuration} from '../../../i18n/textFormat';
import type {BroadcastStore} from '../../../stores/streaming/broadcastStore';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {Button, type ButtonProps} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {EmptyState} from '../../ui/EmptyState';

const ICON_BY_OUTCOME = {
  stopped: CircleCheck,
  endedRemotely: CircleStop,
  connectionLost: WifiOff,
  connectionFailed: WifiOff,
  keyRejected: KeyRound,
  encoderFailed: CameraOff,
};

interface OutcomePanelProps {
  store: BroadcastStore;
  form: BroadcastForm;
  camera: CameraSettings;
  outcome: BroadcastOutcome;
  finishedAt: EpochMs;
}

/** The buttons for an outcome, with the main one first. */
function useOutcomeButtons(
  {store, form, camera, outcome}: OutcomePanelProps,
  hasReplay: boolean,
): ButtonProps[] {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canPublish = usePermission('manageTeam');
  const destinationId = useStore(
    store,
    ({broadcast}) => broadcast?.destination.id,
  );
  const showSetup = () => store.dispatchEvent({type: 'reset'});

  function restartCamera(isScoreRequested: boolean) {
    camera.updateSettings({
      isScoreRequested,
      restartCount: camera.restartCount + 1,
    });
    showSetup();
  }

  const changeSettings = {
    label: t('broadcasts.outcome.changeSettings'),
    onPress: showSetup,
  };
  if (outcome === 'encoderFailed') {
    const tryAgain = {
      label: t('common.tryAgain'),
      onPress: () => restartCamera(camera.isScoreRequested),
    };
    const withoutScore = {
      label: t('broadcasts.outcome.withoutScore'),
      onPress: () => restartCamera(false),
    };
    return camera.cameraOnlyPublisher === camera.publisher
      ? [tryAgain]
      : [tryAgain, withoutScore];
  }
  if (outcome === 'keyRejected') {
    return [changeSettings];
  }
  if (isFailureOutcome(outcome)) {
    // If the destination was withdrawn, the form has chosen another, which the user has not seen.
    const isDisabled = !form.canStart || form.destination?.id !== destinationId;
    return [
      {
        label: t('broadcasts.outcome.restart'),
        icon: RotateCw,
        isDisabled,
        onPress: form.submitForm,
      },
      changeSettings,
    ];
  }
  const review = {
    label: t('broadcasts.outcome.review'),
    onPress: () =>
      navigation.dispatch(StackActions.replace('ReviewAndPublish')),
  };
  return [
    ...(canPublish && hasReplay ? [review] : []),
    {label: t('common.done'), onPress: navigation.goBack},
    {label: t('broadcasts.outcome.streamAgain'), onPress: showSetup},
  ];
}

/** How the broadcast finished, and what the broadcaster can do next. */
export function OutcomePanel(props: OutcomePanelProps) {
  const {store, outcome, finishedAt} = props;
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const timeline = useStore(store, ({recovery}) => recovery.timeline);
  const platform = useStore(
    store,
    ({broadcast}) => broadcast?.destination.platform,
  );
  const hasReplay = timeline.startedAt !== null;
  const buttons = useOutcomeButtons(props, hasReplay);
  const duration = formatDuration(
    getVideoDurationMs(timeline, finishedAt) / SECOND_MS,
  );
  const isOpenOnFacebook =
    platform === 'facebook_page' && outcome === 'stopped' && hasReplay;
  return (
    <>
      <Card style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon={ICON_BY_OUTCOME[outcome]}
            title={t(`broadcasts.outcomes.${outcome}.title`, {
              platform: platform ? t(`common.platforms.${platform}`) : '',
            })}
            message={t(
              isOpenOnFacebook
                ? 'broadcasts.outcome.endInLiveProducer'
                : `broadcasts.outcomes.${outcome}.message`,
            )}
          />
          {hasReplay && (
            <Banner
              message={t('broadcasts.outcome.replayKept', {duration})}
              tone="success"
              icon={Clapperboard}
              style={styles.replay}
            />
          )}
        </ScrollView>
      </Card>
      {!isOnline && isFailureOutcome(outcome) && (
        <Banner message={t('errors.offline')} icon={WifiOff} />
      )}
      <View style={styles.buttons}>
        {buttons.map((button, index) => (
          <Button
            key={button.label}
            {...button}
            variant={index === 0 ? 'primary' : 'secondary'}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  content: {flexGrow: 1},
  replay: {margin: spacing.md, marginTop: 0},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
