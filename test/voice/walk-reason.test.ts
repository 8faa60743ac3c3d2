import { buildBusItinerary, buildWalkLeg, FAKE_DESTINATION } from '../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { seedSettings } from '../guidance/fake-city-trip';
import { createTestServices } from '../support/test-services';
import { runDialogue } from './voice-rider';

const BY_BUS = 'take me to the museum by bus';

/** The plan starts with a walk. Its bus itinerary, if any, arrives at minute 12. */
function createServicesWithWalk({ durationMin = 10, hasBus = false } = {}) {
  const services = createTestServices();
  const bus = buildBusItinerary(FAKE_LINES[120], 3);
  const legs = [buildWalkLeg(FAKE_STOPS.market, FAKE_DESTINATION, [0, durationMin])];
  const walk = { ...bus, id: 'walk', durationMin, legs };
  services.transitApi.records.plan.itineraries = hasBus ? [walk, bus] : [walk];
  return services;
}

test.each([
  [{ hasBus: false }, 'I found no transit trip that is better than walking.'],
  [{ hasBus: true, durationMin: 10 }, 'Walking is faster than taking transit.'],
  [{ hasBus: true, durationMin: 14 }, 'I suggest walking, but there is also a transit trip.'],
])('"by bus" with the plan %j says "%s"', async (plan, expectedReason) => {
  const { reply } = await runDialogue([BY_BUS], createServicesWithWalk(plan));

  expect(reply).toContain(expectedReason);
});

test('"en colectivo" states the reason in Spanish', async () => {
  const services = createServicesWithWalk({ hasBus: true });
  seedSettings(services, { language: 'es' });

  const { reply } = await runDialogue(['llévame a Maritime Museum en colectivo'], services);

  expect(reply).toContain('Caminar es más rápido que ir en transporte público.');
});

test('"by bike" states the reason for a walk', async () => {
  const { reply } = await runDialogue(['take me to the museum by bike'], createServicesWithWalk());

  expect(reply).toContain('I found no bike trip that is better than walking.');
});

test('a request without a mode states no reason', async () => {
  const { reply } = await runDialogue(['take me to the museum'], createServicesWithWalk());

  expect(reply).not.toContain('than walking');
});

test('a service gap is the only reason', async () => {
  const services = createServicesWithWalk();
  services.transitApi.records.plan.nextDepartureAt = '2026-03-05T11:00:00Z';

  const { reply } = await runDialogue([BY_BUS], services);

  expect(reply).not.toContain('than walking');
});
