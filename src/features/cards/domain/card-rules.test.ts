import { TEST_CARDS } from '../../../../dev/seed/test-cards';
import { buildCard, buildUnrelatedCards } from '../../../../test/support/build-card';
import { appendCard, applyBalance } from './card-rules';

const BALANCE = {
  cardToken: 'token',
  lastFourDigits: '3456',
  balance: 9,
  balanceAt: '2026-03-05T10:00:00Z',
  status: 'active',
} as const;

test('appendCard accepts a tenth card', () => {
  expect(appendCard(buildUnrelatedCards(9), buildCard())._unsafeUnwrap()).toHaveLength(10);
});

test('appendCard returns limit-reached for an eleventh card', () => {
  expect(appendCard(buildUnrelatedCards(10), buildCard())._unsafeUnwrapErr()).toBe('limit-reached');
});

test('appendCard accepts two cards with null numbers and different tokens', () => {
  const first = buildCard(TEST_CARDS.healthy, { number: null, cardToken: 'first' });

  expect(appendCard([first], { ...first, cardToken: 'second' }).isOk()).toBe(true);
});

test('appendCard assigns the lowest unused colorIndex', () => {
  const cards = buildUnrelatedCards(3).filter((card) => card.colorIndex !== 1);

  expect(appendCard(cards, buildCard())._unsafeUnwrap().at(-1)?.colorIndex).toBe(1);
});

test('applyBalance merges a number typed offline into the same card linked by ID', () => {
  const linkedById = buildCard(TEST_CARDS.healthy, {
    id: 'older',
    number: null,
    cardToken: 'token',
    ownerIdNumber: '30123456',
  });
  const typedOffline = buildCard(TEST_CARDS.healthy, { id: 'newer', alias: 'Work' });

  expect(applyBalance([linkedById, typedOffline], 'newer', BALANCE)).toMatchObject([
    {
      id: 'older',
      number: TEST_CARDS.healthy.number,
      alias: 'Work',
      ownerIdNumber: '30123456',
      lastBalance: 9,
    },
  ]);
});

test('applyBalance does not restore a card that was unlinked during its refresh', () => {
  expect(applyBalance([], 'unlinked', BALANCE)).toEqual([]);
});
