import {AnnouncementFormScreen} from '../../screens/tabs/chat/AnnouncementFormScreen';
import {MessageReportsScreen} from '../../screens/tabs/chat/MessageReportsScreen';
import type {ScreenDefinitions} from '../routeTypes';

export type ChatRoutes = {
  AnnouncementForm: {body: string} | undefined;
  MessageReports: undefined;
};

export const chatScreens: ScreenDefinitions<ChatRoutes> = {
  AnnouncementForm: {
    component: AnnouncementFormScreen,
    permission: 'moderateChat',
  },
  MessageReports: {component: MessageReportsScreen, permission: 'moderateChat'},
};
