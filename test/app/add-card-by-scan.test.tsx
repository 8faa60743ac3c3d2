import { screen } from '@testing-library/react-native';

import type { CardReading } from '@/core/device/card-scanner';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { CAPTURES_PER_SCAN } from '@/features/cards/domain/scan-progress';

import { TEST_CARDS, UNKNOWN_CARD_NUMBER } from '../../dev/seed/test-cards';
import { buildCard } from '../support/build-card';
import { chooseMethod } from '../support/card-forms';
import { advanceTime, pressControl } from '../support/render-app';
import { readStoredCards, renderCards } from '../support/render-cards';
import { createTestServices, seedStore } from '../support/test-services';

const CARD_NUMBER = TEST_CARDS.healthy.number;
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

test('capturing stops after 3 failed scans', async () => {
  const { services } = await renderCards();

  await scanCard(4 * CAPTURES_PER_SCAN);

  expect(services.cardScanner.captureCount).toBe(3 * CAPTURES_PER_SCAN);
});

test('manual entry is offered after 3 failed scans', async () => {
  await renderCards();

  await scanCard(4 * CAPTURES_PER_SCAN);

  expect(screen.getByText('Could not read the card')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Type the number' })).toBeVisible();
});

test('a denied camera permission is explained', async () => {
  const { services } = await renderCards();
  services.cardScanner.permission = 'denied';

  await scanCard(1);

  expect(screen.getByText('Camera access is off')).toBeVisible();
});

test('with the camera denied, the number can still be typed', async () => {
  const { services } = await renderCards();
  services.cardScanner.permission = 'denied';
  await scanCard(1);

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
