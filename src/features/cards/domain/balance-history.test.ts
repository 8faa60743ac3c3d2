import { buildCard } from '../../../../test/support/build-card';
import { buildBalanceChart } from './balance-chart';
import { appendReading, listBalanceChanges, MAX_READING_COUNT } from './balance-history';

const getDate = (day: number) => new Date(Date.UTC(2026, 2, day));
const buildReading = (day: number, balance: number) => ({
  balance,
  balanceAt: getDate(day).toISOString(),
});
const CARD = buildCard(undefined, { readings: [buildReading(10, 5)] });

test('a card without readings starts its history at its last balance', () => {
  const readings = appendReading(buildCard(), buildReading(10, 20));

  expect(readings.map(({ balance }) => balance)).toEqual([24.5, 20]);
});

test.each([
  ['repeats the balance', buildReading(11, 5)],
  ['is older than the last one', buildReading(9, 7)],
])('appendReading ignores a reading that %s', (_description, reading) => {
  expect(appendReading(CARD, reading)).toEqual(CARD.readings);
});

test('appendReading drops the oldest reading beyond MAX_READING_COUNT', () => {
  const readings = Array.from({ length: MAX_READING_COUNT }, (_, index) =>
    buildReading(index, index),
  );
  const reading = buildReading(200, -1);

  expect(appendReading({ ...CARD, readings }, reading)).toEqual([...readings.slice(1), reading]);
});

test('listBalanceChanges lists exact differences, newest first', () => {
  const readings = [buildReading(1, 3.3), buildReading(2, 2.2), buildReading(3, 22.2)];

  expect(listBalanceChanges(readings, 'USD').map(({ difference }) => difference)).toEqual([
    20, -1.1,
  ]);
});

test('the chart starts 14 days before its end, at the balance of that time', () => {
  const readings = [buildReading(1, 99), buildReading(2, 10), buildReading(13, 5)];

  expect(buildBalanceChart(readings, getDate(20))).toMatchObject({
    start: getDate(6),
    points: [
      { x: 0, y: 1 },
      { x: 0.5, y: 1 },
      { x: 0.5, y: 0.5 },
      { x: 1, y: 0.5 },
    ],
  });
});

test('the chart is null if no change is in its period', () => {
  expect(buildBalanceChart([buildReading(1, 10), buildReading(2, 5)], getDate(20))).toBeNull();
});

test('the chart is null if all readings have the same time', () => {
  expect(buildBalanceChart([buildReading(1, 10), buildReading(1, 5)], getDate(1))).toBeNull();
});
