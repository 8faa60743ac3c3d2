import { findReleaseDetent } from './sheet-detents';

const HEIGHTS = { collapsed: 100, resting: 400, expanded: 700 };

test.each([
  [240, 0, 'collapsed'],
  [260, 0, 'resting'],
  [540, 0, 'resting'],
  [560, 0, 'expanded'],
  [400, -1000, 'expanded'],
  [400, 1000, 'collapsed'],
])('a release at height %d with velocityY %d selects %s', (height, velocityY, expectedDetent) => {
  expect(findReleaseDetent(HEIGHTS, height, velocityY)).toBe(expectedDetent);
});
