import type {importRequestSchemas} from '../../../domain/import/contract';
import {STAFF, type PermissionCases} from '../../support/callablePermissions';
import {previewText, readSample} from '../../support/importFixtures';

export const importPermissionCases: PermissionCases<
  typeof importRequestSchemas
> = {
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
};
