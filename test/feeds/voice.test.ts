import { describe, test } from 'node:test';

import { matchLines } from '@ochava/engine/search/line-search.ts';
import { matchStops } from '@ochava/engine/search/stop-search.ts';

import { parseVoiceCommand } from '../../src/features/voice/domain/parse-voice-command.ts';
import { loadRealCity } from './real-data.ts';
import { spellNumbers } from './spell-numbers.ts';
import { assertSuccessRate, sampleEvenly } from './success-rate.ts';

const CITIES = [
  {
    name: 'rosario',
    language: 'es',
    listLineSentences: (line, code) => [
      `cuándo pasa el ${line}`,
      `cuándo llega la línea ${line} a la parada ${code}`,
    ],
    createStopSentence: (stop) => `cuándo pasa el colectivo por ${stop}`,
  },
  {
    name: 'washington-dc',
    language: 'en',
    listLineSentences: (line, code) => [
      `when is the ${line} bus coming`,
      `when does line ${line} reach stop ${code}`,
    ],
    createStopSentence: (stop) => `next bus at ${stop}`,
  },
];
const MAX_QUERY_COUNT = 2000;

for (const { name: cityName, language, listLineSentences, createStopSentence } of CITIES) {
  const { lines, stops } = await loadRealCity(cityName);
  const parseSentence = (sentence) => parseVoiceCommand([sentence], language, { lines, stops });

  function checkStop(stop, spokenName) {
    const label = createStopSentence(spokenName.replace(/[&+]/g, 'and'));
    const { kind, line, stop: reference } = parseSentence(label);
    const isPassed =
      kind === 'arrivals' &&
      line === null &&
      reference?.kind === 'name' &&
      matchStops(stops, reference.name).includes(stop);
    return { label, isPassed };
  }

  describe(`voice in ${cityName}`, () => {
    test('every line is found by each spoken number and name', (context) => {
      const { code } = stops.find((stop) => /^\d{4,}$/.test(stop.code));
      const cases = lines.flatMap((line) => {
        const numbers = line.shortName.match(/\b\d+/g) ?? [];
        const names = [line.shortName, line.longName, ...numbers].filter(Boolean);
        const spokenNames = names.flatMap((name) => [name, spellNumbers(name, language)]);
        // A number that is another line's whole name means this line only at a stop without that one.
        const isFound = (name) =>
          matchLines(numbers.includes(name) ? [line] : lines, name).includes(line);
        return [...new Set(spokenNames)]
          .flatMap((name) => listLineSentences(name, code))
          .map((label) => {
            const command = parseSentence(label);
            return { label, isPassed: command.kind === 'arrivals' && isFound(command.line ?? '') };
          });
      });
      assertSuccessRate(context, cases, 1);
    });

    test('stops are found by their spoken name, with numbers as digits', (context) => {
      const cases = sampleEvenly(stops, MAX_QUERY_COUNT).map((stop) => checkStop(stop, stop.name));
      assertSuccessRate(context, cases, 0.99);
    });

    test('stops with a number in their name are found with numbers as words', (context) => {
      const numberedStops = stops.filter(({ name }) => /\d/.test(name));
      const cases = sampleEvenly(numberedStops, MAX_QUERY_COUNT).map((stop) =>
        checkStop(stop, spellNumbers(stop.name, language)),
      );
      assertSuccessRate(context, cases, 0.99);
    });
  });
}
