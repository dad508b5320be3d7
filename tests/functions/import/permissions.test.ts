import {importRequestSchemas} from '../../../domain/import/contract';
import {describePermissions, STAFF} from '../../support/callablePermissions';
import {previewText, readSample} from '../../support/importFixtures';

describePermissions(importRequestSchemas, {
  importSchedule: {
    allowedActors: STAFF,
    createRequest: ({teamId}) => ({
      teamId,
      events: previewText(readSample('schedule-feed.ics')).importedEvents,
    }),
    foreignIdErrorCode: null,
  },
  importRoster: {
    allowedActors: STAFF,
    createRequest: ({teamId}) => ({
      teamId,
      players: previewText(readSample('roster.csv'), {importType: 'roster'})
        .players,
    }),
    foreignIdErrorCode: null,
  },
});
