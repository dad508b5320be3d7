import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {facebookVideoLinkSchema} from '../../../../domain/media/contract';
import {StepMarker} from '../../../components/tabs/settings/StepMarker';
import {GameIdentityCard} from '../../../components/tabs/watch/review/GameIdentityCard';
import {VideoLinkField} from '../../../components/tabs/watch/review/VideoLinkField';
import {Button} from '../../../components/ui/Button';
import {RowGroup} from '../../../components/ui/Card';
import {Chip} from '../../../components/ui/Chip';
import {FormScreen} from '../../../components/ui/FormScreen';
import {ListRow} from '../../../components/ui/ListRow';
import {SectionLabel} from '../../../components/ui/SectionLabel';
import {useSession, useTeam} from '../../../hooks/contexts';
import {useEvent} from '../../../hooks/schedule/useEvent';
import {showToast} from '../../../hooks/showToast';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {ScreenProps} from '../../../navigation/routeTypes';

const LINK_STEPS = ['openPage', 'openVideo', 'copyAddress'] as const;

function LinkInstructions() {
  const {t} = useTranslation();
  return (
    <View>
      <SectionLabel>{t('media.facebookLink.stepsLabel')}</SectionLabel>
      <RowGroup>
        {LINK_STEPS.map((step, index) => (
          <ListRow
            key={step}
            leading={<StepMarker stepNumber={index + 1} />}
            title={t(`media.facebookLink.steps.${step}.title`)}
            subtitle={t(`media.facebookLink.steps.${step}.subtitle`)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

export function FacebookLinkScreen({route}: ScreenProps<'FacebookLink'>) {
  const {replayId, eventId, currentLink} = route.params;
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const {callFunction} = useSession();
  const teamId = useTeam().team.id;
  const {data: game} = useEvent(eventId);
  const {control, submitForm, isSubmitting, isDirty, submitError} =
    useValidatedForm({
      schema: facebookVideoLinkSchema,
      defaultValues: {videoLink: currentLink ?? ''},
      async onSubmit({videoLink}) {
        await callFunction('setReplayVideoLink', {teamId, replayId, videoLink});
        showToast(t('media.facebookLink.saved'));
        closeScreen();
      },
    });
  useUnsavedChangesGuard(isDirty && !isSubmitting);
  return (
    <FormScreen title={t('media.facebookLink.title')} submitError={submitError}>
      {game && (
        <GameIdentityCard game={game}>
          {currentLink ? (
            <Chip label={t('media.facebookLink.linked')} tone="success" />
          ) : (
            <Chip label={t('media.facebookLink.needed')} tone="warning" />
          )}
        </GameIdentityCard>
      )}
      <VideoLinkField
        control={control}
        name="videoLink"
        label={t('media.facebookLink.field')}
        placeholder={t('media.facebookLink.placeholder')}
        hint={t('media.facebookLink.hint')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('common.save')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <LinkInstructions />
    </FormScreen>
  );
}
