import {buildAvailability, buildPlayer} from '../../tests/support/factories';
import {groupPlayersByReply, selectLatestAnswers} from './availability';

const player = buildPlayer();
const answer = buildAvailability({eventId: 'game', playerId: player.id});

test('selectLatestAnswers keeps the latest tap, whatever the order of arrival', () => {
  const olderAnswer = {...answer, changedAt: answer.changedAt - 1};

  expect(selectLatestAnswers([answer, olderAnswer]).get(answer.id)).toBe(
    answer,
  );
});

test('groupPlayersByReply counts a player without a record as no reply', () => {
  expect(groupPlayersByReply([player], new Map()).no_reply).toEqual([player]);
});

test('groupPlayersByReply ignores the record of a player who left the roster', () => {
  expect(groupPlayersByReply([], new Map([[player.id, answer]])).going).toEqual(
    [],
  );
});
