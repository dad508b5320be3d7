import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {announcementSchema} from '../../../../domain/chat/contract';
import {Button} from '../../../components/ui/Button';
import {RowGroup} from '../../../components/ui/Card';
import {FormScreen} from '../../../components/ui/FormScreen';
import {ListRow} from '../../../components/ui/ListRow';
import {FormTextField} from '../../../components/ui/TextField';
import {useAnnouncement} from '../../../hooks/chat/useAnnouncement';
import {useSession, useTeam} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import {useMembers} from '../../../hooks/teams/useMembers';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {ScreenProps} from '../../../navigation/routeTypes';
import {createId} from '../../../services/createId';

export function AnnouncementFormScreen({
  route,
}: ScreenProps<'AnnouncementForm'>) {
  const {t} = useTranslation();
  const {userId, callFunction} = useSession();
  const {team} = useTeam();
  const closeScreen = useCloseScreen();
  const {announcement: pinnedAnnouncement} = useAnnouncement();
  const [announcementId] = useState(createId);
  const unreachableCount = useMembers().members.filter(
    member => !member.isEmailVerified && member.userId !== userId,
  ).length;

  const {control, submitForm, isSubmitting, isDirty, submitError} =
    useValidatedForm({
      schema: announcementSchema,
      defaultValues: {body: route.params?.body ?? ''},
      async onSubmit({body}) {
        await callFunction('pinAnnouncement', {
          teamId: team.id,
          announcementId,
          body,
        });
        showToast(t('chat.announcement.submitted'));
        closeScreen();
      },
    });
  useUnsavedChangesGuard(isDirty && !isSubmitting);

  return (
    <FormScreen
      title={t('chat.announcement.formTitle')}
      subtitle={team.name}
      submitError={submitError}>
      <FormTextField
        control={control}
        name="body"
        label={t('chat.announcement.label')}
        placeholder={t('chat.announcement.placeholder')}
        multiline
        autoFocus
      />
      <Button
        label={t('chat.announcement.submit')}
        icon={Megaphone}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <RowGroup>
        <ListRow
          icon={Pin}
          title={t('chat.announcement.pinnedTitle')}
          subtitle={t(
            pinnedAnnouncement
              ? 'chat.announcement.replacesSubtitle'
              : 'chat.announcement.pinnedSubtitle',
          )}
        />
        <ListRow
          icon={Mail}
          title={t('chat.announcement.deliveryTitle')}
          subtitle={
            unreachableCount > 0
              ? t('chat.announcement.unreachable', {count: unreachableCount})
              : t('chat.announcement.deliverySubtitle')
          }
        />
      </RowGroup>
    </FormScreen>
  );
}
