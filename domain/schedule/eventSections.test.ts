import {getUpcomingSection} from './eventSections';

const SATURDAY = '2027-03-13';

test.each([
  ['2027-03-12', 'thisWeek'],
  ['2027-03-14', 'thisWeek'],
  ['2027-03-15', 'nextWeek'],
  ['2027-03-21', 'nextWeek'],
  ['2027-03-22', 'laterThisMonth'],
  ['2027-04-01', 'month'],
  ['2028-03-22', 'month'],
])('on Saturday 2027-03-13, %s is in section %s', (date, expected) => {
  expect(getUpcomingSection(date, SATURDAY)).toBe(expected);
});
