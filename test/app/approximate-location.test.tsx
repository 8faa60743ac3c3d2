import { screen } from '@testing-library/react-native';

import { FAKE_DESTINATION } from '../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const PLAN_PATH = `/plan?toName=Museum&toLat=${FAKE_DESTINATION.lat}&toLon=${FAKE_DESTINATION.lon}`;

function renderWithAccuracy(path: string, accuracyM: number) {
  const services = createTestServices();
  services.locationService.setLocation({ ...FAKE_CITY.center, accuracyM });
  return renderApp(path, services);
}

test.each(['/arrivals', '/bikes', '/recharge', PLAN_PATH])(
  '%s warns of an approximate location',
  async (path) => {
    await renderWithAccuracy(path, 2000);

    expect(await screen.findByText('Your location is approximate')).toBeOnTheScreen();
  },
);

test.each([
  ['/', 10, 1],
  ['/', 2000, 0],
  [`/stops/${FAKE_STOPS.market.code}`, 10, 1],
  [`/stops/${FAKE_STOPS.market.code}`, 2000, 0],
])(
  '%s with an accuracy of %i m states %i walking times',
  async (path, accuracyM, expectedCount) => {
    await renderWithAccuracy(path, accuracyM);

    expect(screen.queryAllByText(/min walk/)).toHaveLength(expectedCount);
  },
);

test('an approximate location is not the default pickup of a taxi', async () => {
  await renderWithAccuracy('/taxi', 2000);

  expect(screen.getByText('Choose a pickup')).toBeOnTheScreen();
});
