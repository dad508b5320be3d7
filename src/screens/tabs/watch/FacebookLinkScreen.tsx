import {useTranslation} from 'react-i18next';
import {facebookVideoLinkSchema} from '../../../../domain/media/contract';
import {VideoLinkField} from '../../../components/tabs/watch/review/VideoLinkField';
import {Button} from '../../../components/ui/Button';
import {FormScreen} from '../../../components/ui/FormScreen';
import {Typography} from '../../../components/ui/Typography';
import {useSession, useTeam} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {ScreenProps} from '../../../navigation/routeTypes';

export function FacebookLinkScreen({
  route,
  navigation,
}: ScreenProps<'FacebookLink'>) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const teamId = useTeam().team.id;
  const {control, submitForm, isSubmitting, isDirty, submitError} =
    useValidatedForm({
      schema: facebookVideoLinkSchema,
      defaultValues: {videoLink: ''},
      async onSubmit({videoLink}) {
        await callFunction('setReplayVideoLink', {
          teamId,
          replayId: route.params.replayId,
          videoLink,
        });
        showToast(t('media.facebookLink.saved'));
        navigation.goBack();
      },
    });
  useUnsavedChangesGuard(isDirty && !isSubmitting);
  return (
    <FormScreen title={t('media.facebookLink.title')} submitError={submitError}>
      <Typography>{t('media.facebookLink.missing')}</Typography>
      <VideoLinkField
        control={control}
        name="videoLink"
        label={t('media.facebookLink.field')}
        hint={t('media.facebookLink.hint')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('common.save')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </FormScreen>
  );
}
