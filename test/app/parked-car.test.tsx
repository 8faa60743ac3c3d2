import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/render-app';
import { createTestServices, type TestServices } from '../support/test-services';

const SATURDAY_NOON = new Date('2026-03-07T12:00:00-06:00');

async function parkCar(services = createTestServices()) {
  const app = await renderApp('/parking', services);
  await pressControl('I parked here');
  return app;
}

function listReminders({ notificationService }: TestServices) {
  return [...notificationService.scheduledNotifications.values()];
}

test('parking in free hours sets a reminder 10 minutes before paid hours start', async () => {
  const { services } = await parkCar(createTestServices({ now: SATURDAY_NOON }));
  expect(listReminders(services)).toMatchObject([
    { body: 'Paid parking starts at 9:00.', deliveryTime: new Date('2026-03-09T08:50:00-06:00') },
  ]);
});

test('a payment sets a reminder before it ends', async () => {
  const { services } = await parkCar();
  await pressControl('I paid for 1 hour');
  expect(listReminders(services)).toMatchObject([{ body: 'The time you paid for ends at 10:41.' }]);
});

test('without the notification permission, no reminder is shown as set', async () => {
  const services = createTestServices({ now: SATURDAY_NOON });
  services.notificationService.setPermission('denied');
  await parkCar(services);
  expect(screen.getByText('No reminder is set')).toBeOnTheScreen();
});

test('leaving cancels the reminder', async () => {
  const { services } = await parkCar(createTestServices({ now: SATURDAY_NOON }));
  await pressControl('I have left');
  expect(listReminders(services)).toEqual([]);
});

test('after a restart elsewhere, the walk back leads to the car', async () => {
  const { services, unmount } = await parkCar();
  await unmount();
  services.locationService.setLocation({ lat: 41.49, lon: -90.497 });
  const { getSearchParams } = await renderApp('/parking', services);
  await pressControl('Walk to my car');
  expect(getSearchParams()).toMatchObject({ toLat: '41.5', toLon: '-90.5', mode: 'walk' });
});
