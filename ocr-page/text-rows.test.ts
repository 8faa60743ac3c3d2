import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findTextRows } from './text-rows.ts';

function createBoxes({ count = 16, degrees = 0, left = 0, top = 500, height = 40 }) {
  const radians = (degrees * Math.PI) / 180;
  return Array.from({ length: count }, (_, index) => ({
    left: left + index * 30 * Math.cos(radians),
    top: top + index * 30 * Math.sin(radians),
    width: height / 2,
    height,
  }));
}

function getCharacterCounts(boxes: ReturnType<typeof createBoxes>) {
  return findTextRows(boxes).map((row) => row.characterCount);
}

for (const degrees of [0, 7, -30, 90]) {
  test(`measures a row at ${degrees} degrees`, () => {
    const rows = findTextRows(createBoxes({ degrees }));

    assert.deepEqual(
      rows.map((row) => Math.round((row.angle * 180) / Math.PI)),
      [degrees],
    );
  });
}

test('separates parallel rows', () => {
  const boxes = [...createBoxes({}), ...createBoxes({ count: 9, top: 560 })];

  assert.deepEqual(getCharacterCounts(boxes), [16, 9]);
});

test('ends a row at a wide gap', () => {
  const boxes = [...createBoxes({}), ...createBoxes({ count: 3, left: 700 })];

  assert.deepEqual(getCharacterCounts(boxes), [16]);
});

test('excludes smaller characters on the same line from a row', () => {
  const boxes = [...createBoxes({}), ...createBoxes({ count: 3, left: 480, top: 510, height: 20 })];

  assert.deepEqual(getCharacterCounts(boxes), [16]);
});

test('finds no row in a run of 4 characters', () => {
  assert.deepEqual(getCharacterCounts(createBoxes({ count: 4 })), []);
});
