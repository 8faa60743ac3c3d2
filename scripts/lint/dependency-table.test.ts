import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validateDependencyTable } from './dependency-table.ts';

test('validateDependencyTable accepts two rows with a common dependency', () => {
  const table = { home: ['cards', 'taxi'], cards: ['fares'], taxi: ['fares'], fares: [] };

  assert.doesNotThrow(() => validateDependencyTable(table, Object.keys(table)));
});

test('validateDependencyTable throws with the path of a cycle', () => {
  const table = { alarms: ['settings'], settings: ['guidance'], guidance: ['alarms'] };

  assert.throws(
    () => validateDependencyTable(table, []),
    /cycle alarms → settings → guidance → alarms/,
  );
});

test('validateDependencyTable throws for a directory without a row', () => {
  assert.throws(() => validateDependencyTable({ alarms: [] }, ['piers']), /no row for "piers"/);
});

test('validateDependencyTable throws for a dependency without a row', () => {
  assert.throws(() => validateDependencyTable({ alarms: ['piers'] }, []), /no row for "piers"/);
});
