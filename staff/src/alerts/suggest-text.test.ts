import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createInstance } from 'i18next';

import { EN_SUGGESTIONS, ES_SUGGESTIONS } from '../i18n/suggestions.ts';
import { createScope } from './alert-scope.ts';
import { suggestAlertText } from './suggest-text.ts';

const i18n = createInstance();
void i18n.init({
  resources: {
    en: { translation: { suggestion: EN_SUGGESTIONS } },
    es: { translation: { suggestion: ES_SUGGESTIONS } },
  },
  interpolation: { escapeValue: false },
});

const STOP = { id: 's1', code: '4512', name: 'Market St', lineIds: ['1', '2'] };
const network = {
  findLine: (id) => ({ id, shortName: id, directions: [{ directionId: 0 }, { directionId: 1 }] }),
  findStop: (id) => (id === STOP.id ? STOP : undefined),
};

function buildDirection(lineId, directionId, streetName) {
  return {
    lineId,
    directionId,
    headsign: ['North', 'South'][directionId],
    outcome: streetName ? 'detour' : 'cut',
    detours: streetName ? [{ streetNames: [streetName], turnPoints: [] }] : [],
  };
}

function suggestBody(mode, previewFields, language = 'en') {
  const preview = { lineIds: [], directions: [], closedStops: [], ...previewFields };
  const t = i18n.getFixedT(language);
  return suggestAlertText({ t, language, network, scope: createScope(mode), preview }).body;
}

test('lines that take the same way round a street share a sentence without headsigns', () => {
  const directions = [buildDirection('1', 0, 'Pine'), buildDirection('2', 1, 'Pine')];

  assert.equal(suggestBody('street', { directions }), 'Lines 1 and 2 take Pine.');
});

test('a line whose directions take different streets is named with its headsigns', () => {
  const directions = [buildDirection('1', 0, 'Pine'), buildDirection('1', 1, 'Oak')];

  assert.equal(
    suggestBody('street', { directions }, 'es'),
    'La línea 1 (hacia North) va por Pine. La línea 1 (hacia South) va por Oak.',
  );
});

test('a cut of one direction does not say that the whole line stops running', () => {
  const directions = [buildDirection('1', 1)];

  assert.equal(suggestBody('cut', { directions }), 'Line 1 (to South) is not running.');
});

test('a stop that another line still serves is not called closed', () => {
  const closedStops = [{ ...STOP, lineIds: ['2'], replacements: [{ name: 'Pine St' }] }];

  assert.equal(
    suggestBody('stop', { closedStops }),
    'Line 2 does not stop at Market St (4512); board at Pine St.',
  );
});
