import { screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { DisplayMetricsContext } from '@/core/device/display-metrics';

import { seedSettings } from '../guidance/fake-city-trip';
import { renderGuidance } from '../guidance/guided-app';
import { createTestServices } from '../support/test-services';

const LARGE_TEXT_METRICS = {
  width: 320,
  height: 693,
  fontScale: 2,
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function LargeTextProvider({ children }: PropsWithChildren) {
  return <DisplayMetricsContext value={LARGE_TEXT_METRICS}>{children}</DisplayMetricsContext>;
}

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
