import Link from 'lucide-react-native/icons/link';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {facebookVideoLinkSchema} from '../../../../domain/media/contract';
import {
  isBroadcastActive,
  type Broadcast,
} from '../../../../domain/broadcasts/models';
import {canManageBroadcast} from '../../../../domain/broadcasts/permissions';
import {useSession, useTeam} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {Sheet} from '../../ui/Sheet';
import {FormTextField} from '../../ui/TextField';
import {Typography} from '../../ui/Typography';
import {URL_INPUT_PROPS} from './inputProps';

function VideoLinkForm({
  broadcast,
  onSaved,
}: {
  broadcast: Broadcast;
  onSaved(): void;
}) {
  const {t} = useTranslation();
  const {team} = useTeam();
  const {callFunction} = useSession();
  const {control, submitForm, isSubmitting, submitError} = useValidatedForm({
    schema: facebookVideoLinkSchema,
    defaultValues: {videoLink: broadcast.playbackId ?? ''},
    async onSubmit({videoLink}) {
      await callFunction('setBroadcastVideoLink', {
        teamId: team.id,
        broadcastId: broadcast.id,
        videoLink,
      });
      showToast(t('broadcasts.videoLink.saved'));
      onSaved();
    },
  });
  return (
    <>
      <Typography color="textSecondary">
        {t('broadcasts.videoLink.message')}
      </Typography>
      <FormTextField
        control={control}
        name="videoLink"
        label={t('broadcasts.videoLink.label')}
        placeholder={t('broadcasts.videoLink.placeholder')}
        {...URL_INPUT_PROPS}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {submitError ? <Banner message={submitError} tone="error" /> : null}
      <Button
        label={t('common.save')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

/** Sets the video link of a live Facebook broadcast. It renders nothing where that does not apply. */
export function BroadcastVideoLinkButton({broadcast}: {broadcast: Broadcast}) {
  const {t} = useTranslation();
  const {membership} = useTeam();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  if (
    broadcast.platform !== 'facebook_page' ||
    !isBroadcastActive(broadcast) ||
    !canManageBroadcast(membership, broadcast)
  ) {
    return null;
  }
  return (
    <>
      <Button
        label={t(
          broadcast.playbackId
            ? 'broadcasts.videoLink.change'
            : 'broadcasts.videoLink.add',
        )}
        icon={Link}
        variant="secondary"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('broadcasts.videoLink.title')}
        isVisible={isSheetVisible}
        onClose={closeSheet}>
        <VideoLinkForm broadcast={broadcast} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
