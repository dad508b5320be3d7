import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession, useTeam} from '../../../hooks/contexts';
import {useAction} from '../../../hooks/useAction';
import {Button} from '../../ui/Button';
import {ListRow} from '../../ui/ListRow';
import {Sheet} from '../../ui/Sheet';
import {TextField} from '../../ui/TextField';
import {Typography} from '../../ui/Typography';

/** Asks for a typed word, because two stray taps on a shared tablet must not erase a season. */
function TeamDeletionForm() {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const teamId = useTeam().team.id;
  const [typedText, setTypedText] = useState('');
  const [deleteTeam, isDeleting] = useAction(() =>
    callFunction('deleteTeam', {teamId}),
  );
  const word = t('teams.deletion.confirmationWord');
  return (
    <>
      <Typography color="textSecondary">
        {t('teams.deletion.message')}
      </Typography>
      <TextField
        label={t('teams.deletion.confirmationLabel', {word})}
        value={typedText}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setTypedText}
      />
      <Button
        label={t('teams.deletion.confirm')}
        variant="destructive"
        isDisabled={typedText.trim().toUpperCase() !== word}
        isLoading={isDeleting}
        onPress={deleteTeam}
      />
    </>
  );
}

export function DeleteTeamRow() {
  const {t} = useTranslation();
  const teamName = useTeam().team.name;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        title={t('teams.deletion.action')}
        isDestructive
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('teams.deletion.title', {teamName})}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <TeamDeletionForm />
      </Sheet>
    </>
  );
}
