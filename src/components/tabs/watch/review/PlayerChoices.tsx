import VideoOff from 'lucide-react-native/icons/video-off';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlayers} from '../../../../hooks/roster/usePlayers';
import {formatPlayerLabel} from '../../../../i18n/scoringText';
import {ChipGroup, ChoiceChip} from '../../../ui/Chip';
import {Field} from '../../../ui/Field';

interface PlayerChoicesProps {
  playerIds: string[];
  error?: string;
  onChange(playerIds: string[]): void;
}

function PlayerChoicesContent({
  playerIds,
  error,
  onChange,
}: PlayerChoicesProps) {
  const {t} = useTranslation();
  const {players} = usePlayers();
  if (players.length === 0) {
    return null;
  }
  return (
    <Field
      label={t('media.highlightEditor.players')}
      hint={t('media.highlightEditor.playersHint')}
      error={error}>
      <ChipGroup>
        {players.map(player => {
          const isSelected = playerIds.includes(player.id);
          return (
            <ChoiceChip
              key={player.id}
              role="checkbox"
              label={formatPlayerLabel(t, player)}
              icon={player.isFilmingDeclined ? VideoOff : undefined}
              isSelected={isSelected}
              isDisabled={player.isFilmingDeclined && !isSelected}
              onPress={() =>
                onChange(
                  isSelected
                    ? playerIds.filter(id => id !== player.id)
                    : [...playerIds, player.id],
                )
              }
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}

export const PlayerChoices = memo(PlayerChoicesContent);
