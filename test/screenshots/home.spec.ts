import { TEST_CARDS } from '../../dev/seed/test-cards.ts';
import { expect } from '../browser/support/fixtures.ts';
import { buildCard } from '../support/build-card.ts';
import { buildFavorite } from '../support/build-favorite.ts';
import { buildTaxiState } from '../support/build-taxi-state.ts';
import { captureState } from './support/capture-state.ts';

const ARRIVAL_ROW = { name: /^(Line|Línea) \w+ / };

captureState('home', async ({ page, seedStore, selectText }) => {
  await seedStore('cards', {
    cards: [buildCard(TEST_CARDS.healthy, { alias: selectText('Work', 'Trabajo') })],
  });
  await seedStore('favorite-stops', {
    favorites: [
      buildFavorite('4512', 'Central Ave & Market St'),
      buildFavorite('4221', selectText('Gym', 'Gimnasio')),
    ],
    starredLines: [{ id: '120', shortName: '120' }],
  });
  await page.goto('/');
  await expect(page.getByRole('button', ARRIVAL_ROW)).toBeVisible();
});

captureState('home-first-start', async ({ page, selectText }) => {
  await page.goto('/?permissions=location:undetermined');
  await expect(page.getByText(selectText('Use my location', 'Usar mi ubicación'))).toBeVisible();
});

captureState('home-offline', async ({ page, seedStore, devControls, selectText }) => {
  await seedStore('cards', { cards: [buildCard(TEST_CARDS.low)] });
  await page.goto('/');
  await expect(page.getByRole('button', ARRIVAL_ROW)).toBeVisible();
  await devControls.setNetworkMode('unreachable');
  await expect(page.getByText(selectText('No connection', 'Sin conexión'))).toBeVisible();
});

captureState('home-taxi', async ({ page, apiBaseUrl, seedStore }) => {
  const taxiState = buildTaxiState({ status: 'assigned', plate: 'TX 4821', etaMin: 4 });
  await seedStore('taxi', taxiState);
  await page.route(`${apiBaseUrl}/taxi/*`, (route) => route.fulfill({ json: taxiState.request }));
  await page.goto('/');
  await expect(page.getByText('TX 4821')).toBeVisible();
  await expect(page.getByRole('button', ARRIVAL_ROW)).toBeVisible();
});

captureState('start-loading', async ({ page }) => {
  await page.goto('/?network=slow');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('start-offline', async ({ page, selectText }) => {
  await page.goto('/?network=unreachable');
  await expect(page.getByText(selectText('No connection', 'Sin conexión'))).toBeVisible();
});

captureState('crash', async ({ page, selectText }) => {
  await page.addInitScript(() => {
    const queryKey = ['live', 'service-messages'];
    const queryHash = JSON.stringify(queryKey);
    const state = { data: { alerts: 'not a list', notices: [] }, dataUpdatedAt: Date.now() };
    localStorage.setItem(`cache/dataset-${queryHash}`, '1');
    localStorage.setItem(
      `cache/dataset-${queryHash}#0`,
      JSON.stringify({ queryKey, queryHash, state, buster: '1' }),
    );
  });
  await page.goto('/');
  await expect(page.getByText(selectText('Something went wrong', 'Algo salió mal'))).toBeVisible();
});

captureState('unknown-route', async ({ page, selectText }) => {
  await page.goto('/no-such-screen');
  await expect(page.getByText(selectText('Go to Home', 'Ir al inicio'))).toBeVisible();
});
