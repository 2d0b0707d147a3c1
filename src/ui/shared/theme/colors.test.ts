import { hex as getContrastRatio } from 'wcag-contrast';

import { AVATAR_COLORS, darkColors, lightColors, TONES } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const colorPairs = [
  ...['text', 'textSecondary', 'primary', 'warning', 'danger'].flatMap(foreground =>
    ['background', 'surface', 'surfaceRaised'].map(background => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  { foreground: 'onHero', background: 'heroEnd' },
  { foreground: 'onHeroSecondary', background: 'heroEnd' },
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_scheme, colors) => {
  it.each(colorPairs)(
    'gives $foreground on $background a contrast of 4.5 or more',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );
});

it.each(AVATAR_COLORS)('gives initials on %s a contrast of 4.5 or more', color => {
  expect(getContrastRatio(lightColors.onAvatar, color)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
