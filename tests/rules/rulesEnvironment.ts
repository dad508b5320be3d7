import {readFileSync} from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  doc,
  writeBatch,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import {HOST, PORTS} from '../../dev/config';
import type {Membership} from '../../domain/teams/models';
import {createAdminFirestore} from '../support/adminDatabase';
import {buildMembership, buildPlayer, buildTeam} from '../support/factories';

export const TEAM_PATH = 'teams/hawks';

const AUTH_TIME_SEC = 1_800_000_000;

/** An actor's name is also its user ID. */
const MEMBERSHIP_FIELDS = {
  family: {},
  linkedFamily: {},
  scorekeeper: {isScorekeeper: true},
  broadcaster: {isBroadcaster: true},
  manager: {role: 'manager'},
  coach: {role: 'coach'},
} satisfies Record<string, Partial<Membership>>;

const NON_MEMBERS = [
  'signedOut',
  'outsider',
  'otherTeamCoach',
  'removedMember',
  'revokedCoach',
] as const;

export type Actor =
  keyof typeof MEMBERSHIP_FIELDS | (typeof NON_MEMBERS)[number];

export const MEMBERS = Object.keys(MEMBERSHIP_FIELDS) as Actor[];
export const STAFF: Actor[] = ['manager', 'coach'];
export const ACTORS: Actor[] = [...NON_MEMBERS, ...MEMBERS];

/** Whether the rules allow `request`. Any failure other than a denial is rethrown. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as FirestoreError).code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

/** Loads the real rules into a project of its own, and seeds two teams and every actor. */
export function setUpRulesEnvironment(projectId: string) {
  let environment: RulesTestEnvironment;
  const adminFirestore = createAdminFirestore(projectId);
  const firestoreByActor = new Map<Actor, Firestore>();

  function getFirestore(actor: Actor): Firestore {
    let firestore = firestoreByActor.get(actor);
    if (!firestore) {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor, {
              email: `${actor}@fieldlight.test`,
              auth_time: AUTH_TIME_SEC,
            });
      firestore = context.firestore() as unknown as Firestore;
      firestoreByActor.set(actor, firestore);
    }
    return firestore;
  }

  /** Replaces each document with the rules disabled. `null` deletes it. */
  function seedDocuments(fieldsByPath: Record<string, object | null>) {
    const batch = writeBatch(adminFirestore);
    for (const [path, fields] of Object.entries(fieldsByPath)) {
      if (fields) {
        batch.set(doc(adminFirestore, path), fields);
      } else {
        batch.delete(doc(adminFirestore, path));
      }
    }
    return batch.commit();
  }

  beforeAll(async () => {
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {
        host: HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    await environment.clearFirestore();
    const memberships: Record<string, Partial<Membership>> = {
      ...MEMBERSHIP_FIELDS,
      removedMember: {role: 'coach'},
      revokedCoach: {role: 'coach'},
    };
    await seedDocuments({
      [TEAM_PATH]: buildTeam({id: 'hawks'}),
      ...Object.fromEntries(
        Object.entries(memberships).map(([userId, fields]) => [
          `${TEAM_PATH}/memberships/${userId}`,
          buildMembership({teamId: 'hawks', userId, ...fields}),
        ]),
      ),
      [`${TEAM_PATH}/players/maya`]: buildPlayer({
        id: 'maya',
        familyUserIds: ['linkedFamily'],
      }),
      'teams/rovers': buildTeam({id: 'rovers'}),
      'teams/rovers/memberships/otherTeamCoach': buildMembership({
        teamId: 'rovers',
        userId: 'otherTeamCoach',
        role: 'coach',
      }),
      'tokenRevocations/revokedCoach': {validAfterSec: AUTH_TIME_SEC + 1},
      'tokenRevocations/coach': {validAfterSec: AUTH_TIME_SEC},
    });
    await seedDocuments({[`${TEAM_PATH}/memberships/removedMember`]: null});
  });

  return {getFirestore, seedDocuments};
}
