import type {ReactElement} from 'react';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/tokens';
import {ColumnPair} from './ColumnPair';

/** Two fields that share a row in a wide window, which keeps more of the form above the keyboard. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactElement, ReactElement];
}) {
  const {isCompact} = useLayout();
  return (
    <ColumnPair
      isStacked={isCompact}
      rowGap={spacing.lg}
      first={first}
      second={second}
    />
  );
}
