import {useState} from 'react';
import {choosePublisher} from '../../services/streaming/choosePublisher';
import type {PublisherViewProps} from '../../services/streaming/StreamPublisher';
import type {Resolution} from '../../services/streaming/videoSettings';
import {useServices, useTeam} from '../contexts';

interface CameraValues extends Pick<
  PublisherViewProps,
  'cameraFacing' | 'zoomFactor' | 'isMuted'
> {
  resolution: Resolution;
  isScoreRequested: boolean;
  /** An increase mounts the publisher again, after its encoder has failed. */
  restartCount: number;
}

export type CameraSettings = ReturnType<typeof useCameraSettings>;

/** What the broadcaster controls about the picture and sound, and the publisher that results. */
export function useCameraSettings(initialResolution: Resolution) {
  const {team} = useTeam();
  const {publishers} = useServices().streaming;
  const [values, setValues] = useState<CameraValues>({
    cameraFacing: 'back',
    zoomFactor: 1,
    isMuted: false,
    resolution: initialResolution,
    isScoreRequested: true,
    restartCount: 0,
  });
  const isScoreAllowed =
    team.isScoreOverlayEnabled && team.features.scorekeeping;
  const shouldDrawScore = isScoreAllowed && values.isScoreRequested;
  return {
    ...values,
    isScoreAllowed,
    isScoreSupported: publishers.some(({canDrawOverlay}) => canDrawOverlay),
    shouldDrawScore,
    publisher: choosePublisher(publishers, shouldDrawScore),
    cameraOnlyPublisher: choosePublisher(publishers, false),
    updateSettings: (changes: Partial<CameraValues>) =>
      setValues(currentValues => ({...currentValues, ...changes})),
  };
}
