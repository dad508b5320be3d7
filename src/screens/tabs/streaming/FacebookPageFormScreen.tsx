import Info from 'lucide-react-native/icons/info';
import Unplug from 'lucide-react-native/icons/unplug';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DEFAULT_FACEBOOK_INGEST_URL,
  facebookPageSchema,
} from '../../../../domain/destinations/facebookPage';
import type {Destination} from '../../../../domain/destinations/models';
import {
  STREAM_KEY_INPUT_PROPS,
  URL_INPUT_PROPS,
} from '../../../components/tabs/streaming/inputProps';
import {Banner} from '../../../components/ui/Banner';
import {Button} from '../../../components/ui/Button';
import {EmptyState} from '../../../components/ui/EmptyState';
import {FormScreen} from '../../../components/ui/FormScreen';
import {QueryBoundary} from '../../../components/ui/QueryBoundary';
import {FormTextField} from '../../../components/ui/TextField';
import {useServices, useSession, useTeam} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useQuery} from '../../../hooks/useQuery';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {ScreenProps} from '../../../navigation/routeTypes';
import {createId} from '../../../services/createId';
import {createOwnDestinationsQuery} from '../../../services/queries/destinationQueries';
import {getStreamKeySecretName} from '../../../services/streaming/savedStreamKey';

function FacebookPageForm({destination}: {destination?: Destination}) {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const teamId = useTeam().team.id;
  const {userId, callFunction} = useSession();
  const {secretStorage} = useServices();
  const [destinationId] = useState(() => destination?.id ?? createId());
  const {form, control, submitForm, isSubmitting, isDirty, submitError} =
    useValidatedForm({
      schema: facebookPageSchema,
      defaultValues: {
        label: destination?.label ?? '',
        pageUrl: destination?.externalId ?? '',
        ingestUrl: destination?.ingestUrl ?? DEFAULT_FACEBOOK_INGEST_URL,
        streamKey: '',
      },
      async onSubmit(page) {
        await callFunction('saveFacebookDestination', {
          teamId,
          destinationId,
          ...page,
        });
        if (page.streamKey) {
          await secretStorage.setSecret(
            userId,
            getStreamKeySecretName({teamId, id: destinationId}),
            page.streamKey,
          );
        }
        showToast(t('destinations.facebookForm.saved'));
        closeScreen();
      },
    });
  useUnsavedChangesGuard(isDirty && !isSubmitting);

  return (
    <FormScreen
      title={t(
        destination
          ? 'destinations.facebookForm.editTitle'
          : 'destinations.addFacebookPage',
      )}
      submitError={submitError}
      actions={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }>
      <Banner
        message={t('destinations.facebookForm.introduction')}
        tone="info"
        icon={Info}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('destinations.facebookForm.label')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('pageUrl')}
      />
      <FormTextField
        {...URL_INPUT_PROPS}
        control={control}
        name="pageUrl"
        label={t('destinations.facebookForm.pageUrl')}
        placeholder={t('destinations.facebookForm.pageUrlPlaceholder')}
        hint={t('destinations.facebookForm.pageUrlHint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('ingestUrl')}
      />
      <FormTextField
        {...URL_INPUT_PROPS}
        control={control}
        name="ingestUrl"
        label={t('destinations.facebookForm.ingestUrl')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('streamKey')}
      />
      <FormTextField
        {...STREAM_KEY_INPUT_PROPS}
        control={control}
        name="streamKey"
        label={t('destinations.facebookForm.streamKey')}
        hint={t(
          destination
            ? 'destinations.facebookForm.replaceKeyHint'
            : 'destinations.facebookForm.streamKeyHint',
        )}
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}

export function FacebookPageFormScreen({
  route,
  navigation,
}: ScreenProps<'FacebookPageForm'>) {
  const {t} = useTranslation();
  const {teamId, userId} = useTeam().membership;
  const destinationId = route.params?.destinationId;
  const query = useQuery(createOwnDestinationsQuery(teamId, userId));
  const destination = query.documents.find(({id}) => id === destinationId);
  if (!destinationId || destination) {
    return <FacebookPageForm destination={destination} />;
  }
  return (
    <FormScreen title={t('destinations.facebookForm.editTitle')}>
      <QueryBoundary query={query}>
        <EmptyState
          icon={Unplug}
          title={t('destinations.facebookForm.deletedTitle')}
          message={t('destinations.facebookForm.deletedMessage')}>
          <Button
            label={t('destinations.facebookForm.backToDestinations')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </QueryBoundary>
    </FormScreen>
  );
}
