import {randomUUID} from 'node:crypto';
import type {rosterRequestSchemas} from '../../../domain/roster/contract';
import {
  MEMBERS,
  STAFF,
  type ActorName,
  type PermissionCases,
} from '../../support/callablePermissions';
import type {TeamFixture} from '../../support/teamFixture';
import {createJpegBase64} from '../../support/testImages';

const STAFF_AND_FAMILY: ActorName[] = [...STAFF, 'family'];

const createPlayerRequest = ({teamId, linkedPlayer}: TeamFixture) => ({
  teamId,
  playerId: linkedPlayer.id,
});
const createLinkRequest = (fixture: TeamFixture) => ({
  ...createPlayerRequest(fixture),
  userId: fixture.family.id,
});

export const rosterPermissionCases: PermissionCases<
  typeof rosterRequestSchemas
> = {
  savePlayer: {
    allowedActors: STAFF_AND_FAMILY,
    createRequest: fixture => ({
      ...createPlayerRequest(fixture),
      isNew: false,
      details: {
        firstName: 'Maya',
        lastName: 'Chen',
        number: 10,
        position: null,
      },
    }),
  },
  removePlayer: {
    allowedActors: STAFF,
    createRequest: createPlayerRequest,
    foreignIdErrorCode: null,
  },
  setFilmingDeclined: {
    allowedActors: STAFF_AND_FAMILY,
    createRequest: fixture => ({
      ...createPlayerRequest(fixture),
      isFilmingDeclined: true,
    }),
  },
  setPlayerPhoto: {
    allowedActors: STAFF_AND_FAMILY,
    createRequest: async fixture => ({
      ...createPlayerRequest(fixture),
      photoKey: randomUUID(),
      imageBase64: await createJpegBase64(),
    }),
  },
  removePlayerPhoto: {
    allowedActors: STAFF_AND_FAMILY,
    createRequest: fixture => ({
      ...createPlayerRequest(fixture),
      photoKey: 'photo',
    }),
  },
  linkFamily: {
    allowedActors: STAFF,
    createRequest: fixture => ({
      ...createPlayerRequest(fixture),
      userId: fixture.unlinkedFamily.id,
    }),
  },
  unlinkFamily: {
    allowedActors: STAFF_AND_FAMILY,
    createRequest: createLinkRequest,
  },
  requestPlayerLink: {
    allowedActors: MEMBERS,
    createRequest: createPlayerRequest,
  },
  deletePlayerLinkRequest: {
    allowedActors: STAFF_AND_FAMILY,
    createRequest: createLinkRequest,
    foreignIdErrorCode: null,
  },
};
