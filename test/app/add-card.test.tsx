import { screen } from '@testing-library/react-native';

import type { CardReading } from '@/core/device/card-scanner';
import { ApiError } from '@/core/errors/api-error';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { CAPTURES_PER_SCAN } from '@/features/cards/domain/scan-progress';

import { TEST_CARDS, TEST_ID_NUMBERS, UNKNOWN_CARD_NUMBER } from '../../dev/seed/test-cards';
import { buildCard, buildUnrelatedCards } from '../support/build-card';
import { chooseMethod, findCards, submitNumber } from '../support/card-forms';
import { advanceTime, pressControl, setNetworkMode, typeText } from '../support/render-app';
import { readStoredCards, renderCards } from '../support/render-cards';
import { createTestServices, seedStore } from '../support/test-services';

const CARD_NUMBER = TEST_CARDS.healthy.number;

describe('typing', () => {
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

  test('an unknown number is saved only after a confirmation', async () => {
    const { services } = await renderCards();

    await submitNumber(UNKNOWN_CARD_NUMBER);
    expect(readStoredCards(services)).toEqual([]);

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
});

describe('scanning', () => {
  const RECOGNIZED: CardReading = { status: 'recognized', number: CARD_NUMBER };

  async function scanCard(captureCount: number) {
    await chooseMethod(/^Scan the card/);
    for (let index = 0; index < captureCount; index++) await advanceTime(1000);
  }

  test('a scanned number prefills the field without saving the card', async () => {
    const { services } = await renderCards();
    services.cardScanner.readings = [RECOGNIZED, RECOGNIZED];

    await scanCard(2);

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('1234 5678 9012 3456');
    expect(readStoredCards(services)).toEqual([]);
  });

  test('"Save card" stores a scanned number', async () => {
    const { services } = await renderCards();
    services.cardScanner.readings = [RECOGNIZED, RECOGNIZED];
    await scanCard(2);

    await pressControl('Save card');

    expect(readStoredCards(services)).toMatchObject([{ number: CARD_NUMBER }]);
  });

  test('a number that only one capture read is not used', async () => {
    const { services } = await renderCards();
    services.cardScanner.readings = [
      { status: 'recognized', number: UNKNOWN_CARD_NUMBER },
      RECOGNIZED,
      { status: 'partial' },
      RECOGNIZED,
    ];

    await scanCard(4);

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('1234 5678 9012 3456');
  });

  test('a scanned card that is already linked shows "Card already added" before saving', async () => {
    const { services } = await renderCards([buildCard()]);
    services.cardScanner.readings = [RECOGNIZED, RECOGNIZED];

    await scanCard(2);

    expect(screen.getByRole('alert', { name: 'Card already added' })).toBeVisible();
  });

  test('after 3 failed scans, capturing stops and manual entry is offered', async () => {
    const { services } = await renderCards();

    await scanCard(4 * CAPTURES_PER_SCAN);

    expect(services.cardScanner.captureCount).toBe(3 * CAPTURES_PER_SCAN);
    expect(screen.getByText('Could not read the card')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Type the number' })).toBeVisible();
  });

  test('with the camera denied, the number can still be typed', async () => {
    const { services } = await renderCards();
    services.cardScanner.permission = 'denied';

    await scanCard(1);
    expect(screen.getByText('Camera access is off')).toBeVisible();

    await pressControl('Type the number');
    expect(screen.getByLabelText('Card number')).toBeVisible();
  });

  test('a scan can be repeated after the camera fails', async () => {
    const { services } = await renderCards();
    services.cardScanner.readings = [new Error('camera is in use'), RECOGNIZED];
    await scanCard(1);

    await pressControl('Scan again');
    await advanceTime(1000);

    expect(screen.getByText('Hold still')).toBeVisible();
  });

  test('a scan of too-dark captures speaks the lighting hint once', async () => {
    const { services } = await renderCards();
    services.cardScanner.readings = Array(CAPTURES_PER_SCAN).fill({ status: 'too-dark' });

    await scanCard(CAPTURES_PER_SCAN);

    expect(services.voice.getSpokenTexts()).toEqual([
      expect.stringContaining('inside the frame'),
      'It is too dark. Turn on the light',
    ]);
  });

  test('with the voice off, hints go to the screen reader', async () => {
    const services = createTestServices();
    seedStore(services, 'settings', { ...DEFAULT_SETTINGS, voiceOn: false });
    await renderCards([], services);

    await scanCard(1);

    expect(services.screenReader.announcements).toEqual([
      expect.stringContaining('inside the frame'),
    ]);
    expect(services.voice.getSpokenTexts()).toEqual([]);
  });
});

describe('finding by ID', () => {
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
    await renderCards([
      buildCard(TEST_CARDS.healthy, { alias: 'Work', ownerIdNumber: '30123987' }),
    ]);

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

    await submitNumber(CARD_NUMBER);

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
});
