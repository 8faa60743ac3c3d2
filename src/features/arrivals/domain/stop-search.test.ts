import { createStopIndex, searchStops } from './stop-search';

const STOPS = [
  { code: '45', name: 'Mitre y Santa Fe', lat: 0.03 },
  { code: '4503', name: 'Jujuy y Dorrego', lat: 0.02 },
  { code: '1200', name: 'Córdoba y Dorrego', lat: 0.01 },
].map((stop) => ({ ...stop, id: stop.code, lon: 0, lineIds: [] }));

test.each([
  ['an exact code before nearer codes with that prefix', '45', ['45', '4503']],
  ['name matches nearest first', 'dorr', ['1200', '4503']],
  ['streets in either order, without accents', 'DORREGO and cordoba', ['1200']],
  ['nothing for the middle of a word', 'rrego', []],
  ['nothing for punctuation alone', ' & ', []],
])('finds %s', (_description, query, expectedCodes) => {
  const index = createStopIndex(STOPS, { lat: 0, lon: 0 });

  expect(searchStops(index, query).map(({ code }) => code)).toEqual(expectedCodes);
});
