import {common, commonErrors, validation} from './common';
import {accounts, accountErrors} from './accounts';
import {teams, teamErrors} from './teams';
import {roster, rosterErrors} from './roster';
import {schedule, scheduleErrors} from './schedule';
import {availability, availabilityErrors} from './availability';
import {fileImport, importErrors} from './fileImport';
import {chat} from './chat';
import {calendar} from './calendar';
import {notifications} from './notifications';
import {scoring, scoringErrors} from './scoring';
import {destinations, destinationErrors} from './destinations';
import {broadcasts, broadcastErrors} from './broadcasts';
import {media, mediaErrors} from './media';

export const en = {
  common,
  validation,
  accounts,
  teams,
  roster,
  schedule,
  availability,
  fileImport,
  calendar,
  chat,
  notifications,
  scoring,
  destinations,
  broadcasts,
  media,
  errors: {
    ...commonErrors,
    ...accountErrors,
    ...teamErrors,
    ...rosterErrors,
    ...scheduleErrors,
    ...availabilityErrors,
    ...importErrors,
    ...scoringErrors,
    ...destinationErrors,
    ...broadcastErrors,
    ...mediaErrors,
  },
};
