import type {TeamEvent} from '../../../../domain/schedule/models';
import {useOverlayContent} from '../../../hooks/streaming/useOverlayContent';
import {ScoreGraphic} from './ScoreGraphic';

/** The score graphic on a transparent 16:9 frame of the given width. */
export function ScoreOverlay({
  event,
  width,
}: {
  event: TeamEvent;
  width: number;
}) {
  const content = useOverlayContent(event);
  return content && <ScoreGraphic content={content} width={width} />;
}
