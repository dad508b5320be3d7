import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Pin from 'lucide-react-native/icons/pin';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {splitLinks} from '../../../../domain/chat/links';
import {
  REPORT_REASONS,
  type ReportReason,
} from '../../../../domain/chat/models';
import type {ThreadMessage} from '../../../../domain/chat/thread';
import {useAuthors} from '../../../hooks/chat/useAuthors';
import {useBlocking} from '../../../hooks/chat/useBlocking';
import {useMessageErasure} from '../../../hooks/chat/useMessageErasure';
import {useServices, useSession} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import {useAction} from '../../../hooks/useAction';
import {usePermission} from '../../../hooks/usePermission';
import {ActionSheet} from '../../ui/ActionSheet';

const ICON_BY_REPORT_REASON = {
  inappropriate: TriangleAlert,
  bullying: ShieldAlert,
  spam: MegaphoneOff,
  other: CircleEllipsis,
};

interface MessageActionSheetProps {
  message: ThreadMessage;
  isVisible: boolean;
  onClose(): void;
}

export function MessageActionSheet({
  message,
  isVisible,
  onClose,
}: MessageActionSheetProps) {
  const {id: messageId, teamId, authorId, body} = message;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {externalApps} = useServices();
  const {userId, callFunction} = useSession();
  const canModerate = usePermission('moderateChat');
  const {displayName} = useAuthors()(authorId);
  const {blockUser} = useBlocking();
  const {deleteMessage, removeMessage} = useMessageErasure();
  const [isReportVisible, setIsReportVisible] = useState(false);
  const isOwn = authorId === userId;
  // A screen reader treats a bubble as one control, so its links are repeated here.
  const urls = new Set(splitLinks(body).flatMap(({url}) => url ?? []));

  const [openUrl] = useAction(externalApps.openUrl);
  const [copyText] = useAction(async () => {
    await externalApps.copyText(body);
    showToast(t('common.copied'));
  });
  const [reportMessage] = useAction(async (reason: ReportReason) => {
    await callFunction('reportMessage', {teamId, messageId, reason});
    showToast(t('chat.report.sent'));
  });

  return (
    <>
      <ActionSheet
        title={isOwn ? t('chat.actions.ownTitle') : displayName}
        subtitle={body}
        isVisible={isVisible}
        onClose={onClose}
        actions={[
          {title: t('chat.actions.copy'), icon: Copy, onPress: copyText},
          ...[...urls].map(url => ({
            title: t('chat.actions.openLink', {link: url}),
            icon: ExternalLink,
            onPress: () => openUrl(url),
          })),
          canModerate && {
            title: t('chat.actions.pin'),
            icon: Pin,
            onPress: () => navigation.navigate('AnnouncementForm', {body}),
          },
          !isOwn && {
            title: t('chat.actions.report'),
            icon: Flag,
            onPress: () => setIsReportVisible(true),
          },
          !isOwn && {
            title: t('chat.actions.block', {name: displayName}),
            icon: Ban,
            onPress: () => blockUser(authorId, displayName),
          },
          !isOwn &&
            canModerate && {
              title: t('chat.actions.remove'),
              icon: Trash,
              isDestructive: true,
              onPress: () => removeMessage(messageId),
            },
          isOwn &&
            message.status === 'sent' && {
              title: t('chat.actions.delete'),
              icon: Trash,
              isDestructive: true,
              onPress: () => deleteMessage(messageId),
            },
        ]}
      />
      <ActionSheet
        title={t('chat.report.title')}
        subtitle={t('chat.report.subtitle')}
        isVisible={isReportVisible}
        onClose={() => setIsReportVisible(false)}
        actions={REPORT_REASONS.map(reason => ({
          title: t(`chat.report.reasons.${reason}`),
          icon: ICON_BY_REPORT_REASON[reason],
          onPress: () => reportMessage(reason),
        }))}
      />
    </>
  );
}
