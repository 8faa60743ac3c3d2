import { calculateContrastRatio } from '@ochava/contract';

import { CARD_GRADIENTS, DARK_COLORS, LIGHT_COLORS, ON_CARD_COLOR } from './colors';
import { getLineColors } from './line-colors';

const TONES = ['primary', 'accent', 'bike', 'warning', 'danger', 'neutral'] as const;

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every %s tone has AA contrast on its tint, the surface and the background', (_name, colors) => {
  const ratios = TONES.flatMap((tone) =>
    [colors[`${tone}Tint`], colors.surface, colors.background].map((background) =>
      calculateContrastRatio(colors[tone], background),
    ),
  );

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});

test('text has AA contrast on every card gradient', () => {
  const ratios = Object.values(CARD_GRADIENTS)
    .flat()
    .map((color) => calculateContrastRatio(color, ON_CARD_COLOR));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});

test("a yellow line keeps the feed's colour and gets black text", () => {
  expect(getLineColors('#F9A825', 'light')).toEqual({ fill: '#F9A825', onFill: '#000000' });
});

test('a near-black line is lightened in the dark theme', () => {
  expect(
    calculateContrastRatio(getLineColors('#212121', 'dark').fill, DARK_COLORS.surface),
  ).toBeGreaterThanOrEqual(1.9);
});
