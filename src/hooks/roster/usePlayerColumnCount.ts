import {useLayout} from '../useLayout';

/** The roster is a grid on a tablet in portrait, and a list of rows in any other window. */
export function usePlayerColumnCount(): number {
  const {isCompact, isSplit} = useLayout();
  return isCompact || isSplit ? 1 : 3;
}
