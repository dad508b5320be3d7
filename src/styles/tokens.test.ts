import {
  avatarColors,
  colors,
  teamColors,
  tones,
  type ColorName,
} from './tokens';

const MIN_CONTRAST_RATIO = 4.5;

function getChannels(hexColor: string) {
  return [1, 3, 5].map(
    index => parseInt(hexColor.slice(index, index + 2), 16) / 255,
  );
}

/** The relative luminance that WCAG 2 defines. */
function getLuminance(channels: number[]) {
  const [red = 0, green = 0, blue = 0] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor: string, backgroundChannels: number[]) {
  const luminances = [
    getLuminance(getChannels(textColor)),
    getLuminance(backgroundChannels),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'textLink',
  'success',
  'warning',
  'error',
];
const DARK_BACKGROUNDS: ColorName[] = [
  'background',
  'surface',
  'surfaceSelected',
  'segmentTrackBackground',
  'inputBackground',
  'dialogBackground',
  'secondaryButton',
];

const COLOR_PAIRS: (readonly [ColorName, ColorName])[] = [
  ...TEXT_COLORS.flatMap(text =>
    DARK_BACKGROUNDS.map(background => [text, background] as const),
  ),
  ...Object.values(tones).map(
    ({foreground, background}) => [foreground, background] as const,
  ),
  ...(['primaryButton', 'success', 'warning', 'error'] as const).map(
    background => ['textInverse', background] as const,
  ),
  ...(['destructiveButton', 'alert', 'opponent'] as const).map(
    background => ['textPrimary', background] as const,
  ),
];

test.each(COLOR_PAIRS)(
  '%s on %s has a contrast of at least 4.5:1',
  (text, background) => {
    expect(
      getContrastRatio(colors[text], getChannels(colors[background])),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

test.each([...Object.values(teamColors), ...avatarColors])(
  'white text on %s has a contrast of at least 4.5:1',
  background => {
    expect(
      getContrastRatio(colors.textPrimary, getChannels(background)),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

test.each(Object.entries(teamColors))(
  'textOnGradient on a half-opaque %s gradient has a contrast of at least 4.5:1',
  (_name, teamColor) => {
    const surfaceChannels = getChannels(colors.surface);
    const blendedChannels = getChannels(teamColor).map(
      (value, index) => (value + (surfaceChannels[index] ?? 0)) / 2,
    );

    expect(
      getContrastRatio(colors.textOnGradient, blendedChannels),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
