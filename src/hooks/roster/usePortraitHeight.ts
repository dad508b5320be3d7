import {useLayout} from '../useLayout';

/** The height in dp of the photo on Player profile. It is about square on a tablet in portrait. */
export function usePortraitHeight(): number {
  const {width, isCompact, isShort, isSplit} = useLayout();
  if (isShort) {
    return 230;
  }
  return isCompact || isSplit ? 320 : width / 2;
}
