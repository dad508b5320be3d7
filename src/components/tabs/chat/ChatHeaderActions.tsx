import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMutedKinds} from '../../../hooks/notifications/useMutedKinds';
import {showToast} from '../../../hooks/showToast';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';
import {ActionSheet} from '../../ui/ActionSheet';
import {Button, IconButton} from '../../ui/Button';
import {BlockedMembersSheet} from './BlockedMembersSheet';

export function ChatHeaderActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isCompact} = useLayout();
  const canModerate = usePermission('moderateChat');
  const {mutedKinds, setKindMuted} = useMutedKinds();
  const [visibleSheet, setVisibleSheet] = useState<
    'menu' | 'blockedMembers' | null
  >(null);
  const isMuted = mutedKinds.includes('chat');

  function toggleMute() {
    setKindMuted('chat', !isMuted);
    showToast(t(isMuted ? 'chat.menu.unmuted' : 'chat.menu.muted'));
  }

  return (
    <>
      <IconButton
        label={t('common.moreOptions')}
        icon={Ellipsis}
        onPress={() => setVisibleSheet('menu')}
      />
      {canModerate && (
        <Button
          label={t('chat.announcement.create')}
          icon={Megaphone}
          variant="secondary"
          isLabelHidden={isCompact}
          onPress={() => navigation.navigate('AnnouncementForm')}
        />
      )}
      <ActionSheet
        title={t('chat.menu.title')}
        isVisible={visibleSheet === 'menu'}
        onClose={() => setVisibleSheet(null)}
        actions={[
          {
            title: t(isMuted ? 'chat.menu.unmute' : 'chat.menu.mute'),
            icon: isMuted ? Bell : BellOff,
            onPress: toggleMute,
          },
          {
            title: t('chat.blocking.title'),
            icon: Ban,
            onPress: () => setVisibleSheet('blockedMembers'),
          },
          canModerate && {
            title: t('chat.reports.title'),
            icon: Flag,
            onPress: () => navigation.navigate('MessageReports'),
          },
        ]}
      />
      <BlockedMembersSheet
        isVisible={visibleSheet === 'blockedMembers'}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}
