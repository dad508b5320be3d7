import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import TvMinimalPlay from 'lucide-react-native/icons/tv-minimal-play';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChatTabButton} from '../components/tabs/chat/ChatTabButton';
import {TabButton} from '../components/tabs/TabButton';
import {usePermission} from '../hooks/usePermission';
import {ChatScreen} from '../screens/tabs/chat/ChatScreen';
import {RosterScreen} from '../screens/tabs/roster/RosterScreen';
import {ScheduleScreen} from '../screens/tabs/schedule/ScheduleScreen';
import {TeamSettingsScreen} from '../screens/tabs/settings/TeamSettingsScreen';
import {WatchScreen} from '../screens/tabs/watch/WatchScreen';
import {colors} from '../styles/tokens';
import type {TabRoutes} from './routeTypes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Schedule: CalendarDays,
  Roster: Users,
  Chat: MessageCircle,
  Watch: TvMinimalPlay,
  TeamSettings: Settings,
};

function TeamTabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const tabName = route.name as keyof TabRoutes;
          const ButtonComponent =
            tabName === 'Chat' ? ChatTabButton : TabButton;
          return (
            <ButtonComponent
              key={route.key}
              label={t(`common.tabs.${tabName}`)}
              icon={TAB_ICONS[tabName]}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(tabName)}
            />
          );
        })}
      </View>
    </View>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TeamTabBar {...props} />;
}

export function TeamTabs() {
  const isChatEnabled = usePermission('useChat');
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Roster" component={RosterScreen} />
      {isChatEnabled && <Tab.Screen name="Chat" component={ChatScreen} />}
      <Tab.Screen name="Watch" component={WatchScreen} />
      <Tab.Screen name="TeamSettings" component={TeamSettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.surface,
    backgroundColor: colors.background,
  },
  tabs: {width: '100%', maxWidth: 920, flexDirection: 'row'},
});
