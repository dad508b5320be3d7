import {getPeriodLabel, shiftPeriod} from './periods';

test.each([
  ['soccer', 2, 2, '2nd half'],
  ['soccer', 4, 3, '3rd quarter'],
  ['soccer', 3, 1, '1st period'],
  ['basketball', 4, 4, '4th quarter'],
  ['basketball', 2, 1, '1st half'],
  ['hockey', 2, 2, '2nd period'],
  ['volleyball', 5, 5, '5th set'],
  ['baseball', 9, 9, 'Top 9th'],
  ['baseball', 6, 7, 'Top OT1'],
  ['soccer', 2, 3, 'OT1'],
  ['hockey', 3, 5, 'OT2'],
] as const)(
  '%s with %i periods labels period %i as "%s"',
  (sport, periodsPerGame, period, expectedLabel) => {
    expect(
      getPeriodLabel({period, isBottomHalf: false}, {sport, periodsPerGame}),
    ).toBe(expectedLabel);
  },
);

test.each([
  [1, 'Bottom 3rd'],
  [2, 'Top 4th'],
  [-1, 'Bottom 2nd'],
])(
  '%i steps from the top of the 3rd inning give "%s"',
  (stepCount, expectedLabel) => {
    const format = {sport: 'baseball', periodsPerGame: 6} as const;

    const position = shiftPeriod(
      {period: 3, isBottomHalf: false},
      stepCount,
      format,
    );

    expect(getPeriodLabel(position, format)).toBe(expectedLabel);
  },
);
