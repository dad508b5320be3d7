import type {MediaItem} from '../../../domain/media/models';
import {useLayout} from '../useLayout';

const MIN_REPLAY_CARD_WIDTH = 250;
const MIN_HIGHLIGHT_CARD_WIDTH = 340;

export function useMediaColumnCounts(): Record<MediaItem['kind'], number> {
  const {width, gutter} = useLayout();
  const contentWidth = width - 2 * gutter;
  return {
    replay: Math.max(2, Math.floor(contentWidth / MIN_REPLAY_CARD_WIDTH)),
    highlight: Math.max(1, Math.floor(contentWidth / MIN_HIGHLIGHT_CARD_WIDTH)),
  };
}
