import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { readStoredAlarms } from '../guidance/fake-city-trip';
import { createTestServices } from '../support/test-services';
import { createVoiceRider } from './voice-rider';

const { northHills, market, harbor, southTerminal } = FAKE_STOPS;
const NORTHBOUND = { directionId: 1, headsign: 'North Hills' } as const;

/** Line 120 also departs toward North Hills, from `stop`. */
function createTwoWayServices(stop = market) {
  const services = createTestServices();
  const { arrivals } = services.transitApi.records;
  const arrival = arrivals.find(({ lineId, stopId }) => lineId === '120' && stopId === market.id);
  if (!arrival) throw new Error(`The fake records have no arrival of line 120 at ${market.id}`);
  arrivals.push({ ...arrival, ...NORTHBOUND, stopId: stop.id, tripId: 'northbound' });
  return services;
}

test.each([
  ['a headsign', 'next 120 toward North Hills', 'North Hills', 'South Terminal'],
  ['a later stop', 'next 120 toward Harbor Avenue', 'South Terminal', 'North Hills'],
  ['a place', 'next 120 to the museum', 'South Terminal', 'North Hills'],
])('%s selects one direction', async (_kind, transcript, expectedHeadsign, otherHeadsign) => {
  const { saySentence } = await createVoiceRider(createTwoWayServices());

  const reply = await saySentence(transcript);

  expect(reply).toContain(`Line 120 to ${expectedHeadsign}`);
  expect(reply).not.toContain(otherHeadsign);
});

test('the reply names the place that it took for the direction', async () => {
  const { saySentence } = await createVoiceRider();

  expect(await saySentence('next 120 to the museum')).toMatch(/^Toward Maritime Museum\./);
});

test('a direction selects the stop across the street', async () => {
  const oppositeStop = { ...market, id: '4513', code: '4513', lon: -90.5003, lineIds: ['120'] };
  const services = createTwoWayServices(oppositeStop);
  const { records } = services.transitApi;
  const stopIds = [southTerminal, harbor, oppositeStop, northHills].map(({ id }) => id);
  const directions = FAKE_LINES[120].directions.map((direction) =>
    direction.directionId === NORTHBOUND.directionId ? { ...direction, stopIds } : direction,
  );
  records.stops.push(oppositeStop);
  records.lines = [{ ...FAKE_LINES[120], directions }, FAKE_LINES[107]];
  const { saySentence, openedHrefs } = await createVoiceRider(services);

  await saySentence('next 120 toward North Hills');

  expect(openedHrefs).toMatchObject([{ params: { code: '4513' } }]);
});

test('an unknown direction is asked for', async () => {
  const { saySentence } = await createVoiceRider(createTwoWayServices());

  expect(await saySentence('next outbound 120')).toMatch(
    /^I cannot tell which direction you mean by “outbound”\. Option 1: Line 120 to South Terminal.* Option 2: Line 120 to North Hills/,
  );
});

test('a direction without arrivals is not reported as a line without arrivals', async () => {
  const { saySentence } = await createVoiceRider();

  expect(await saySentence('next 120 toward North Hills')).toContain(
    'There are no arrivals in that direction',
  );
});

test('an alarm follows the vehicle of the spoken direction', async () => {
  const { services, saySentence } = await createVoiceRider(createTwoWayServices());

  await saySentence('warn me when the 120 toward North Hills is near');

  expect(readStoredAlarms(services)).toMatchObject([{ arrival: { tripId: 'northbound' } }]);
});
