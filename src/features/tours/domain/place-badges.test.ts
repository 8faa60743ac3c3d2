import { buildPlaceBadges } from './place-badges';

/** Returns the labels for places that are numbered from 1 and lie at `xs` on one row. */
function listLabels(xs: readonly number[]): string[] {
  const points = xs.map((x, index) => ({ number: index + 1, x, y: 0 }));
  const measureBadge = (label: string) => ({ width: 14 + 7 * label.length, height: 21 });
  return buildPlaceBadges(points, measureBadge).map(({ label }) => label);
}

test('distant places have a badge each', () => {
  expect(listLabels([0, 50, 100])).toEqual(['1', '2', '3']);
});

test('close consecutive places share a badge with their range', () => {
  expect(listLabels([0, 5, 10, 100])).toEqual(['1–3', '4']);
});

test('the two ends of a loop share a badge that lists them', () => {
  expect(listLabels([0, 100, 0])).toEqual(['2', '1, 3']);
});

test('a merged badge that reaches another badge merges with it', () => {
  expect(listLabels([0, 25, 26])).toEqual(['1–3']);
});
