import {useWindowDimensions} from 'react-native';
import {breakpoints, spacing} from '../styles/tokens';

/** Follows rotation and split-screen. */
export function useLayout() {
  const {width, height} = useWindowDimensions();
  const isCompact = width < breakpoints.regularWidth;
  return {
    width,
    height,
    /** A phone in portrait. */
    isCompact,
    /** A phone in landscape. */
    isShort: height < breakpoints.regularHeight,
    /** List and detail are shown together. */
    isSplit: width >= breakpoints.splitWidth,
    /** The horizontal padding of a screen. */
    gutter: isCompact ? spacing.md : spacing.xxl,
  };
}
