import {buildMessage} from '../../tests/support/chatFactories';
import {buildMembership} from '../../tests/support/factories';
import {DEFAULT_TEAM_PREFERENCES} from '../accounts/models';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../common/time';
import type {Message} from './models';
import {
  appendHistory,
  buildThreadRows,
  listUnreadMessages,
  mergeThread,
  type ThreadMessage,
} from './thread';

function buildThreadMessage(overrides: Partial<ThreadMessage>): ThreadMessage {
  return {status: 'sent', rejection: null, ...buildMessage(overrides)};
}

describe('appendHistory', () => {
  const first = buildMessage();
  const second = buildMessage();
  const third = buildMessage();

  test('continues the latest messages with the earlier ones', () => {
    expect(appendHistory([third, second], [second, first])).toEqual([
      third,
      second,
      first,
    ]);
  });

  test('prefers the latest copy of a message', () => {
    const erasedSecond = {...second, body: '', deleted: true};

    expect(appendHistory([erasedSecond], [second, first])).toEqual([
      erasedSecond,
      first,
    ]);
  });

  test('leaves out a history that does not overlap', () => {
    expect(appendHistory([third], [first])).toEqual([third]);
  });
});

describe('mergeThread', () => {
  test('lists stored messages oldest first, then the unsent ones', () => {
    const thread = mergeThread(
      [buildMessage({id: 'second'}), buildMessage({id: 'first'})],
      [buildThreadMessage({id: 'unsent', status: 'pending', sentAt: 0})],
    );

    expect(thread.map(({id}) => id)).toEqual(['first', 'second', 'unsent']);
  });

  test('keeps a listed message pending until the queue has delivered it', () => {
    const thread = mergeThread(
      [buildMessage({id: 'own'})],
      [buildThreadMessage({id: 'own', status: 'pending'})],
    );

    expect(thread).toMatchObject([{id: 'own', status: 'pending'}]);
  });

  test('shows a delivered message that the listener has not reported yet', () => {
    const thread = mergeThread([], [buildThreadMessage({id: 'own'})]);

    expect(thread).toMatchObject([{id: 'own', status: 'sent'}]);
  });

  test("prefers the server's copy of a delivered message", () => {
    const thread = mergeThread(
      [buildMessage({id: 'own', body: '', deleted: true})],
      [buildThreadMessage({id: 'own'})],
    );

    expect(thread).toMatchObject([{id: 'own', body: '', deleted: true}]);
  });
});

describe('buildThreadRows', () => {
  const sentAt = 10 * DAY_MS;
  const getDayKey = (instant: number) => String(Math.floor(instant / DAY_MS));

  test.each<[string, Partial<Message>, boolean, boolean]>([
    [
      'a quick follow-up continues the group',
      {sentAt: sentAt + MINUTE_MS},
      false,
      false,
    ],
    ['another author starts a group', {sentAt, authorId: 'other'}, false, true],
    ['a pause starts a group', {sentAt: sentAt + HOUR_MS}, false, true],
    ['a later day starts a day', {sentAt: sentAt + DAY_MS}, true, true],
    ['an earlier day starts no day', {sentAt: sentAt - DAY_MS}, false, false],
  ])('%s', (_, overrides, isFirstOfDay, isFirstOfGroup) => {
    const messages = [
      buildThreadMessage({sentAt}),
      buildThreadMessage(overrides),
    ];

    expect(buildThreadRows(messages, getDayKey)[1]).toMatchObject({
      isFirstOfDay,
      isFirstOfGroup,
    });
  });
});

describe('listUnreadMessages', () => {
  const membership = buildMembership({userId: 'reader', joinedAt: 100});
  const preferences = {
    ...DEFAULT_TEAM_PREFERENCES,
    lastReadAt: 200,
    blockedUserIds: ['blocked'],
  };

  test.each<[string, Partial<Message>, number]>([
    ['includes a new message', {}, 1],
    ['excludes a read message', {sentAt: 200}, 0],
    ["excludes the member's own message", {authorId: 'reader'}, 0],
    ['excludes a deleted message', {deleted: true}, 0],
    ['excludes a blocked author', {authorId: 'blocked'}, 0],
  ])('%s', (_, overrides, expectedCount) => {
    const messages = [buildMessage({sentAt: 201, ...overrides})];

    expect(listUnreadMessages(messages, membership, preferences)).toHaveLength(
      expectedCount,
    );
  });

  test('excludes a message from before the member joined', () => {
    const messages = [buildMessage({sentAt: 99})];

    expect(
      listUnreadMessages(messages, membership, DEFAULT_TEAM_PREFERENCES),
    ).toEqual([]);
  });
});
