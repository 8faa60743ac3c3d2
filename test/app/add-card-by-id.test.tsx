import { screen } from '@testing-library/react-native';

import { ApiError } from '@/core/errors/api-error';

import { TEST_CARDS, TEST_ID_NUMBERS } from '../../dev/seed/test-cards';
import { buildCard, buildUnrelatedCards } from '../support/build-card';
import { findCards, submitNumber } from '../support/card-forms';
import { pressControl } from '../support/render-app';
import { readStoredCards, renderCards } from '../support/render-cards';

test('only the selected card is linked, without its number', async () => {
  const { services } = await renderCards();
  await findCards('30.123 456');

  await pressControl('Card ending in 7 7 3 1', 'checkbox');
  await pressControl('Link 1 card');

  expect(screen.getByText('$24.50')).toBeVisible();
  expect(readStoredCards(services)).toMatchObject([
    { number: null, lastFourDigits: '3456', ownerIdNumber: '30123456' },
  ]);
});

test('the ID number is shown masked', async () => {
  await renderCards([buildCard(TEST_CARDS.healthy, { alias: 'Work', ownerIdNumber: '30123987' })]);

  await pressControl(/^Work: /);
  await pressControl('Edit Work');

  expect(screen.getByText('•••••987')).toBeVisible();
});

test('a card that is already linked is marked and cannot be selected', async () => {
  await renderCards([buildCard()]);

  await findCards(TEST_ID_NUMBERS.withTwoCards);

  expect(screen.getByLabelText('Card ending in 3 4 5 6, Already linked')).toBeVisible();
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

test('if every card is already linked, "Done" returns to My cards', async () => {
  const { getPathname } = await renderCards();
  await findCards(TEST_ID_NUMBERS.withOneCard);
  await pressControl('Link 1 card');

  await findCards(TEST_ID_NUMBERS.withOneCard);
  await pressControl('Done');

  expect(getPathname()).toBe('/cards');
});

test('typing the number of a card linked by ID is a duplicate', async () => {
  await renderCards();
  await findCards(TEST_ID_NUMBERS.withTwoCards);
  await pressControl('Link 2 cards');

  await submitNumber(TEST_CARDS.healthy.number);

  expect(screen.getByRole('alert', { name: 'Card already added' })).toBeVisible();
});

test('further checkboxes are disabled at the limit of 10 cards', async () => {
  await renderCards(buildUnrelatedCards(9));

  await findCards(TEST_ID_NUMBERS.withTwoCards);

  expect(screen.getByRole('checkbox', { checked: false })).toBeDisabled();
  expect(screen.getByText('You can link up to 10 cards')).toBeVisible();
});

test.each([
  ['123456', 'Enter 7 or 8 digits'],
  ['123456789', 'Enter 7 or 8 digits'],
  [TEST_ID_NUMBERS.withoutCards, 'No cards registered to this ID'],
])('ID number %s gives "%s"', async (idNumber, expectedMessage) => {
  await renderCards();

  await findCards(idNumber);

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
});

test('a lookup that returns HTTP 429 shows "Too many attempts"', async () => {
  const { services } = await renderCards();
  services.transitApi.errors.findCardsByIdNumber = new ApiError('refused', {
    status: 429,
    code: 'rate_limited',
    message: 'limit exceeded',
  });

  await findCards(TEST_ID_NUMBERS.withOneCard);

  expect(screen.getByRole('alert', { name: 'Too many attempts. Try again later' })).toBeVisible();
});
