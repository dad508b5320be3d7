import {broadcastDetailsShape} from './contract';
import {suggestBroadcastTitle} from './title';

test('the suggested title names both teams', () => {
  const event = {title: 'Round 3', opponent: 'Oak Park United', isHome: false};

  expect(suggestBroadcastTitle({name: 'Riverside Hawks'}, event)).toBe(
    'Hawks at Oak Park United',
  );
});

test('the suggested title is valid for the longest names with angle brackets', () => {
  const title = suggestBroadcastTitle(
    {name: '<H>'.repeat(20)},
    {title: 'T'.repeat(80), opponent: null, isHome: null},
  );

  expect(broadcastDetailsShape.title.safeParse(title).success).toBe(true);
});
