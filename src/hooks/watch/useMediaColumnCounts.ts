import {useWindowDimensions} from 'react-native';
import type {MediaItem} from '../../../domain/media/models';
import {useLayout} from '../useLayout';

/** In dp, at a font scale of 100%. */
const MIN_CARD_WIDTHS = {phoneReplay: 145, replay: 250, highlight: 340};

export function useMediaColumnCounts(): Record<MediaItem['kind'], number> {
  const {width, gutter, isCompact} = useLayout();
  const {fontScale} = useWindowDimensions();
  const contentWidth = (width - 2 * gutter) / Math.max(1, fontScale);
  const countColumns = (minCardWidth: number) =>
    Math.max(1, Math.floor(contentWidth / minCardWidth));
  return {
    replay: countColumns(MIN_CARD_WIDTHS[isCompact ? 'phoneReplay' : 'replay']),
    highlight: countColumns(MIN_CARD_WIDTHS.highlight),
  };
}
