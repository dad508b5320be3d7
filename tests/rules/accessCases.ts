import {serverTimestamp} from 'firebase/firestore';
import {
  PRIVATE_COLLECTION_NAMES,
  type TeamCollectionName,
} from '../../domain/paths';
import {buildMembership, buildTeam} from '../support/factories';
import {MEMBERS, STAFF, TEAM_PATH, type Actor} from './rulesEnvironment';

export const OPERATIONS = [
  'get',
  'list',
  'listGroup',
  'create',
  'update',
  'delete',
] as const;
export type Operation = (typeof OPERATIONS)[number];

export interface AccessCase {
  path: string;
  fields: Record<string, unknown>;
  /** What an update writes. It defaults to `fields`. */
  changes?: Record<string, unknown>;
  /** An operation that is not listed is denied to every actor. `list` and `listGroup` have no filter. */
  allowedActors: Partial<Record<Operation, Actor[]>>;
}

type TeamCase = Omit<AccessCase, 'path'> & {documentId: string};

function createMemberCase(
  fields: Record<string, unknown>,
  documentId = 'record',
): TeamCase {
  return {documentId, fields, allowedActors: {get: MEMBERS, list: MEMBERS}};
}

function createStaffCase(
  documentId: string,
  fields: Record<string, unknown>,
  otherReaders: Actor[],
): TeamCase {
  return {
    documentId,
    fields,
    allowedActors: {get: [...otherReaders, ...STAFF], list: STAFF},
  };
}

export function buildMessageFields(clientId: string, authorId: Actor) {
  return {
    id: clientId,
    clientId,
    teamId: 'hawks',
    authorId,
    body: 'See you there',
    sentAt: serverTimestamp(),
    deleted: false,
  };
}

export function buildProfileFields(userId: Actor) {
  return {
    id: userId,
    email: `${userId}@fieldlight.test`,
    displayName: 'Dana Chen',
    createdAt: 1,
  };
}

const destination = {
  ownerUserId: 'scorekeeper',
  teamShared: true,
  approvedBy: 'coach',
};

const TEAM_CASES: Record<TeamCollectionName, TeamCase[]> = {
  announcements: [createMemberCase({authorId: 'coach'})],
  availability: [
    createMemberCase({playerId: 'maya', updatedBy: 'linkedFamily'}),
  ],
  broadcasts: [createMemberCase({broadcasterId: 'broadcaster'})],
  events: [createMemberCase({title: 'Practice'})],
  gameStates: [createMemberCase({homeScore: 1})],
  playerPhotos: [createMemberCase({playerId: 'maya'})],
  playerStatistics: [createMemberCase({playerId: 'maya'})],
  players: [createMemberCase({familyUserIds: ['linkedFamily']}, 'maya')],
  scoreEvents: [createMemberCase({createdBy: 'scorekeeper'})],
  memberships: [
    {
      ...createMemberCase(
        {...buildMembership({teamId: 'hawks', userId: 'family'})},
        'family',
      ),
      changes: {role: 'coach'},
    },
  ],
  messageReports: [
    createStaffCase('report', {submittedBy: 'family'}, ['family']),
  ],
  playerLinkRequests: [
    createStaffCase('request', {submittedBy: 'family'}, ['family']),
  ],
  notificationJobs: [
    {documentId: 'job', fields: {actorUserId: 'coach'}, allowedActors: {}},
  ],
  destinations: [
    createStaffCase('approved', destination, ['scorekeeper', 'broadcaster']),
    createStaffCase('unapproved', {...destination, approvedBy: null}, [
      'scorekeeper',
    ]),
    createStaffCase('unshared', {...destination, teamShared: false}, [
      'scorekeeper',
    ]),
    createStaffCase(
      'ofRemovedMember',
      {...destination, ownerUserId: 'removedMember'},
      ['broadcaster'],
    ),
  ],
  mediaItems: [
    {
      documentId: 'published',
      fields: {published: true},
      allowedActors: {get: MEMBERS, list: STAFF},
    },
    createStaffCase('unpublished', {published: false}, []),
  ],
  messages: (
    [
      'family',
      'coach',
      'outsider',
      'otherTeamCoach',
      'removedMember',
      'revokedCoach',
    ] as const
  ).map(author => {
    const writers = MEMBERS.includes(author) ? [author] : [];
    return {
      documentId: `by-${author}`,
      fields: buildMessageFields(`by-${author}`, author),
      changes: {body: '', deleted: true},
      allowedActors: {
        get: MEMBERS,
        list: MEMBERS,
        create: writers,
        update: writers,
      },
    };
  }),
};

function listUserCases(userId: Actor, owner: Actor[]): AccessCase[] {
  return [
    {
      path: `users/${userId}`,
      fields: buildProfileFields(userId),
      allowedActors: {get: owner, create: owner, update: owner},
    },
    {
      path: `users/${userId}/teamPreferences/hawks`,
      fields: {mutedKinds: ['chat'], blockedUserIds: ['coach'], lastReadAt: 1},
      allowedActors: {get: owner, list: owner, create: owner, update: owner},
    },
    {
      path: `users/${userId}/notifications/first`,
      fields: {teamId: 'hawks'},
      allowedActors: {get: owner, list: owner},
    },
  ];
}

export const ACCESS_CASES: AccessCase[] = [
  ...listUserCases('family', ['family']),
  ...listUserCases('revokedCoach', []),
  {
    path: TEAM_PATH,
    fields: {...buildTeam({id: 'hawks'})},
    changes: {'features.chat': false},
    allowedActors: {get: MEMBERS},
  },
  ...Object.entries(TEAM_CASES).flatMap(([collectionName, teamCases]) =>
    teamCases.map(({documentId, ...teamCase}) => ({
      ...teamCase,
      path: `${TEAM_PATH}/${collectionName}/${documentId}`,
    })),
  ),
  ...PRIVATE_COLLECTION_NAMES.map(collectionName => ({
    path: `${collectionName}/manager`,
    fields: {teamId: 'hawks', userId: 'manager', validAfterSec: 0},
    allowedActors: {},
  })),
];
