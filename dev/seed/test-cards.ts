export interface TestCard {
  readonly description: string;
  readonly number: string;
  /** Null for a card that is registered to nobody. */
  readonly idNumber: string | null;
  /** In the demo city's currency; the seed scales it to the bus fare of any other city. */
  readonly balance: number;
  readonly status: 'active' | 'blocked';
}

/** The bus fare that the balances of {@link TEST_CARDS} assume. */
export const DEMO_BUS_FARE = 2.25;

export const TEST_ID_NUMBERS = {
  withTwoCards: '30123456',
  withOneCard: '7654321',
  withoutCards: '99999999',
} as const;

export const TEST_CARDS = {
  healthy: {
    description: 'Healthy balance',
    number: '1234567890123456',
    idNumber: TEST_ID_NUMBERS.withTwoCards,
    balance: 24.5,
    status: 'active',
  },
  low: {
    description: 'Low balance',
    number: '6061268400127731',
    idNumber: TEST_ID_NUMBERS.withTwoCards,
    balance: 3.1,
    status: 'active',
  },
  zero: {
    description: 'Zero balance',
    number: '6061268400350000',
    idNumber: TEST_ID_NUMBERS.withOneCard,
    balance: 0,
    status: 'active',
  },
  negative: {
    description: 'Negative balance',
    number: '6061268400481150',
    idNumber: null,
    balance: -1.5,
    status: 'active',
  },
  blocked: {
    description: 'Blocked',
    number: '6061268400599042',
    idNumber: null,
    balance: 12,
    status: 'blocked',
  },
} as const satisfies Record<string, TestCard>;

/** Well-formed, but never uploaded by the fare system. */
export const UNKNOWN_CARD_NUMBER = '9999888877776666';
