import {computeGridLayout} from './computeGridLayout';

test.each([
  [1, 3],
  [1.3, 2],
  [2, 1],
  [3.5, 1],
])(
  'a phone with fontScale %d gets %d event columns',
  (fontScale, expectedCount) => {
    const layout = computeGridLayout({width: 366, fontScale, isCompact: true});

    expect(layout.columnCount).toBe(expectedCount);
  },
);
