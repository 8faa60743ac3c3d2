import { act, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/core/settings/settings';

import type { NetworkMode } from '../../dev/fakes/fake-network';
import { TEST_CARDS, UNKNOWN_CARD_NUMBER } from '../../dev/seed/test-cards';
import { buildCard, buildUnrelatedCards } from '../support/build-card';
import {
  advanceTime,
  pressControl,
  renderApp,
  setNetworkMode,
  typeText,
} from '../support/render-app';
import { readStoredCards, renderCards } from '../support/render-cards';
import { createTestServices, seedStore, type TestServices } from '../support/test-services';

const WORK_CARD = buildCard(TEST_CARDS.healthy, { alias: 'Work', lastBalance: 30 });
const SCHOOL_CARD = buildCard(TEST_CARDS.low, { alias: 'School' });
const UNKNOWN_CARD = buildCard({ ...TEST_CARDS.healthy, number: UNKNOWN_CARD_NUMBER });

describe('balances', () => {
  test('a card is one accessibility element labelled with its balance, rides and update time', async () => {
    await renderCards([WORK_CARD]);

    expect(
      screen.getByLabelText('Work: 24.50 US dollars. About 10 rides. Updated 9:38.'),
    ).toBeVisible();
  });

  test.each([
    [
      'negative',
      buildCard(TEST_CARDS.negative),
      '-$1.50',
      /minus 1\.50 US dollars\. Negative balance/,
    ],
    ['zero', buildCard(TEST_CARDS.zero), '$0', /: 0 US dollars\. Not enough for a ride/],
    ['unknown', UNKNOWN_CARD, 'Balance unknown', /: balance unknown\. Card not found/],
  ])(
    'a card shows and speaks its balance when it is %s',
    async (_kind, card, expectedText, expectedLabel) => {
      await renderCards([card]);

      expect(screen.getByText(expectedText)).toBeVisible();
      expect(screen.getByLabelText(expectedLabel)).toBeVisible();
    },
  );

  test('a low balance shows the number of rides left', async () => {
    await renderCards([SCHOOL_CARD]);

    expect(screen.getByText('Low balance: 1 ride left')).toBeVisible();
  });

  test('a card that the server reports as blocked shows "This card is blocked"', async () => {
    await renderCards([buildCard(TEST_CARDS.blocked, { status: 'active' })]);

    expect(screen.getByText('This card is blocked')).toBeVisible();
  });

  test('a card shows Spanish text when the language is es', async () => {
    const services = createTestServices();
    seedStore(services, 'settings', { ...DEFAULT_SETTINGS, language: 'es' });

    await renderCards([WORK_CARD], services);

    expect(screen.getByText('Unos 10 viajes')).toBeVisible();
  });
});

describe('refreshing', () => {
  /** Opens My cards online, then restarts the app an hour later in `mode`. */
  async function restartWithNetworkMode(mode: NetworkMode) {
    const { services, unmount } = await renderCards([WORK_CARD]);
    await unmount();
    jest.setSystemTime(Date.now() + 3_600_000);
    services.networkMonitor.setMode(mode);
    return renderApp('/cards', services);
  }

  function uploadBalance(services: TestServices, balance: number) {
    services.transitApi.records.cards = [
      { ...TEST_CARDS.healthy, balance, balanceAt: new Date().toISOString() },
    ];
  }

  test('offline, a cached balance shows "as of" with its time', async () => {
    await restartWithNetworkMode('unreachable');

    expect(screen.getByText('No connection')).toBeVisible();
    expect(screen.getByText('•••• 3456 · as of 9:38', { hidden: true })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Work: 24.50 US dollars as of 9:38/)).toBeVisible();
  });

  test('a server error keeps the cached balance and offers a retry', async () => {
    await restartWithNetworkMode('refusing');

    expect(
      screen.getByRole('button', { name: 'The server is not available. Retry' }),
    ).toBeVisible();
    expect(screen.getByText('$24.50')).toBeVisible();
  });

  test('balances refresh without an announcement when the connection returns', async () => {
    const { services } = await restartWithNetworkMode('unreachable');
    uploadBalance(services, 50);

    await setNetworkMode(services, 'online');

    expect(screen.getByText('$50')).toBeVisible();
    expect(services.screenReader.announcements).toEqual([]);
  });

  test('pulling down refreshes the balances', async () => {
    const { services } = await renderCards([WORK_CARD]);
    uploadBalance(services, 50);
    const [scrollView] = screen.container.queryAll((element) =>
      Boolean(element.props.refreshControl),
    );

    await act(() => scrollView?.props.refreshControl.props.onRefresh());
    await advanceTime(0);

    expect(screen.getByText('$50')).toBeVisible();
  });

  test('the refresh button announces success to the screen reader', async () => {
    const { services } = await renderCards([WORK_CARD]);

    await pressControl('Refresh balances');

    expect(services.screenReader.announcements).toEqual(['Balances are up to date']);
  });

  test('the refresh button does not report an unknown card as up to date', async () => {
    const { services } = await renderCards([UNKNOWN_CARD]);

    await pressControl('Refresh balances');

    expect(services.screenReader.announcements).toEqual([
      '1 card was not found, so its balance is unknown',
    ]);
  });

  test('the refresh button reports no success after a failed write', async () => {
    const { services } = await renderCards([WORK_CARD]);
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

    await pressControl('Refresh balances');

    expect(services.screenReader.announcements).not.toContain('Balances are up to date');
  });

  test('an unknown card is not queried again on every reconnection', async () => {
    const { services } = await renderCards([UNKNOWN_CARD]);

    await setNetworkMode(services, 'unreachable');
    await advanceTime(60_000);
    await setNetworkMode(services, 'online');

    expect(
      services.transitApi.calls.filter(({ method }) => method === 'getCardBalance'),
    ).toHaveLength(1);
  });

  test('a card refreshes by its token once it has one', async () => {
    const { services } = await renderCards([WORK_CARD]);
    const { cardToken } = readStoredCards(services)[0];

    await pressControl('Refresh balances');

    const lastCall = services.transitApi.calls.findLast(
      ({ method }) => method === 'getCardBalance',
    );
    expect(lastCall.parameters).toEqual([{ cardToken }]);
  });

  test('a card with a stale token refreshes by its number and stores the new token', async () => {
    const { services } = await renderCards([{ ...WORK_CARD, cardToken: 'stale' }]);

    const [card] = readStoredCards(services);
    expect(card.lastBalance).toBe(TEST_CARDS.healthy.balance);
    expect(card.cardToken).not.toBe('stale');
  });

  test('no query key contains a card number', async () => {
    const { runtime } = await renderCards([WORK_CARD]);

    const queryHashes = runtime.core.queryClient
      .getQueryCache()
      .getAll()
      .map((query) => query.queryHash);

    expect(queryHashes.join()).not.toContain(TEST_CARDS.healthy.number);
  });
});

describe('editing', () => {
  test('a new alias shows on the card', async () => {
    await renderCards([WORK_CARD]);

    await pressControl(/^Work: /);
    await pressControl('Edit Work');
    await typeText('Alias', ' Office ');
    await pressControl('Save');

    expect(screen.getByLabelText(/^Office: 24.50/)).toBeVisible();
  });

  test('an alias of 31 characters is rejected', async () => {
    const { services } = await renderCards([WORK_CARD]);

    await pressControl(/^Work: /);
    await pressControl('Edit Work');
    await typeText('Alias', 'x'.repeat(31));
    await pressControl('Save');

    expect(screen.getByRole('alert', { name: 'Use at most 30 characters' })).toBeVisible();
    expect(readStoredCards(services)).toMatchObject([{ alias: 'Work' }]);
  });

  test('an unlinked card disappears from the list', async () => {
    const { services } = await renderCards([WORK_CARD, SCHOOL_CARD]);

    await pressControl(/^Work: /);
    await pressControl('Edit Work');
    await pressControl('Unlink card');
    await pressControl('Unlink');

    expect(screen.queryByText('Work')).toBeNull();
    expect(screen.getByText('School')).toBeVisible();
    expect(readStoredCards(services)).toMatchObject([{ alias: 'School' }]);
  });

  test('cancelling the confirmation keeps the card', async () => {
    const { services } = await renderCards([WORK_CARD]);

    await pressControl(/^Work: /);
    await pressControl('Edit Work');
    await pressControl('Unlink card');
    await pressControl('Cancel');

    expect(readStoredCards(services)).toHaveLength(1);
  });
});

test('with 10 cards, "Add card" states the limit', async () => {
  await renderCards(buildUnrelatedCards(10));

  await pressControl('Add card');

  expect(screen.getByText(/^You can link up to 10 cards/, { hidden: true })).toBeOnTheScreen();
  expect(screen.queryByText('Type the number')).toBeNull();
});

test('the recharge link opens the nearest point that is open', async () => {
  const services = createTestServices();
  const { records } = services.transitApi;
  records.rechargePoints.push({
    id: 'closed',
    name: 'Closed Shop',
    ...records.city.center,
    hours: 'off',
    weeklyIntervals: [],
    openNow: true,
  });
  await renderCards([WORK_CARD], services);

  await pressControl('Recharge nearby, Market Street Kiosk, 120 meters, Open');

  expect(screen.getByRole('heading', { name: 'Market Street Kiosk' })).toBeVisible();
});
