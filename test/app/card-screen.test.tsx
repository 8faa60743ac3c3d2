import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_CARDS, TEST_ID_NUMBERS, UNKNOWN_CARD_NUMBER } from '../../dev/seed/test-cards';
import { buildCard } from '../support/build-card';
import { findCards, submitNumber } from '../support/card-forms';
import { advanceTime, pressControl, renderApp, setNetworkMode } from '../support/render-app';
import { readStoredCards, renderCards } from '../support/render-cards';
import { createTestServices, seedStore } from '../support/test-services';

const WORK_CARD = buildCard(TEST_CARDS.healthy, { alias: 'Work', lastBalance: 29 });
const SCHOOL_CARD = buildCard(TEST_CARDS.low, { alias: 'School' });
const EXPIRED_CARD = {
  ...WORK_CARD,
  number: null,
  cardToken: 'deleted',
  ownerIdNumber: TEST_ID_NUMBERS.withTwoCards,
};
const STUDENT_FARE = { id: 'student', name: 'Student fare', amount: 1.1, validity: 'School days' };

function renderWithCards(path, cards) {
  const services = createTestServices();
  const { records } = services.transitApi;
  records.fares = [...records.fares, STUDENT_FARE];
  seedStore(services, 'cards', { cards });
  return renderApp(path, services);
}

async function openEditForm(cards) {
  const app = await renderWithCards('/cards', cards);
  await pressControl(/^Work: /);
  await pressControl('Edit Work');
  return app;
}

describe('history', () => {
  test('a changed balance is listed as the difference between two readings', async () => {
    await renderWithCards(`/cards/${WORK_CARD.id}`, [WORK_CARD]);

    expect(
      screen.getByLabelText('Today, 9:38: down 4.50 US dollars, to 24.50 US dollars'),
    ).toBeVisible();
  });

  test("the chart's label states its period and range", async () => {
    await renderWithCards(`/cards/${WORK_CARD.id}`, [WORK_CARD]);

    expect(
      screen.getByLabelText('Since today. Balance between 24.50 US dollars and 29 US dollars'),
    ).toBeVisible();
  });

  test('a card with one reading has no changes', async () => {
    await renderWithCards(`/cards/${SCHOOL_CARD.id}`, [SCHOOL_CARD]);

    expect(screen.getByText('No changes seen yet')).toBeVisible();
  });

  test('unlinking leaves no reading in storage', async () => {
    const { services } = await openEditForm([WORK_CARD]);

    await pressControl('Unlink card');
    await pressControl('Unlink');

    expect([...services.keyValueStorage.items.values()].join()).not.toContain('balanceAt');
  });
});

describe('fare type', () => {
  test('rides are counted at the selected fare', async () => {
    await openEditForm([WORK_CARD]);

    await pressControl(/^Student fare/, 'radio');
    await pressControl('Save');

    expect(screen.getByText('About 22 rides · Student fare')).toBeVisible();
  });

  test("a plan request has the main card's fare", async () => {
    const { services, runtime } = await renderWithCards('/cards', [
      WORK_CARD,
      { ...SCHOOL_CARD, fareId: 'student', isMain: true },
    ]);
    const { center } = services.transitApi.records.city;

    await act(
      async () => void runtime.core.transitApi.planTrip({ origin: center, destination: center }),
    );

    const { parameters } = services.transitApi.calls.findLast(
      ({ method }) => method === 'planTrip',
    );
    expect(parameters[0].busFareId).toBe('student');
  });
});

describe('main card', () => {
  test('choosing a main card replaces the previous one', async () => {
    const { services } = await openEditForm([{ ...SCHOOL_CARD, isMain: true }, WORK_CARD]);

    await pressControl(/^Main card/, 'switch');
    await pressControl('Save');

    expect(readStoredCards(services).map(({ isMain }) => isMain)).toEqual([false, true]);
  });

  test('the choice can be undone before saving', async () => {
    await openEditForm([{ ...SCHOOL_CARD, isMain: true }, WORK_CARD]);

    await pressControl(/^Main card/, 'switch');
    await advanceTime(1000);
    await pressControl(/^Main card/, 'switch');

    expect(screen.getByRole('switch', { name: /^Main card/ })).not.toBeChecked();
  });

  test('the main card says how to choose another one', async () => {
    await openEditForm([WORK_CARD, SCHOOL_CARD]);

    expect(screen.getByText(/To change it, edit another card/)).toBeVisible();
  });

  test('Home shows the main card', async () => {
    await renderWithCards('/', [WORK_CARD, { ...SCHOOL_CARD, isMain: true }]);

    expect(screen.getByRole('button', { name: /^My cards\. School: / })).toBeVisible();
  });

  test('Home says that the card is blocked', async () => {
    await renderWithCards('/', [buildCard(TEST_CARDS.blocked)]);

    expect(screen.getByText('Blocked')).toBeVisible();
  });
});

test('saving an unchanged form does not announce "Card saved"', async () => {
  const { services } = await openEditForm([WORK_CARD]);

  await pressControl('Save');

  expect(services.screenReader.announcements).not.toContain('Card saved');
});

describe('an expired link', () => {
  test('"Link again" restores the balance', async () => {
    await renderWithCards(`/cards/${EXPIRED_CARD.id}`, [EXPIRED_CARD]);

    await pressControl('Link again');

    expect(screen.getByLabelText(/^Work: 24.50/)).toBeVisible();
  });

  test('is replaced by the same card found by ID', async () => {
    const { services } = await renderCards([EXPIRED_CARD]);

    await findCards(TEST_ID_NUMBERS.withTwoCards);
    await pressControl('Link 2 cards');

    expect(readStoredCards(services)).toMatchObject([
      { alias: 'Work', status: 'active' },
      { alias: '' },
    ]);
  });

  test('is replaced by the same card typed by number', async () => {
    const { services } = await renderCards([EXPIRED_CARD]);

    await submitNumber(TEST_CARDS.healthy.number);

    expect(readStoredCards(services)).toMatchObject([{ alias: 'Work', status: 'active' }]);
  });
});

describe('a double press', () => {
  test('on "Save card" does not skip the "not found" warning', async () => {
    const { runtime } = await renderCards();
    await submitNumber(UNKNOWN_CARD_NUMBER);

    await pressControl('Save card');

    expect(runtime.stores.cardStore.getState().cards).toEqual([]);
  });

  test('does not reach a button that replaced the pressed one', async () => {
    const { runtime } = await renderCards();
    await findCards(TEST_ID_NUMBERS.withTwoCards);

    await fireEvent.press(screen.getByRole('button', { name: 'Link 2 cards' }));
    await advanceTime(0);

    expect(runtime.stores.cardStore.getState().cards).toEqual([]);
  });
});

describe('during a slow save', () => {
  async function leaveDuringSave() {
    const { services, runtime } = await renderCards();
    await setNetworkMode(services, 'slow');
    await submitNumber(TEST_CARDS.healthy.number);
    await pressControl('Back');
    return runtime.stores.cardStore;
  }

  test('"Discard" adds no card', async () => {
    const cardStore = await leaveDuringSave();

    await pressControl('Discard');
    await advanceTime(20_000);

    expect(cardStore.getState().cards).toEqual([]);
  });

  test('"Discard" adds no card if the server answered while the dialog was open', async () => {
    const cardStore = await leaveDuringSave();

    await advanceTime(20_000);
    await pressControl('Discard');

    expect(cardStore.getState().cards).toEqual([]);
  });

  test('"Keep editing" lets the save finish', async () => {
    const cardStore = await leaveDuringSave();

    await pressControl('Keep editing');
    await advanceTime(20_000);

    expect(cardStore.getState().cards).toHaveLength(1);
  });
});
