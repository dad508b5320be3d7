import {runFaultScenario} from './faultScenario';

// `npm run bench` runs the same scenario with 1,000 writes and the seed from its command line.
test('queued writes arrive once, in order and with the latest tap winning, through every fault', async () => {
  const {actual, expected} = await runFaultScenario(20270108, 140);

  expect(actual).toEqual(expected);
});
