import { seedSettings } from '../guidance/fake-city-trip';
import { createTestServices } from '../support/test-services';
import { runDialogue } from './voice-rider';

function createServicesWithAccuracy(accuracyM: number) {
  const services = createTestServices();
  services.locationService.setLocation({ lat: 41.5, lon: -90.5, accuracyM });
  return services;
}

test.each([
  ['en', 'I parked here', 'Your location is not precise enough. Where did you park?'],
  ['en', 'parking rate here', 'Your location is not precise enough. Which place?'],
  ['en', 'order a taxi', 'Your location is not precise enough. Where should the taxi pick you up?'],
  ['en', 'save this place as gym', 'Your location is not precise enough. Which place?'],
  ['es', 'estacioné acá', 'Tu ubicación no es lo bastante precisa. ¿Dónde estacionaste?'],
] as const)('%s "%s" asks for a place', async (language, transcript, expectedReply) => {
  const services = createServicesWithAccuracy(101);
  seedSettings(services, { language });

  const { reply } = await runDialogue([transcript], services);

  expect(reply).toBe(expectedReply);
});

test.each([
  [100, true],
  [101, false],
])('with an accuracy of %i m, "I parked here" saves a car: %s', async (accuracyM, isSaved) => {
  const { runtime } = await runDialogue(['I parked here'], createServicesWithAccuracy(accuracyM));

  expect(runtime.stores.parkingStore.getState().car !== null).toBe(isSaved);
});

test('the car is saved at the place that the rider then names', async () => {
  const { runtime } = await runDialogue(
    ['I parked here', 'the museum'],
    createServicesWithAccuracy(500),
  );

  expect(runtime.stores.parkingStore.getState().car?.name).toBe('Maritime Museum');
});

test('"where is my car" states no distance or direction', async () => {
  const { reply } = await runDialogue(
    ['I parked at the museum', 'where is my car'],
    createServicesWithAccuracy(500),
  );

  expect(reply).toMatch(/Maritime Museum\. Your location is not precise enough\. You saved/);
});

test.each(['where am I', 'nearest bike station', 'how do I get to the museum'])(
  'the reply to "%s" starts with a warning',
  async (transcript) => {
    const { reply } = await runDialogue([transcript], createServicesWithAccuracy(500));

    expect(reply).toMatch(/^Your location is approximate\. \S/);
  },
);

test('a reply that uses no location has no warning', async () => {
  const { reply } = await runDialogue(['how much is the fare'], createServicesWithAccuracy(500));

  expect(reply).not.toMatch(/approximate/);
});
