import {listSuggestions} from './suggestions';

const LOCATIONS = ['Mill Park', null, 'Clubhouse', 'Mill Park', 'Oak Park'];

test('an empty field gets each value once', () => {
  expect(listSuggestions(LOCATIONS, '')).toEqual([
    'Mill Park',
    'Clubhouse',
    'Oak Park',
  ]);
});

test('typed text narrows the values, in any letter case', () => {
  expect(listSuggestions(LOCATIONS, 'PARK')).toEqual(['Mill Park', 'Oak Park']);
});

test('the value that is already entered is not offered', () => {
  expect(listSuggestions(LOCATIONS, 'Clubhouse')).toEqual([]);
});
