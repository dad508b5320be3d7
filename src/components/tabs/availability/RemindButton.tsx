import BellRing from 'lucide-react-native/icons/bell-ring';
import {useTranslation} from 'react-i18next';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useSession} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import {useAction} from '../../../hooks/useAction';
import {Button} from '../../ui/Button';

export function RemindButton({event}: {event: TeamEvent}) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const [sendReminder, isSending] = useAction(async () => {
    const {recipientCount} = await callFunction('remindFamilies', {
      teamId: event.teamId,
      eventId: event.id,
    });
    if (recipientCount > 0) {
      showToast(t('availability.remind.sent', {count: recipientCount}));
    } else {
      showToast(t('availability.remind.noRecipients'), 'info');
    }
  });
  return (
    <Button
      label={t('availability.remind.label')}
      icon={BellRing}
      variant="link"
      isLoading={isSending}
      onPress={sendReminder}
    />
  );
}
