import { createI18n } from '@/core/i18n/create-i18n';
import { createFormatters } from '@/core/i18n/formatters';

import { TEST_CARDS } from '../../../../dev/seed/test-cards';
import { buildCard } from '../../../../test/support/build-card';
import { formatSpokenBalance } from './balance-messages';

const CITY = {
  timeZone: 'America/Chicago',
  currency: 'USD',
  countryCode: 'US',
  fareRules: { busFareId: 'standard' },
};
const FARES = [
  { id: 'standard', name: 'Standard fare', amount: 2.25 },
  { id: 'student', name: 'Student fare', amount: 1.1 },
];

test.each([
  [{ lastBalance: 24.5 }, 'Work: 24.50 US dollars. About 10 rides.'],
  [{ fareId: 'student' }, 'About 22 rides, Student fare.'],
  [{ fareId: 'withdrawn' }, 'About 10 rides'],
  [{ status: 'unknown', number: null }, 'Its link has expired'],
  [{ lastBalance: 3 }, 'Work: 3 US dollars. Low balance: 1 ride left.'],
  [{ lastBalance: 0 }, 'Work: 0 US dollars. Not enough for a ride'],
  [{ lastBalance: -1.5 }, 'Work: minus 1.50 US dollars. Negative balance'],
  [{ status: 'blocked' }, 'This card is blocked'],
  [{ status: 'unknown' }, 'Work: balance unknown. Card not found'],
])('formatSpokenBalance of a card with %j contains "%s"', (fields, expectedText) => {
  const text = formatSpokenBalance(buildCard(TEST_CARDS.healthy, { alias: 'Work', ...fields }), {
    formatters: createFormatters(createI18n('en'), CITY),
    city: CITY,
    fares: FARES,
    now: new Date(),
    isOutdated: false,
  });

  expect(text).toContain(expectedText);
});
