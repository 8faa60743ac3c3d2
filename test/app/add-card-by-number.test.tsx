import { screen } from '@testing-library/react-native';

import { TEST_CARDS, UNKNOWN_CARD_NUMBER } from '../../dev/seed/test-cards';
import { buildCard } from '../support/build-card';
import { chooseMethod, submitNumber } from '../support/card-forms';
import { pressControl, setNetworkMode, typeText } from '../support/render-app';
import { readStoredCards, renderCards } from '../support/render-cards';

const CARD_NUMBER = TEST_CARDS.healthy.number;

test('a typed card appears with a balance and a timestamp', async () => {
  await renderCards();

  await submitNumber(CARD_NUMBER, 'Work');

  expect(screen.getByText('Work')).toBeVisible();
  expect(screen.getByText('$24.50')).toBeVisible();
  expect(screen.getByText('•••• 3456 · Updated 9:38', { hidden: true })).toBeOnTheScreen();
});

test('15 digits show an error and save nothing', async () => {
  const { services } = await renderCards();

  await submitNumber(CARD_NUMBER.slice(0, 15));

  expect(screen.getByRole('alert', { name: 'Enter exactly 16 digits' })).toBeVisible();
  expect(readStoredCards(services)).toEqual([]);
});

test('a linked number is rejected with "Card already added"', async () => {
  const { services } = await renderCards([buildCard()]);

  await submitNumber(CARD_NUMBER);

  expect(screen.getByRole('alert', { name: 'Card already added' })).toBeVisible();
  expect(readStoredCards(services)).toHaveLength(1);
});

test('17 digits are rejected instead of truncated to 16', async () => {
  await renderCards();

  await submitNumber(`${CARD_NUMBER}7`);

  expect(screen.getByRole('alert', { name: 'Enter exactly 16 digits' })).toBeVisible();
});

test('spaces and hyphens are accepted', async () => {
  const { services } = await renderCards();

  await submitNumber(' 1234-5678 9012-3456');

  expect(readStoredCards(services)).toMatchObject([{ number: CARD_NUMBER }]);
});

test('an unknown number is not saved without a confirmation', async () => {
  const { services } = await renderCards();

  await submitNumber(UNKNOWN_CARD_NUMBER);

  expect(readStoredCards(services)).toEqual([]);
});

test('"Add it anyway" saves an unknown number', async () => {
  await renderCards();
  await submitNumber(UNKNOWN_CARD_NUMBER);

  await pressControl('Add it anyway');

  expect(screen.getByText('Balance unknown')).toBeVisible();
});

test('a card typed offline gets its balance when the connection returns', async () => {
  const { services } = await renderCards();
  await setNetworkMode(services, 'unreachable');
  await submitNumber(CARD_NUMBER);

  await setNetworkMode(services, 'online');

  expect(screen.getByText('$24.50')).toBeVisible();
});

test('a failed storage write announces an error and no success', async () => {
  const { services } = await renderCards();
  services.keyValueStorage.failingKeyPattern = /^store\/cards/;

  await submitNumber(CARD_NUMBER);

  expect(services.screenReader.announcements).toContainEqual(
    expect.stringContaining('could not be saved'),
  );
  expect(services.screenReader.announcements).not.toContain('Card added');
});

test('navigating back requests confirmation before discarding typed digits', async () => {
  await renderCards();
  await chooseMethod(/^Type the number/);
  await typeText('Card number', '1234');

  await pressControl('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});
