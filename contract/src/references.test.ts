import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { offsetPoint } from './geo.ts';
import { resolveLineReference, resolveStopReference } from './references.ts';

const STOP = { id: '1', code: '1', name: 'Oak & Elm', lat: 41.5, lon: -90.5 };

function buildStop(id, code, northM = 0, name = STOP.name) {
  return { id, code, name, ...offsetPoint(STOP, { northM }) };
}

describe('resolveStopReference', () => {
  const cases = [
    [
      'follows the code when ids shift',
      [buildStop('1', '9', 300, 'Pine'), buildStop('2', '1')],
      '2',
    ],
    [
      'follows the position when codes shift too',
      [buildStop('1', '1', 20), buildStop('2', '2')],
      '2',
    ],
    ['follows a stop that moved', [buildStop('2', '1', 200)], '2'],
    ['follows a stop that was renamed', [buildStop('2', '1', 10, 'Library')], '2'],
    [
      'selects by position among stops that share a code',
      [buildStop('1', '1', 20), buildStop('2', '1')],
      '2',
    ],
    ['rejects a code that was reused elsewhere', [buildStop('1', '1', 900, 'Pine')], undefined],
    ['rejects the opposite stop of a removed one', [buildStop('2', '2', 20)], undefined],
  ] as const;
  for (const [title, stops, expectedId] of cases) {
    test(title, () => assert.equal(resolveStopReference(STOP, stops)?.id, expectedId));
  }

  test('a reference without a position follows its code', () => {
    const stops = [buildStop('1', '9'), buildStop('2', '1', 900)];

    assert.equal(resolveStopReference({ id: '1', code: '1' }, stops)?.id, '2');
  });

  test('an ambiguous reference is not resolved', () => {
    const stops = [buildStop('2', '1'), buildStop('3', '1', 20)];

    assert.equal(resolveStopReference({ id: '1', code: '1' }, stops), undefined);
  });
});

describe('resolveLineReference', () => {
  const reference = { id: '1', shortName: '101', longName: 'Black' };

  test('follows the names when ids shift', () => {
    const lines = [
      { id: '1', shortName: '101', longName: 'Red' },
      { id: '2', shortName: '101', longName: 'Black' },
    ];

    assert.equal(resolveLineReference(reference, lines)?.id, '2');
  });

  test('rejects another line that has the id', () => {
    assert.equal(resolveLineReference(reference, [{ id: '1', shortName: '107' }]), undefined);
  });
});
