import {
  doc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import {MAX_DISPLAY_NAME_LENGTH} from '../../domain/accounts/models';
import {MAX_MESSAGE_LENGTH} from '../../domain/chat/models';
import {LIMITS} from '../../domain/common/limits';
import {buildTeam} from '../support/factories';
import {buildMessageFields, buildProfileFields} from './accessCases';
import {isAllowed, setUpRulesEnvironment, TEAM_PATH} from './rulesEnvironment';

const {getFirestore, seedDocuments} = setUpRulesEnvironment('demo-rules-owned');

const MESSAGE_PATH = `${TEAM_PATH}/messages/first`;
const message = buildMessageFields('first', 'family');

function canSet(path: string, fields: object) {
  return isAllowed(setDoc(doc(getFirestore('family'), path), fields));
}

function canUpdateMessage(changes: Record<string, unknown>) {
  return isAllowed(
    updateDoc(doc(getFirestore('family'), MESSAGE_PATH), changes),
  );
}

beforeEach(() =>
  seedDocuments({[TEAM_PATH]: buildTeam({id: 'hawks'}), [MESSAGE_PATH]: null}),
);

describe('creating a message', () => {
  test.each([
    ['the maximum length', 'a'.repeat(MAX_MESSAGE_LENGTH)],
    [
      'the maximum length in emoji',
      '⚽🥅'.repeat(MAX_MESSAGE_LENGTH / 4) +
        'a'.repeat(MAX_MESSAGE_LENGTH / 4),
    ],
    ['one character', 'k'],
  ])('is allowed with a body of %s', async (_title, body) => {
    expect(await canSet(MESSAGE_PATH, {...message, body})).toBe(true);
  });

  test.each([
    ['an empty body', {body: ''}],
    ['a blank body', {body: ' \n '}],
    [
      'a body over the maximum length',
      {body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1)},
    ],
    ['a body that is not a string', {body: 7}],
    ["another member's authorId", {authorId: 'coach'}],
    ['a client-chosen sentAt', {sentAt: Timestamp.fromMillis(0)}],
    ['a clientId that differs from the document ID', {clientId: 'second'}],
    ['an id that differs from the document ID', {id: 'second'}],
    ['another teamId', {teamId: 'rovers'}],
    ['deleted set', {deleted: true}],
    ['an unknown field', {isPinned: true}],
  ])('is denied with %s', async (_title, changes) => {
    expect(await canSet(MESSAGE_PATH, {...message, ...changes})).toBe(false);
  });

  test('is denied with a document ID that the moderation callables would refuse', async () => {
    expect(
      await canSet(
        `${TEAM_PATH}/messages/first one`,
        buildMessageFields('first one', 'family'),
      ),
    ).toBe(false);
  });

  test('is denied while chat is off', async () => {
    await seedDocuments({
      [TEAM_PATH]: buildTeam({
        id: 'hawks',
        features: {chat: false, streaming: true, scorekeeping: true},
      }),
    });

    expect(await canSet(MESSAGE_PATH, message)).toBe(false);
  });
});

describe('updating an own message', () => {
  const erasure = {body: '', deleted: true};

  beforeEach(() => seedDocuments({[MESSAGE_PATH]: message}));

  test('is allowed for an erasure', async () => {
    expect(await canUpdateMessage(erasure)).toBe(true);
  });

  test.each([
    ['keeps a body', {body: 'Edited'}],
    ['does not set deleted', {deleted: false}],
    ['changes sentAt', {sentAt: serverTimestamp()}],
    ['changes authorId', {authorId: 'coach'}],
  ])('is denied for an erasure that %s', async (_title, changes) => {
    expect(await canUpdateMessage({...erasure, ...changes})).toBe(false);
  });

  test('is denied for the reversal of an erasure', async () => {
    await seedDocuments({[MESSAGE_PATH]: {...message, ...erasure}});

    expect(await canUpdateMessage({body: message.body, deleted: false})).toBe(
      false,
    );
  });
});

describe('writing an own profile', () => {
  const profile = buildProfileFields('family');

  test('is allowed with a displayName of the maximum length', async () => {
    expect(
      await canSet('users/family', {
        ...profile,
        displayName: 'a'.repeat(MAX_DISPLAY_NAME_LENGTH),
      }),
    ).toBe(true);
  });

  test.each([
    [
      'a displayName over the maximum length',
      {displayName: 'a'.repeat(MAX_DISPLAY_NAME_LENGTH + 1)},
    ],
    ['a blank displayName', {displayName: ' '}],
    ["another account's email", {email: 'coach@fieldlight.test'}],
    ["another account's id", {id: 'coach'}],
    ['a createdAt that is not an integer', {createdAt: 'today'}],
    ['a role field', {role: 'coach'}],
  ])('is denied with %s', async (_title, changes) => {
    expect(await canSet('users/family', {...profile, ...changes})).toBe(false);
  });
});

describe('writing own team preferences', () => {
  const path = 'users/family/teamPreferences/hawks';

  test('is allowed with one field', async () => {
    expect(await canSet(path, {lastReadAt: 1})).toBe(true);
  });

  test('is denied for a team that the user is not a member of', async () => {
    expect(
      await canSet('users/family/teamPreferences/rovers', {lastReadAt: 1}),
    ).toBe(false);
  });

  test.each([
    ['an unknown field', {isBroadcaster: true}],
    ['a lastReadAt that is not a number', {lastReadAt: 'now'}],
    ['a mutedKinds that is not a list', {mutedKinds: 'chat'}],
    [
      'more blockedUserIds than a team has members',
      {blockedUserIds: Array(LIMITS.membersPerTeam + 1).fill('coach')},
    ],
  ])('is denied with %s', async (_title, changes) => {
    expect(await canSet(path, {lastReadAt: 1, ...changes})).toBe(false);
  });
});
