import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, setNetworkMode } from '../support/render-app';
import { createTestServices } from '../support/test-services';

test('an unknown route leads back to Home', async () => {
  const app = await renderApp('/no-such-screen');

  await pressControl('Go to Home');

  expect(app.getPathname()).toBe('/');
});

test('a first start without a connection continues when the connection returns', async () => {
  const services = createTestServices();
  services.networkMonitor.setMode('unreachable');
  await renderApp('/', services);
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  await setNetworkMode(services, 'online');

  expect(screen.getByRole('heading', { name: 'Ochava' })).toBeOnTheScreen();
});
