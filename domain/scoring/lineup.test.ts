import {buildPlayer} from '../../tests/support/factories';
import {AVAILABILITY_STATUSES} from '../availability/models';
import {sortPlayersByAvailability} from './lineup';

test("players who are Going come first and those who can't go last", () => {
  const players = ['cant_go', 'noReply', 'maybe', 'going'].map(id =>
    buildPlayer({id}),
  );
  const availabilityByPlayerId = new Map(
    AVAILABILITY_STATUSES.map(status => [status, {status}]),
  );

  const lineup = sortPlayersByAvailability(players, availabilityByPlayerId);

  expect(lineup.map(({id}) => id)).toEqual([
    'going',
    'noReply',
    'maybe',
    'cant_go',
  ]);
});
