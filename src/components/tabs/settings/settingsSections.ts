import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Radio from 'lucide-react-native/icons/radio';
import Shield from 'lucide-react-native/icons/shield';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type {ComponentType} from 'react';
import type {Permission} from '../../../../domain/teams/permissions';
import {NotificationSettings} from '../../notifications/NotificationSettings';
import {CalendarSettings} from '../schedule/CalendarSettings';
import {DestinationSettings} from '../streaming/DestinationSettings';
import {FeatureSettings} from './FeatureSettings';
import {InviteSettings} from './InviteSettings';
import {MemberList} from './MemberList';
import {TeamDetailsSettings} from './TeamDetailsSettings';

export type SettingsSectionName =
  | 'details'
  | 'invite'
  | 'members'
  | 'features'
  | 'destinations'
  | 'notifications'
  | 'calendar';

interface SettingsSection {
  icon: LucideIcon;
  permission: Permission;
  Content: ComponentType;
  /** Whether `Content` is a list that scrolls by itself. */
  isScrollable?: boolean;
}

export const SETTINGS_SECTIONS: Record<SettingsSectionName, SettingsSection> = {
  details: {icon: Shield, permission: 'viewTeam', Content: TeamDetailsSettings},
  invite: {icon: UserPlus, permission: 'viewTeam', Content: InviteSettings},
  members: {
    icon: Users,
    permission: 'viewTeam',
    Content: MemberList,
    isScrollable: true,
  },
  features: {
    icon: ToggleRight,
    permission: 'manageTeam',
    Content: FeatureSettings,
  },
  destinations: {
    icon: Radio,
    permission: 'connectDestination',
    Content: DestinationSettings,
  },
  notifications: {
    icon: Bell,
    permission: 'viewTeam',
    Content: NotificationSettings,
  },
  calendar: {
    icon: CalendarSync,
    permission: 'viewTeam',
    Content: CalendarSettings,
  },
};
