import { buildBusItinerary } from '../../../../dev/fakes/fake-builders';
import { FAKE_LINES } from '../../../../dev/fakes/fake-city';
import { createGuidance } from './advance-guidance';
import { getGuidanceStartStatus } from './start-rule';

const buildItinerary = (minutes: number) => buildBusItinerary(FAKE_LINES[120], minutes);
const startItinerary = (itinerary = buildItinerary(5)) =>
  createGuidance(itinerary, 'Museum', Date.now()).state;

test.each([
  [5, 'ready'],
  [55, 'ready'],
  [24 * 60, 'tooEarly'],
  [-10, 'departed'],
])('an itinerary in %i minutes is %s', (minutes, expected) => {
  const itinerary = buildItinerary(minutes);

  expect(getGuidanceStartStatus({ itinerary, guidance: null, now: new Date() })).toBe(expected);
});

test('another itinerary replaces the running trip', () => {
  const itinerary = { ...buildItinerary(5), id: 'other' };

  const status = getGuidanceStartStatus({ itinerary, guidance: startItinerary(), now: new Date() });

  expect(status).toBe('replacesTrip');
});

test('the same rides to another destination replace the running trip', () => {
  const guided = buildItinerary(5);
  const itinerary = { ...guided, legs: guided.legs.slice(0, -1) };
  const guidance = startItinerary(guided);

  expect(getGuidanceStartStatus({ itinerary, guidance, now: new Date() })).toBe('replacesTrip');
});

test('the running trip is not departed after its vehicle leaves', () => {
  const itinerary = buildItinerary(-10);
  const guidance = startItinerary(itinerary);

  expect(getGuidanceStartStatus({ itinerary, guidance, now: new Date() })).toBe('alreadyRunning');
});

test('a trip that has arrived is replaced without a question', () => {
  const itinerary = buildItinerary(5);
  const guidance = { ...startItinerary(), position: { legIndex: 3, alongM: 0 } };

  expect(getGuidanceStartStatus({ itinerary, guidance, now: new Date() })).toBe('ready');
});
