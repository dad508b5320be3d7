import Ticket from 'lucide-react-native/icons/ticket';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {teamRequestSchemas} from '../../../domain/teams/contract';
import {formatInviteCode} from '../../../domain/teams/inviteCode';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {SubmitButton} from '../../components/auth/SubmitButton';
import {FormTextField} from '../../components/ui/TextField';
import {useSession} from '../../hooks/contexts';
import {useOpenTeam} from '../../hooks/teams/useOpenTeam';
import {usePendingInvite} from '../../hooks/teams/usePendingInvite';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import type {ScreenProps} from '../../navigation/routeTypes';

export function JoinTeamScreen({navigation}: ScreenProps<'JoinTeam'>) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const openTeam = useOpenTeam();
  const {inviteCode: linkedCode, clearInvite} = usePendingInvite();
  const {
    form: {setValue},
    control,
    submitForm,
    isSubmitting,
    submitError,
  } = useValidatedForm({
    schema: teamRequestSchemas.joinTeam,
    defaultValues: {inviteCode: ''},
    async onSubmit(request) {
      const {teamId} = await callFunction('joinTeam', request);
      clearInvite();
      openTeam(teamId);
    },
  });

  // A link can also arrive while this screen is open.
  useEffect(() => {
    if (linkedCode) {
      setValue('inviteCode', formatInviteCode(linkedCode), {
        shouldValidate: true,
      });
    }
  }, [setValue, linkedCode]);

  useEffect(
    () => navigation.addListener('beforeRemove', clearInvite),
    [navigation, clearInvite],
  );

  return (
    <AuthLayout
      icon={Ticket}
      title={t('teams.picker.join')}
      message={t('teams.join.message')}>
      <FormTextField
        control={control}
        name="inviteCode"
        label={t('teams.join.code')}
        placeholder={t('teams.join.codePlaceholder')}
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={t('teams.join.submit')}
        submitError={submitError}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
