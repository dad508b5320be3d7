import type {StreamPublisher} from './StreamPublisher';

/**
 * The overlay publisher for a stream with the score, and the camera-only publisher for one without. A
 * build that links only one of them uses it for both.
 */
export function choosePublisher(
  publishers: readonly StreamPublisher[],
  isScoreRequested: boolean,
): StreamPublisher | null {
  return (
    publishers.find(
      ({canDrawOverlay}) => canDrawOverlay === isScoreRequested,
    ) ??
    publishers[0] ??
    null
  );
}
