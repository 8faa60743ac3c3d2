import assert from 'node:assert/strict';
import { test } from 'node:test';

import { alertDraftSchema } from '@ochava/contract';

import { ALERT_CITY, ALERT_GEOGRAPHY } from '../../test/alert-city.ts';
import { resolveReferences } from './draft-references.ts';
import { LineNetwork } from './line-network.ts';

const lines = [
  ['103 N', '103 Negro'],
  ['103 R', '103 Rojo'],
  ['107 R', '107 Rojo'],
].map(([shortName, longName]) => ({
  ...ALERT_CITY.lines[0],
  id: `route ${shortName}`,
  shortName,
  longName,
}));
const stops = [{ ...ALERT_CITY.stops[0], id: 'elm', name: 'Main St & Elm Ave' }];
const geography = { ...ALERT_GEOGRAPHY, network: new LineNetwork({ lines, stops }) };

function resolveDraft(fields) {
  return resolveReferences(
    alertDraftSchema.parse({ kind: 'cut', title: 'Works', ...fields }),
    geography,
  );
}

test('a line number selects each of its branches', () => {
  assert.deepEqual(resolveDraft({ lineIds: ['103'] }).lines, [lines[0], lines[1]]);
});

test('a line number with a letter selects one branch', () => {
  assert.deepEqual(resolveDraft({ lineIds: ['103N'] }).lines, [lines[0]]);
});

test('a word of several lines is ambiguous', () => {
  assert.throws(() => resolveDraft({ lineIds: ['rojo'] }), /ambiguous/);
});

test('a stop name selects that stop', () => {
  const { closedStops } = resolveDraft({
    lineIds: ['103'],
    closedStopIds: ['main street and elm'],
  });

  assert.deepEqual(closedStops, stops);
});
