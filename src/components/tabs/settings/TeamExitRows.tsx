import DoorOpen from 'lucide-react-native/icons/door-open';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSession, useTeam} from '../../../hooks/contexts';
import {useAction} from '../../../hooks/useAction';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {usePermission} from '../../../hooks/usePermission';
import {colors, spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {RowGroup} from '../../ui/Card';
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

export function TeamExitRows() {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {id: teamId, name: teamName} = useTeam().team;
  const canDeleteTeam = usePermission('deleteTeam');
  const requestConfirmation = useConfirmation();
  const [isDeletionVisible, setIsDeletionVisible] = useState(false);
  const [leaveTeam, isLeaving] = useAction(() =>
    callFunction('leaveTeam', {teamId}),
  );

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      title: t('teams.leave.title', {teamName}),
      message: t('teams.leave.message'),
      confirmLabel: t('teams.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await leaveTeam();
    }
  }

  return (
    <>
      <RowGroup style={styles.group}>
        <ListRow
          icon={DoorOpen}
          title={t('teams.leave.action')}
          trailing={
            isLeaving && <ActivityIndicator color={colors.textSecondary} />
          }
          isDestructive
          onPress={isLeaving ? undefined : confirmLeaving}
        />
        {canDeleteTeam && (
          <ListRow
            icon={Trash}
            title={t('teams.deletion.action')}
            isDestructive
            onPress={() => setIsDeletionVisible(true)}
          />
        )}
      </RowGroup>
      <Sheet
        title={t('teams.deletion.title', {teamName})}
        isVisible={isDeletionVisible && canDeleteTeam}
        onClose={() => setIsDeletionVisible(false)}>
        <TeamDeletionForm />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  group: {marginTop: spacing.xl},
});
