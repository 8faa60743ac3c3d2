import { screen } from '@testing-library/react-native';

import { ApiError } from '@/core/errors/api-error';

import { FAKE_CITY } from '../../dev/fakes/fake-city';
import { buildFavorite } from '../support/build-favorite';
import { getLastPlanRequest, listPlanRequests, MUSEUM, PLAN_PATH } from '../support/plan-screen';
import { advanceTime, pressControl, renderApp, typeText } from '../support/render-app';
import { createTestServices, seedStore } from '../support/test-services';

const WORK = { id: 'work', kind: 'work', label: '', name: '12 Dock Road', ...MUSEUM };
const GYM = { ...WORK, id: 'gym', kind: 'other', label: 'Gym', name: '4 Elm Street', lat: 41.48 };
const SCHOOL = { ...GYM, id: 'school', label: 'School', lat: 41.485 };

function createServicesWithPlaces(...places: object[]) {
  const services = createTestServices();
  seedStore(services, 'saved-places', { places });
  return services;
}

describe('editing', () => {
  test('a destination saved as Home is listed after a restart', async () => {
    const { services, unmount } = await renderApp(PLAN_PATH);
    await pressControl('Save Maritime Museum');
    await pressControl('Save');
    await unmount();

    await renderApp('/places', services);

    expect(screen.getByRole('button', { name: 'Home, Maritime Museum' })).toBeOnTheScreen();
  });

  test('Work is set from Home, which then shows it', async () => {
    await renderApp('/');
    await pressControl('Work, Set address');
    await pressControl(/^Maritime Museum/);

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Work, Leave in/ })).toBeOnTheScreen();
  });

  test('a place is renamed', async () => {
    await renderApp('/places', createServicesWithPlaces(GYM));
    await pressControl('Edit Gym');
    await typeText('Name', ' Pool ');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Pool, 4 Elm Street' })).toBeOnTheScreen();
  });

  test('a blank label is refused', async () => {
    await renderApp('/places/edit?id=gym', createServicesWithPlaces(GYM));
    await typeText('Name', ' ');

    await pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('a label that reads "work" replaces Work after a confirmation', async () => {
    await renderApp('/places', createServicesWithPlaces(WORK, GYM));
    await pressControl('Edit Gym');
    await typeText('Name', 'work');
    await pressControl('Save');

    await pressControl('Replace');

    expect(screen.getByRole('button', { name: /^Work/ })).toHaveTextContent('Work4 Elm Street');
  });

  test('a place is deleted after a confirmation', async () => {
    await renderApp('/places', createServicesWithPlaces(GYM));
    await pressControl('Edit Gym');
    await pressControl('Delete place');

    await pressControl('Delete');

    expect(screen.queryByRole('button', { name: /^Gym/ })).not.toBeOnTheScreen();
  });
});

describe('a place search', () => {
  test('finds a saved place by its label, and names the destination by it', async () => {
    await renderApp('/plan', createServicesWithPlaces(WORK, GYM));
    await pressControl('Destination: Where to?');
    await typeText('Place, address or stop', 'gy');

    await pressControl('Gym, 4 Elm Street');

    expect(screen.getByRole('button', { name: 'Destination: Gym' })).toBeOnTheScreen();
  });

  test('lists a favorite stop', async () => {
    const services = createTestServices();
    seedStore(services, 'favorite-stops', { favorites: [buildFavorite('4512', 'School run')] });

    await renderApp('/plan', services);

    expect(
      screen.getByRole('button', { name: /^School run, Central Ave & Market St, Stop 4512/ }),
    ).toBeOnTheScreen();
  });

  test("gives Taxi a saved place's address, not its label", async () => {
    await renderApp('/taxi', createServicesWithPlaces(WORK));
    await pressControl(/^Pickup/);

    await pressControl('Work, 12 Dock Road');

    expect(screen.getByRole('button', { name: /^Pickup.*12 Dock Road/ })).toBeOnTheScreen();
  });

  test('in Arrivals finds a saved place', async () => {
    await renderApp('/arrivals', createServicesWithPlaces(GYM));

    await typeText(/^Stop/, 'gym');

    expect(screen.getByRole('button', { name: 'Gym, 4 Elm Street' })).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('opens the plan of a saved place with one press', async () => {
    await renderApp('/', createServicesWithPlaces(WORK));

    await pressControl('Work, Leave in 2 minutes');

    expect(screen.getByRole('button', { name: 'Destination: Work' })).toBeOnTheScreen();
  });

  test('plans with the stored options', async () => {
    const services = createServicesWithPlaces(WORK);
    seedStore(services, 'trip-options', { stepFree: true });

    await renderApp('/', services);

    expect(getLastPlanRequest(services)).toMatchObject({ stepFree: true });
  });

  test('counts down to the next itinerary once the first has left', async () => {
    await renderApp('/', createServicesWithPlaces(WORK));

    await advanceTime(180_000);

    expect(screen.getByRole('button', { name: /^Work, Leave in [5-9] min/ })).toBeOnTheScreen();
  });

  test.each([
    ['answers', undefined],
    ['fails', new ApiError('timeout', { message: 'The request timed out.' })],
  ])('plans once per visible place per 2 minutes while the server %s', async (_name, error) => {
    const services = createServicesWithPlaces(WORK, GYM, SCHOOL);
    services.transitApi.errors.planTrip = error;
    await renderApp('/', services);

    await advanceTime(230_000);

    expect(listPlanRequests(services)).toHaveLength(4);
  });

  test('plans no trip to the place where the rider is', async () => {
    const services = createServicesWithPlaces({ ...WORK, ...FAKE_CITY.center });

    await renderApp('/', services);

    expect(screen.getByRole('button', { name: 'Work, You are here' })).toBeOnTheScreen();
    expect(listPlanRequests(services)).toEqual([]);
  });
});
