import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {isPublishingPhase} from '../../../../domain/broadcasts/recoveryState';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useServices, useTeam} from '../../../hooks/contexts';
import {useBroadcastForm} from '../../../hooks/streaming/useBroadcastForm';
import {useCameraSettings} from '../../../hooks/streaming/useCameraSettings';
import {useServerBroadcast} from '../../../hooks/streaming/useServerBroadcast';
import {useStopConfirmation} from '../../../hooks/streaming/useStopConfirmation';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';
import type {BroadcastPreferences} from '../../../services/streaming/broadcastPreferences';
import type {BroadcastStore} from '../../../stores/streaming/broadcastStore';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {ScrollContent} from '../../ui/ScrollContent';
import {BroadcastStatus} from './BroadcastStatus';
import {BroadcastVideoLinkButton} from './BroadcastVideoLinkButton';
import {CameraButtons} from './CameraButtons';
import {CameraPreview} from './CameraPreview';
import {ConnectionNotice} from './ConnectionNotice';
import {FinalPrompt} from './FinalPrompt';
import {GoLiveLayout} from './GoLiveLayout';
import {LiveControls} from './LiveControls';
import {OnAirFooter} from './OnAirFooter';
import {OnAirHeader} from './OnAirHeader';
import {OnAirPlays} from './OnAirPlays';
import {OutcomePanel} from './OutcomePanel';
import {PreviewControls} from './PreviewControls';
import {SetupPanel} from './SetupPanel';
import {StartControls} from './StartControls';
import {VideoFields} from './VideoFields';

export interface BroadcastConsoleProps {
  event: TeamEvent;
  store: BroadcastStore;
  preferences: BroadcastPreferences;
}

/** The camera preview, with the form before a broadcast, the controls during it and the outcome after it. */
export function BroadcastConsole({
  event,
  store,
  preferences,
}: BroadcastConsoleProps) {
  const {t} = useTranslation();
  const {display} = useServices();
  const {team} = useTeam();
  const canKeepScore = usePermission('keepScore');
  const {width, height, isCompact, isShort} = useLayout();
  const recovery = useStore(store, state => state.recovery);
  const broadcast = useStore(store, state =>
    isPublishingPhase(state.recovery.phase) ? state.broadcast : null,
  );
  const serverBroadcast = useServerBroadcast(store);
  const camera = useCameraSettings(preferences.resolution);
  const form = useBroadcastForm(store, event, {
    ...preferences,
    resolution: camera.resolution,
  });
  const confirmStop = useStopConfirmation(store);
  useEffect(() => display.keepAwake(), [display]);

  const isTabletLandscape = width > height && !isShort;
  const statusIndicator = (
    <BroadcastStatus store={store} resolution={camera.resolution} />
  );
  const videoFields = (
    <VideoFields camera={camera} isDisabled={form.isSubmitting} />
  );
  const isConnecting = broadcast !== null && recovery.phase !== 'live';
  const shouldOfferFinal =
    recovery.result?.outcome === 'stopped' &&
    canKeepScore &&
    event.status === 'live';
  const liveControls = (
    <LiveControls
      store={store}
      camera={camera}
      direction={isShort ? 'column' : 'row'}
      onStop={confirmStop}
    />
  );
  const panel = recovery.result ? (
    <OutcomePanel
      store={store}
      form={form}
      camera={camera}
      {...recovery.result}
    />
  ) : (
    <>
      <SetupPanel form={form}>{!isTabletLandscape && videoFields}</SetupPanel>
      {!isShort && <StartControls form={form} />}
    </>
  );

  return (
    <Screen>
      {broadcast ? (
        <OnAirHeader
          broadcast={broadcast}
          serverBroadcast={serverBroadcast}
          statusIndicator={!isCompact && statusIndicator}
        />
      ) : (
        <ScreenHeader title={t('broadcasts.title')} subtitle={event.title} />
      )}
      <GoLiveLayout
        panel={!broadcast && panel}
        sideControls={broadcast && isShort && liveControls}
        footer={
          broadcast && (
            <OnAirFooter event={event} controls={!isShort && liveControls} />
          )
        }>
        {broadcast && isCompact && statusIndicator}
        <CameraPreview
          store={store}
          event={event}
          camera={camera}
          shouldFillHeight={
            isShort || (isTabletLandscape && broadcast !== null)
          }>
          <PreviewControls camera={camera} isHidden={isConnecting}>
            {!broadcast && <CameraButtons camera={camera} />}
            {broadcast && serverBroadcast && (
              <BroadcastVideoLinkButton broadcast={serverBroadcast} />
            )}
          </PreviewControls>
          {isConnecting && (
            <ConnectionNotice
              recovery={recovery}
              platform={broadcast.destination.platform}
            />
          )}
        </CameraPreview>
        {shouldOfferFinal && <FinalPrompt event={event} />}
        {!broadcast && isTabletLandscape && (
          <ScrollContent hasGutter={false}>{videoFields}</ScrollContent>
        )}
        {/* In a short window, the fields need all of the panel's height above the keyboard. */}
        {!broadcast && !recovery.result && isShort && (
          <StartControls form={form} />
        )}
        {broadcast && width <= height && team.features.scorekeeping && (
          <OnAirPlays event={event} />
        )}
      </GoLiveLayout>
    </Screen>
  );
}
