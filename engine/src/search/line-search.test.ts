import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchLines, searchLines } from './line-search.ts';

const LINES = [
  ['102 R', '102 Rojo'],
  ['102N 144N', '102 144 Negro'],
  ['115', '115'],
  ['115 A', '115 Aeropuerto'],
  ['122 VERDE', '122 Verde'],
  ['133N 125', '133 125 Negro'],
  ['145 133 C9', '145 133 Cabin 9'],
  ['9A', ''],
  ['A2', 'Harbor Line'],
].map(([shortName, longName]) => ({ shortName, longName }));

function listShortNames(lines) {
  return lines.map(({ shortName }) => shortName);
}

for (const [query, expectedNames] of [
  ['133', ['133N 125', '145 133 C9']],
  ['144 negro', ['102N 144N']],
  ['102 roja', ['102 R']],
  ['102R', ['102 R']],
  ['122 green', ['122 VERDE']],
  ['122 V', ['122 VERDE']],
  ['115', ['115']],
  ['115 aeropuerto', ['115 A']],
  ['la línea ciento cuarenta y cinco', ['145 133 C9']],
  ['route one oh two red', ['102 R']],
  ['A two', ['A2']],
  ['harbor line', ['A2']],
  ['A 9', []],
  ['14', []],
  ['115 negro', []],
  ['', []],
] as const) {
  test(`matchLines resolves "${query}" to [${expectedNames}]`, () => {
    assert.deepEqual(listShortNames(matchLines(LINES, query)), expectedNames);
  });
}

for (const [query, expectedNames] of [
  ['linea 115', ['115', '115 A']],
  ['14', ['145 133 C9', '102N 144N']],
  ['115 aero', ['115 A']],
  ['linea', listShortNames(LINES)],
  [' ', listShortNames(LINES)],
] as const) {
  test(`searchLines lists [${expectedNames}] for "${query}"`, () => {
    assert.deepEqual(listShortNames(searchLines(LINES, query)), expectedNames);
  });
}
