import {useWindowDimensions} from 'react-native';
import {breakpoints, spacing} from '../styles/tokens';

const LARGE_FONT_SCALE = 1.5;

/** Follows rotation, split-screen and the system font scale. */
export function useLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  const isCompact = width < breakpoints.regularWidth;
  return {
    width,
    height,
    fontScale,
    /** A phone in portrait. */
    isCompact,
    /** A phone in landscape. */
    isShort: height < breakpoints.regularHeight,
    /** List and detail are shown together. */
    isSplit: width >= breakpoints.splitWidth,
    /** Text needs the whole width of a row on a phone. */
    isTextLarge: fontScale >= LARGE_FONT_SCALE,
    /** The horizontal padding of a screen. */
    gutter: isCompact ? spacing.md : spacing.xxl,
  };
}
