import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

describe('fares', () => {
  test("the label of a fare has its amount in the city's currency and its validity", async () => {
    await renderApp('/fares');

    expect(
      screen.getByLabelText('Standard fare, 2.25 US dollars, 60 minutes, with one transfer'),
    ).toBeVisible();
    expect(
      screen.getByLabelText('Public bike, 1 US dollar, One ride of up to 45 minutes'),
    ).toBeVisible();
  });

  test('a fare has its translated name, and its own validity if that is not translated', async () => {
    const services = createTestServices();
    const fare = { id: 'child', name: 'Infantil', amount: 0, validity: '24 h' };
    services.transitApi.records.fares.push({ ...fare, translations: { en: { name: 'Child' } } });

    await renderApp('/fares', services);

    expect(screen.getByLabelText('Child, Free, 24 h')).toBeVisible();
  });

  test('a fare of 0 reads "Free"', async () => {
    const services = createTestServices();
    services.transitApi.records.fares.push({ id: 'child', name: 'Child', amount: 0, validity: '' });

    await renderApp('/fares', services);

    expect(screen.getByLabelText('Child, Free')).toBeVisible();
  });

  test('cached fares are shown after an offline restart', async () => {
    const { services, unmount } = await renderApp('/fares');
    await unmount();
    services.networkMonitor.setMode('unreachable');

    await renderApp('/fares', services);

    expect(screen.getByText('$2.25')).toBeVisible();
  });
});
