import { TEST_CARDS } from '../../../../dev/seed/test-cards';
import { buildCard } from '../../../../test/support/build-card';
import { getBalanceDisplay } from './balance-display';

function getDisplayForBalance(lastBalance: number, fareAmount: number) {
  return getBalanceDisplay(buildCard(TEST_CARDS.healthy, { lastBalance }), {
    amount: fareAmount,
    currency: 'USD',
  });
}

test.each([
  [-0.01, 'negative'],
  [0, 'insufficient'],
  [2.24, 'insufficient'],
  [2.25, 'low'],
  [6.74, 'low'],
  [6.75, 'sufficient'],
])('a balance of %d at a fare of 2.25 is %s', (balance, expectedKind) => {
  expect(getDisplayForBalance(balance, 2.25).kind).toBe(expectedKind);
});

test('counts rides without a floating-point error', () => {
  expect(getDisplayForBalance(3.3, 1.1)).toMatchObject({ rideCount: 3 });
});

test('rideCount is null when the fare is 0', () => {
  expect(getDisplayForBalance(0, 0)).toMatchObject({ kind: 'sufficient', rideCount: null });
});
