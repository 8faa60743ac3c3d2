import { TEST_CARDS, TEST_ID_NUMBERS, UNKNOWN_CARD_NUMBER } from '../../dev/seed/test-cards.ts';
import { expect } from '../browser/support/fixtures.ts';
import { buildCard, buildUnrelatedCards } from '../support/build-card.ts';
import { captureState } from './support/capture-state.ts';

const WORK_CARD = buildCard(TEST_CARDS.healthy, {
  alias: 'Work',
  ownerIdNumber: TEST_ID_NUMBERS.withTwoCards,
  lastBalance: null,
});
const SCHOOL_CARD = buildCard(TEST_CARDS.low, { alias: 'School', colorIndex: 1 });
const CARDS = [WORK_CARD, SCHOOL_CARD];
const WORK_BALANCE = /^Work: 24[.,]50/;

captureState('cards-empty', async ({ page, selectText }) => {
  await page.goto('/cards');
  await expect(
    page.getByText(selectText('Add your first card', 'Agrega tu primera')),
  ).toBeVisible();
});

captureState('cards-list', async ({ page, seedStore, selectText }) => {
  await seedStore('cards', { cards: CARDS });
  await page.goto('/cards');
  await expect(page.getByLabel(WORK_BALANCE)).toBeVisible();
  await expect(page.getByText(selectText('Recharge nearby', 'Recarga cerca'))).toBeVisible();
});

captureState('cards-offline', async ({ page, seedStore, devControls, selectText }) => {
  await seedStore('cards', { cards: [WORK_CARD, buildCard(TEST_CARDS.zero, { colorIndex: 3 })] });
  await page.goto('/cards');
  await expect(page.getByLabel(WORK_BALANCE)).toBeVisible();
  await devControls.setNetworkMode('unreachable');
  await expect(
    page.getByRole('button', { name: selectText('No connection', 'Sin conexión') }),
  ).toBeVisible();
});

captureState('cards-negative-blocked-unknown', async ({ page, seedStore, selectText }) => {
  const unknownCard = buildCard({ ...TEST_CARDS.healthy, number: UNKNOWN_CARD_NUMBER });
  await seedStore('cards', {
    cards: [
      buildCard(TEST_CARDS.negative, { alias: 'Grandmother’s card for Sundays', colorIndex: 2 }),
      buildCard(TEST_CARDS.blocked),
      unknownCard,
    ],
  });
  await page.goto('/cards');
  await expect(page.getByText(selectText('Balance unknown', 'Saldo desconocido'))).toBeVisible();
});

captureState('cards-loading', async ({ page, seedStore, apiBaseUrl, selectText }) => {
  await seedStore('cards', { cards: [{ ...WORK_CARD, status: 'unchecked' }] });
  await page.route(`${apiBaseUrl}/cards/balance`, () => undefined);
  await page.goto('/cards');
  await expect(page.getByText(selectText('Checking', 'Consultando'))).toBeVisible();
});

captureState('cards-server-error', async ({ page, seedStore, apiBaseUrl, selectText }) => {
  await seedStore('cards', { cards: buildUnrelatedCards(2) });
  await page.route(`${apiBaseUrl}/cards/balance`, (route) => route.fulfill({ status: 503 }));
  await page.goto('/cards');
  await expect(page.getByRole('button', { name: selectText('Retry', 'Reintentar') })).toBeVisible();
});

captureState('cards-limit', async ({ page, seedStore, apiBaseUrl, selectText }) => {
  await seedStore('cards', { cards: buildUnrelatedCards(10) });
  await page.route(`${apiBaseUrl}/cards/balance`, () => undefined);
  await page.goto('/cards');
  await page.getByRole('button', { name: selectText('Add card', 'Agregar tarjeta') }).click();
  await expect(
    page.getByText(selectText('up to 10 cards', 'hasta 10 tarjetas')).first(),
  ).toBeVisible();
});

captureState('cards-history', async ({ page, seedStore, selectText }) => {
  const readings = [20.25, 15.75, 11.25, 6.75, 26.75].map((balance, index) => ({
    balance,
    balanceAt: new Date(Date.now() - (11 - 2.2 * index) * 86_400_000).toISOString(),
  }));
  await seedStore('cards', { cards: [{ ...WORK_CARD, readings }] });
  await page.goto(`/cards/${WORK_CARD.id}`);
  await expect(page.getByLabel(WORK_BALANCE)).toBeVisible();
  await expect(page.getByText(selectText('Seen on this phone', 'Visto en este'))).toBeVisible();
});

captureState('cards-history-empty', async ({ page, seedStore, selectText }) => {
  await seedStore('cards', { cards: [{ ...WORK_CARD, alias: 'W'.repeat(30), fareId: 'student' }] });
  await page.goto(`/cards/${WORK_CARD.id}`);
  await expect(page.getByText(selectText('About 22 rides', 'Unos 22 viajes'))).toBeVisible();
});

captureState('cards-link-expired', async ({ page, seedStore, selectText }) => {
  await seedStore('cards', { cards: [{ ...WORK_CARD, number: null, status: 'unknown' }] });
  await page.goto(`/cards/${WORK_CARD.id}`);
  await expect(
    page.getByRole('button', { name: selectText('Link again', 'Vincular de nuevo') }),
  ).toBeVisible();
});

captureState('cards-home-blocked', async ({ page, seedStore, selectText }) => {
  await seedStore('cards', { cards: [WORK_CARD, buildCard(TEST_CARDS.blocked, { isMain: true })] });
  await page.goto('/');
  await page.getByText(selectText('Blocked', 'Bloqueada')).scrollIntoViewIfNeeded();
});

captureState('cards-edit', async ({ page, seedStore }) => {
  await seedStore('cards', { cards: CARDS });
  await page.goto(`/cards/${WORK_CARD.id}/edit`);
  await expect(page.getByRole('textbox')).toHaveValue('Work');
});

for (const { stateName, card, text } of [
  { stateName: 'cards-edit-main', card: WORK_CARD, text: /edit another card|abre otra tarjeta/ },
  {
    stateName: 'cards-edit-not-main',
    card: SCHOOL_CARD,
    text: /Shown on Home|Se muestra en el inicio/,
  },
]) {
  captureState(stateName, async ({ page, seedStore }) => {
    await seedStore('cards', { cards: CARDS });
    await page.goto(`/cards/${card.id}/edit`);
    await page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  });
}

captureState('cards-unlink', async ({ page, seedStore, selectText }) => {
  await seedStore('cards', { cards: CARDS });
  await page.goto(`/cards/${WORK_CARD.id}/edit`);
  await page.getByRole('button', { name: selectText('Unlink', 'Desvincular') }).click();
  await expect(page.getByText('Work?')).toBeVisible();
});

captureState('cards-edit-missing', async ({ page, selectText }) => {
  await page.goto('/cards/unlinked');
  await expect(page.getByText(selectText('is not linked', 'no está vinculada'))).toBeVisible();
});
