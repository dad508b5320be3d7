import {render, screen} from '@testing-library/react-native';
import {PixelRatio} from 'react-native';
import {FontScaleLimit} from './FontScaleLimit';
import {Typography} from './Typography';

test.each([
  {fontScale: 0.8, lineCount: 2, expectedLineCount: 2},
  {fontScale: 2, lineCount: 1, expectedLineCount: 1},
  {fontScale: 2, lineCount: 2, expectedLineCount: 4},
  {fontScale: 3.5, lineCount: 2, expectedLineCount: 4},
])(
  'at font scale $fontScale, a limit of $lineCount lines becomes $expectedLineCount',
  ({fontScale, lineCount, expectedLineCount}) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

    render(<Typography numberOfLines={lineCount}>Hawks</Typography>);

    expect(screen.getByText('Hawks')).toHaveProp(
      'numberOfLines',
      expectedLineCount,
    );
  },
);

test('FontScaleLimit limits the text inside it to 140%', () => {
  render(
    <FontScaleLimit>
      <Typography>Hawks</Typography>
    </FontScaleLimit>,
  );

  expect(screen.getByText('Hawks')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
