import { screen } from '@testing-library/react-native';

import { seedSettings } from '../guidance/fake-city-trip';
import { renderGuidance } from '../guidance/guided-app';
import { createDisplayMetricsProvider, createTestServices } from '../support/test-services';

const LargeTextProvider = createDisplayMetricsProvider({ width: 320, height: 693, fontScale: 2 });

function createLargeTextServices() {
  return { ...createTestServices(), DisplayMetricsProvider: LargeTextProvider };
}

test('the sheet rests below the map while there is no notice', async () => {
  await renderGuidance(createLargeTextServices());

  expect(screen.getByRole('button', { name: /^Expand/ })).toBeOnTheScreen();
});

test('a notice raises the sheet to its full height', async () => {
  const services = createLargeTextServices();
  seedSettings(services, { voiceOn: false });

  await renderGuidance(services);

  expect(screen.getByRole('button', { name: /^Collapse/ })).toBeOnTheScreen();
});
