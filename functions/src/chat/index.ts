export {pinAnnouncement, unpinAnnouncement} from './announcements';
export {
  dismissMessageReports,
  removeMessage,
  reportMessage,
} from './moderation';
