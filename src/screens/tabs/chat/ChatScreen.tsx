import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AnnouncementBar} from '../../../components/tabs/chat/AnnouncementBar';
import {ChatHeaderActions} from '../../../components/tabs/chat/ChatHeaderActions';
import {ChatSidebar} from '../../../components/tabs/chat/ChatSidebar';
import {MessageComposer} from '../../../components/tabs/chat/MessageComposer';
import {MessageThread} from '../../../components/tabs/chat/MessageThread';
import {NotificationOfferBanner} from '../../../components/tabs/chat/NotificationOfferBanner';
import {ReportsBanner} from '../../../components/tabs/chat/ReportsBanner';
import {TabScreen} from '../../../components/tabs/TabScreen';
import {useAnnouncement} from '../../../hooks/chat/useAnnouncement';
import {useLayout} from '../../../hooks/useLayout';
import {sizes, spacing} from '../../../styles/tokens';

export function ChatScreen() {
  const {t} = useTranslation();
  const {isSplit, gutter} = useLayout();
  const announcement = useAnnouncement();
  return (
    <TabScreen
      actions={<ChatHeaderActions />}
      offlineMessage={t('chat.offlineBanner')}>
      <View style={[styles.panes, {paddingHorizontal: gutter}]}>
        <View style={styles.threadPane}>
          <NotificationOfferBanner style={styles.banner} />
          <ReportsBanner style={styles.banner} />
          {announcement && !isSplit && (
            <AnnouncementBar announcement={announcement} />
          )}
          <MessageThread />
          <MessageComposer />
        </View>
        {isSplit && <ChatSidebar announcement={announcement} />}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  banner: {marginBottom: spacing.sm},
  threadPane: {flex: 1, maxWidth: sizes.chatWidth},
});
