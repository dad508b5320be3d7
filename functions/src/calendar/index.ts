export {calendarFeed} from './calendarFeed';
export {getCalendarLink, resetCalendarLink} from './calendarLinks';
