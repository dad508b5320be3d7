import {useOptimisticValue} from '../../../hooks/teams/useOptimisticValue';
import type {ListRowProps} from '../../ui/ListRow';
import {SwitchRow} from '../../ui/SwitchRow';

interface OptimisticSwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  storedValue: boolean;
  /** Resolves with whether the change goes ahead. */
  confirmChange?(value: boolean): Promise<boolean>;
  saveValue(value: boolean): Promise<unknown>;
}

/** A switch for a server-written field. It moves at once, and moves back if saving fails. */
export function OptimisticSwitchRow({
  storedValue,
  confirmChange,
  saveValue,
  ...rowProps
}: OptimisticSwitchRowProps) {
  const {value, changeValue, isSaving} = useOptimisticValue(
    storedValue,
    saveValue,
  );

  async function handleChange(nextValue: boolean) {
    if (!confirmChange || (await confirmChange(nextValue))) {
      await changeValue(nextValue);
    }
  }

  return (
    <SwitchRow
      {...rowProps}
      value={value}
      isDisabled={isSaving}
      onChange={handleChange}
    />
  );
}
