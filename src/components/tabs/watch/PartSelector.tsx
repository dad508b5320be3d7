import {useTranslation} from 'react-i18next';
import type {Replay} from '../../../../domain/media/models';
import {ChipGroup, ChoiceChip} from '../../ui/Chip';

interface PartSelectorProps {
  parts: Replay[];
  selectedId: string;
  onSelect(replayId: string): void;
}

/** It renders nothing for a game with one replay. */
export function PartSelector({parts, selectedId, onSelect}: PartSelectorProps) {
  const {t} = useTranslation();
  if (parts.length < 2) {
    return null;
  }
  return (
    <ChipGroup>
      {parts.map(({id, partNumber}) => (
        <ChoiceChip
          key={id}
          label={t('media.part', {partNumber})}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipGroup>
  );
}
