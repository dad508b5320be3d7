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
import {useKeyboardHeight} from '../../../hooks/useKeyboardHeight';
import {useLayout} from '../../../hooks/useLayout';
import {sizes, spacing} from '../../../styles/tokens';

/** With less height than this above the keyboard, the banners would leave too little for the thread. */
const MIN_HEIGHT_WITH_BANNERS = 640;

export function ChatScreen() {
  const {t} = useTranslation();
  const {isSplit, gutter, height} = useLayout();
  const {announcement} = useAnnouncement();
  const keyboardHeight = useKeyboardHeight();
  const areBannersHidden =
    keyboardHeight > 0 && height - keyboardHeight < MIN_HEIGHT_WITH_BANNERS;
  return (
    <TabScreen
      actions={<ChatHeaderActions />}
      offlineMessage={t('chat.offlineBanner')}>
      <View style={[styles.panes, {paddingHorizontal: gutter}]}>
        <View style={styles.threadPane}>
          <View style={areBannersHidden && styles.hidden}>
            <NotificationOfferBanner style={styles.banner} />
            <ReportsBanner style={styles.banner} />
            {announcement && !isSplit && (
              <AnnouncementBar announcement={announcement} />
            )}
          </View>
          <MessageThread />
          <MessageComposer />
        </View>
        {isSplit && <ChatSidebar />}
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
  hidden: {display: 'none'},
  threadPane: {flex: 1, maxWidth: sizes.chatWidth},
});
