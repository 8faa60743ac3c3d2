import { FAKE_STOPS } from '../../dev/fakes/fake-city';
import { createTestServices, seedStore } from '../support/test-services';
import { runDialogue } from './voice-rider';

const SATURDAY_NOON = new Date('2026-03-07T18:00:00Z');

function createServicesWithCar() {
  const services = createTestServices();
  const { lat, lon } = FAKE_STOPS.harbor;
  const parkedAt = new Date().toISOString();
  seedStore(services, 'parking', {
    car: { lat, lon, name: '3 Dock Road', parkedAt, paidUntil: null, reminderAt: null },
  });
  return services;
}

test('"I parked here" saves the current location', async () => {
  const { runtime } = await runDialogue(['I parked here']);

  expect(runtime.stores.parkingStore.getState().car).toMatchObject({ lat: 41.5, lon: -90.5 });
});

test('"I parked here" states the address and the rate', async () => {
  const { reply } = await runDialogue(['I parked here']);

  expect(reply).toMatch(/near 100 Market Street\. Zone A, 2 US dollars per hour\. Pay until 20:00/);
});

test('parking while it is free states the reminder', async () => {
  const services = createTestServices({ now: SATURDAY_NOON });

  const { reply } = await runDialogue(['I parked here'], services);

  expect(reply).toMatch(/I will remind you on Monday at \d:50, before you must pay\.$/);
});

test('without the zones, the car is saved and the rate is unknown', async () => {
  const { saySentence, services } = await runDialogue(['help']);
  services.networkMonitor.setMode('unreachable');

  expect(await saySentence('I parked here')).toMatch(/^I saved .* I could not check whether/);
});

test.each([
  ['no', '3 Dock Road'],
  ['yes, replace it', 'Maritime Museum'],
])('"%s" to replacing the saved car leaves it at %s', async (answer, expectedName) => {
  const { runtime } = await runDialogue(
    ['I parked at the museum', answer],
    createServicesWithCar(),
  );

  expect(runtime.stores.parkingStore.getState().car?.name).toBe(expectedName);
});

test('"where is my car" states its address, distance and direction', async () => {
  const { reply } = await runDialogue(['where is my car'], createServicesWithCar());

  expect(reply).toMatch(/^Your car is near 3 Dock Road\. It is 5\d0\smeters to the south/);
});

test('"take me to my car" plans a walk to it', async () => {
  const { runtime } = await runDialogue(['take me to my car'], createServicesWithCar());

  expect(runtime.stores.planningStore.selectionStore.getState()?.trip).toMatchObject({
    destination: { name: 'My car', lat: FAKE_STOPS.harbor.lat },
    options: { modes: [] },
  });
});

test('the car does not become a recent place', async () => {
  const { runtime } = await runDialogue(['take me to my car'], createServicesWithCar());

  expect(runtime.stores.planningStore.getState().recentPlaces).toEqual([]);
});

test('"delete my car" deletes it after a confirmation', async () => {
  const { runtime } = await runDialogue(['delete my car', 'yes'], createServicesWithCar());

  expect(runtime.stores.parkingStore.getState().car).toBeNull();
});

test.each(['where is my car', 'take me to my car'])('"%s" needs a saved car', async (sentence) => {
  const { reply } = await runDialogue([sentence]);

  expect(reply).toMatch(/^No parked car is saved\./);
});

test.each([
  [41.5032, 'Parking may be paid here. Check the signs.'],
  [41.51, 'That is outside the metered zones.'],
])('the parking rate at latitude %d, north of the zone, is "%s"', async (lat, expectedReply) => {
  const services = createTestServices();
  services.locationService.setLocation({ lat, lon: -90.5 });

  const { reply } = await runDialogue(['how much is parking here'], services);

  expect(reply).toBe(expectedReply);
});
