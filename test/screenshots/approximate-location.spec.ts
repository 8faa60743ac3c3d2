import { DEMO_CITY } from '../../dev/demo-city/city-profile.ts';
import { expect } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';

const { lat, lon } = DEMO_CITY.center;
const PATHS_BY_SCREEN = {
  arrivals: '/arrivals',
  bikes: '/bikes',
  parking: '/parking',
  plan: `/plan?toName=Downtown&toLat=${lat - 0.015}&toLon=${lon}`,
  recharge: '/recharge',
  taxi: '/taxi',
};

for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
  captureState(`${screenName}-approximate`, async ({ page, devControls, selectText }) => {
    await page.goto(path);
    await devControls.setLocation({ lat, lon, accuracyM: 2000 });
    await expect(page.getByText(selectText('is approximate', 'es aproximada'))).toBeVisible();
  });
}
