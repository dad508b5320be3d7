import PinOff from 'lucide-react-native/icons/pin-off';
import {useTranslation} from 'react-i18next';
import type {Announcement} from '../../../../domain/chat/models';
import {useSession} from '../../../hooks/contexts';
import {useAction} from '../../../hooks/useAction';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {usePermission} from '../../../hooks/usePermission';
import {Button} from '../../ui/Button';
import {AuthorLine} from './AuthorLine';
import {LinkedText} from './LinkedText';

export function AnnouncementDetails({
  announcement,
}: {
  announcement: Announcement;
}) {
  const {id: announcementId, teamId, authorId, body, createdAt} = announcement;
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const requestConfirmation = useConfirmation();
  const canModerate = usePermission('moderateChat');

  const [unpinAnnouncement, isUnpinning] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('chat.announcement.unpinTitle'),
      message: t('chat.announcement.unpinMessage'),
      confirmLabel: t('chat.announcement.unpin'),
    });
    if (isConfirmed) {
      await callFunction('unpinAnnouncement', {teamId, announcementId});
    }
  });

  return (
    <>
      <AuthorLine authorId={authorId} instant={createdAt} />
      <LinkedText text={body} />
      {canModerate && (
        <Button
          label={t('chat.announcement.unpin')}
          icon={PinOff}
          variant="translucent"
          isLoading={isUnpinning}
          onPress={unpinAnnouncement}
        />
      )}
    </>
  );
}
