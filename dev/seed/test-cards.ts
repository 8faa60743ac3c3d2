export interface TestCard {
  readonly description: string;
  readonly number: string;
  /** The owner's ID number, or null for an unregistered card. */
  readonly idNumber: string | null;
  /**
   * The balance in the demo city's currency. The seed scales it to the bus fare of any other city.
   */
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

/** This number is well-formed, but the seed never uploads it. */
export const UNKNOWN_CARD_NUMBER = '9999888877776666';
