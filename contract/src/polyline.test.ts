import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPolyline, projectOntoPolyline, slicePolyline } from './polyline.ts';

/** A path that runs 1112 m north and returns. */
const OUT_AND_BACK = createPolyline([
  [0, 0],
  [0.01, 0],
  [0, 0],
]);

test('projectOntoPolyline returns the distance along the path and the offset from it', () => {
  const { alongM, offsetM } = projectOntoPolyline(OUT_AND_BACK, { lat: 0.005, lon: 0.001 });

  assert.deepEqual([alongM, offsetM].map(Math.round), [556, 111]);
});

test('projectOntoPolyline selects the return pass of an out-and-back path for a later range', () => {
  const { alongM } = projectOntoPolyline(
    OUT_AND_BACK,
    { lat: 0.005, lon: 0 },
    { fromM: 1200, toM: 3000 },
  );

  assert.equal(Math.round(alongM), 1668);
});

test('slicePolyline keeps a vertex that is inside the range', () => {
  const slice = slicePolyline(OUT_AND_BACK, { fromM: 1000, toM: 1300 });

  assert.deepEqual(slice[1], [0.01, 0]);
});

test('slicePolyline returns a path with the length of the range', () => {
  const slice = slicePolyline(OUT_AND_BACK, { fromM: 1000, toM: 1300 });

  assert.equal(Math.round(createPolyline(slice).lengthM), 300);
});
