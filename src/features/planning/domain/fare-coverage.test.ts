import { buildCard } from '../../../../test/support/build-card';
import { getFareCoverage } from './fare-coverage';

const OTHER_CARD = buildCard(undefined, { id: 'other' });

test.each([
  [{ status: 'blocked' }, 'blocked'],
  [{ status: 'unknown' }, 'notFound'],
  [{ status: 'unknown', number: null }, 'linkExpired'],
  [{ status: 'unchecked', lastBalance: null }, 'unknown'],
  [{ lastBalance: 1 }, 'none'],
  [{ lastBalance: 2.25 }, 'all'],
])('the coverage of a card with %j is %s', (fields, expectedKind) => {
  expect(getFareCoverage([2.25], [buildCard(undefined, fields)]).kind).toBe(expectedKind);
});

test('another card of the same fare type covers for a blocked main card', () => {
  const cards = [buildCard(undefined, { status: 'blocked' }), OTHER_CARD];

  expect(getFareCoverage([2.25], cards)).toMatchObject({ kind: 'all', card: OTHER_CARD });
});

test('a card of another fare type does not cover a reduced fare', () => {
  const studentCard = buildCard(undefined, { fareId: 'student', isMain: true, lastBalance: 0 });

  expect(getFareCoverage([1.1], [OTHER_CARD, studentCard])).toEqual({
    kind: 'none',
    card: studentCard,
  });
});
