import { NO_TAXI_REQUEST } from '@/features/taxi/data/taxi-store';

import { buildAlert, buildBusItinerary } from '../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { readStoredAlarms, seedStopAlarms } from '../guidance/fake-city-trip';
import { buildFavorite } from '../support/build-favorite';
import { createTestServices, seedStore } from '../support/test-services';
import { createVoiceRider, runDialogue } from './voice-rider';

const START_TRIP = ['take me to the museum', 'start guidance'];

test.each([
  [['when is the 107 coming'], /^Central Ave & Market St\. Line 107 to Oakwood/],
  [
    ['last 120 at stop 4512'],
    /^Scheduled times at Central Ave & Market St\. Line 120 .* last one is tonight at 0:32/,
  ],
  [['has the 120 passed'], /^I cannot tell whether it has already passed.* Line 120 to/],
  [['first 120 tomorrow'], /The first one is tomorrow at \d+:\d\d\./],
  [
    ['next bus at the museum'],
    /^I found no stop called museum\. These stops are .* Maritime Museum.* Option 1/,
  ],
  [['first 120'], /The first one is today at \d+:\d\d\. That time has passed\./],
  [['when is the 120 tomorrow at 8'], /It leaves tomorrow at 8:\d\d/],
  [['how often does the 120 run'], /It runs today from .* every/],
  [
    ['which buses go to the museum'],
    /^2 lines stop near Maritime Museum\..* Board at Central Ave & Market St.* Get off at Independence Park/,
  ],
  [['does the 107 go to the museum'], /^Yes, line 107 stops near Maritime Museum\./],
  [
    ['nearest stop to the museum'],
    /^From Maritime Museum\. The nearest stop is (?!Central Ave & Market)/,
  ],
  [['how much is a taxi to the museum'], /^I cannot say what a taxi costs\./],
  [
    ['any detours tomorrow'],
    /^I cannot take “tomorrow” into account\. Read the alerts that are active now\?/,
  ],
  [['any detours tomorrow', 'yes'], /^There are no cuts or detours right now\.$/],
  [['take me to the museum tomorrow'], /^At what time do you leave\?$/],
  [['take me to the museum tomorrow', 'nine thirty'], /To leave tomorrow at 9:30 or later\./],
  [['take me to the museum today at 7 am'], /^That time has passed\. At what time/],
  [['take me home'], /^You have no place saved as “home”\./],
  [['save the museum as home', 'take me home'], /^To Home\./],
  [['save this place as work'], /^100 Market Street is saved as Work\.$/],
  [
    ['save this place as work', 'save the museum as work'],
    /^You already saved 100 Market Street as Work\. Replace it/,
  ],
  [
    ['wake me at stop 4512'],
    /^You are already within \d+ meters of Central Ave & Market St\. No alarm was set\.$/,
  ],
  [[...START_TRIP, 'set alarm', 'my stop'], /^That alarm is already set\.$/],
  [[...START_TRIP, 'set alarm', 'my destination'], /^That alarm is already set\.$/],
  [
    ['take me to the museum', 'plan a trip', 'start guidance'],
    /^I still need your answer.* Where to\?$/,
  ],
])('answers %j', async (transcripts, expectedReply) => {
  const { reply } = await runDialogue(transcripts);

  expect(reply).toMatch(expectedReply);
});

test('"speak slower" lowers the speech rate by one step', async () => {
  const { services } = await runDialogue(['speak slower']);

  expect(services.voice.utterances).toMatchObject([{ rate: 0.9 }]);
});

test('a line without a stop uses its nearby favorite', async () => {
  const services = createTestServices();
  seedStore(services, 'favorite-stops', { favorites: [buildFavorite('4514', 'Gym')] });

  const { reply } = await runDialogue(['when is the 120 coming'], services);

  expect(reply).toMatch(/^Central Ave & Harbor Ave\./);
});

test('says that a line does not go to a place', async () => {
  const services = createTestServices();
  const { lat, lon } = FAKE_STOPS.oakwood;
  services.transitApi.records.places.push({
    id: 'zoo',
    name: 'Zoo',
    kind: 'place',
    category: null,
    detail: null,
    lat,
    lon,
  });

  const { reply } = await runDialogue(['does the 120 go to the zoo'], services);

  expect(reply).toBe('No, line 120 has no stop within 500 meters of Zoo.');
});

test('"more" reads the rest of a list', async () => {
  const services = createTestServices();
  services.transitApi.records.alerts = ['a', 'b', 'c', 'd'].map((id) =>
    buildAlert({ id, title: `Works ${id}` }),
  );

  const { reply } = await runDialogue(['any alerts', 'more'], services);

  expect(reply.match(/Works \w/g)).toEqual(['Works d']);
});

test.each([
  [['save this stop'], ['4512']],
  [['save this stop', 'save this stop'], ['4512']],
  [['next bus at stop 4516', 'save this stop', 'the first'], ['4516']],
  [['add stop 7020 to my favorites'], ['7020']],
])('%j leaves the favorites %j', async (transcripts, expectedCodes) => {
  const { runtime } = await runDialogue(transcripts);

  const { favorites } = runtime.stores.favoriteStopStore.getState();
  expect(favorites.map(({ stopCode }) => stopCode)).toEqual(expectedCodes);
});

test.each(
  [
    ['set a stop alarm'],
    ['set an alarm so I don’t forget'],
    ['cancel all alarms except Oakwood', 'yes'],
    ['cancel my reminder'],
  ].map((transcripts) => [transcripts]),
)('%j keeps the existing alarm', async (transcripts) => {
  const services = createTestServices();
  seedStopAlarms(services, [FAKE_STOPS.oakwood]);

  await runDialogue(transcripts, services);

  expect(readStoredAlarms(services)).toMatchObject([{ targetName: 'Oakwood' }]);
});

test('a deadline whose trips have left is planned from now', async () => {
  const { saySentence } = await createVoiceRider();
  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(await saySentence('be at the museum by 10:10')).toMatch(
    /^The trips planned for that time have left\./,
  );
});

test('a deadline that cannot be met is reported with the earliest arrival', async () => {
  const { services, saySentence } = await createVoiceRider();
  services.transitApi.records.plan.itineraries = [buildBusItinerary(FAKE_LINES[120], 18)];
  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(await saySentence('be at the museum by 10:05')).toMatch(
    /^You cannot arrive by 10:05\. The earliest arrival is 10:08\. .* To Maritime Museum/,
  );
});

describe('plan requests', () => {
  test.each([
    [['be at the museum by 8 tomorrow'], { arriveBy: '2026-03-05T14:00:00.000Z' }],
    [['take me to the museum without stairs'], { stepFree: true }],
    [['take me to the museum on my own bike'], { modes: ['ownBike'] }],
    [['take me to the museum', 'without stairs'], { stepFree: true }],
    [['take me to the museum'], { stepFree: false, walkSpeed: 'slow' }],
  ])('%j requests %j', async (transcripts, expectedFields) => {
    const services = createTestServices();
    seedStore(services, 'trip-options', { walkSpeed: 'slow' });

    await runDialogue(transcripts, services);

    const call = services.transitApi.calls.findLast(({ method }) => method === 'planTrip');
    expect(call?.parameters[0]).toMatchObject(expectedFields);
  });
});

describe('a trip that leaves tomorrow', () => {
  function runAfterPlan(transcripts: readonly string[]) {
    const services = createTestServices();
    const { records } = services.transitApi;
    records.plan = JSON.parse(JSON.stringify(records.plan).replaceAll('2026-03-04', '2026-03-05'));
    return runDialogue(['take me to the museum tomorrow at 9:30', ...transcripts], services);
  }

  test('does not start now', async () => {
    const { reply, runtime } = await runAfterPlan(['start guidance']);

    expect(reply).toMatch(/^The trip to Maritime Museum leaves tomorrow at/);
    expect(runtime.trips.guidanceService.store.getState().guidance).toBeNull();
  });

  test.each([
    [['remind me to leave'], 1],
    [['remind me to leave', 'cancel my reminder'], 0],
  ])('%j leaves %i reminders', async (transcripts, expectedCount) => {
    const { runtime } = await runAfterPlan(transcripts);

    expect(runtime.trips.reminderService.store.getState().reminders).toHaveLength(expectedCount);
  });
});

describe('"start guidance" during another trip', () => {
  async function startSecondTrip(answers: readonly string[]) {
    const { services, saySentence, runtime } = await runDialogue(START_TRIP);
    services.transitApi.records.plan.itineraries.reverse();
    await saySentence('take me to 100 Market Street');
    const question = await saySentence('start guidance');
    for (const answer of answers) await saySentence(answer);
    return { question, guidance: runtime.trips.guidanceService.store.getState().guidance };
  }

  test('asks first', async () => {
    const { question } = await startSecondTrip([]);

    expect(question).toMatch(
      'End the trip to Maritime Museum, and start this one to 100 Market Street?',
    );
  });

  test.each([
    ['yes', '100 Market Street'],
    ['no', 'Maritime Museum'],
  ])('guides after "%s" to %s', async (answer, destinationName) => {
    expect((await startSecondTrip([answer])).guidance).toMatchObject({ destinationName });
  });
});

describe('an offer of a new route', () => {
  async function answerOffer(transcript: string) {
    const { runtime, saySentence } = await runDialogue(START_TRIP);
    const { guidanceService } = runtime.trips;
    const acceptOffer = jest.spyOn(guidanceService, 'acceptOffer').mockResolvedValue(true);
    const declineOffer = jest.spyOn(guidanceService, 'declineOffer').mockResolvedValue(true);
    await saySentence(transcript);
    return {
      acceptCount: acceptOffer.mock.calls.length,
      declineCount: declineOffer.mock.calls.length,
    };
  }

  test.each([
    ['yes', 1, 0],
    ['no', 0, 1],
    ['don’t cancel my alarm', 0, 0],
  ])(
    '"%s" accepts it %i times and declines it %i times',
    async (transcript, acceptCount, declineCount) => {
      expect(await answerOffer(transcript)).toEqual({ acceptCount, declineCount });
    },
  );
});

test.each([
  [
    ['order a taxi from the museum'],
    { phone: '+13125550142', pickup: { name: 'Maritime Museum' } },
  ],
  [['order a taxi', '312 555 0143'], { phone: '+13125550143' }],
  [['order a taxi', 'no, from the museum'], { pickup: { name: 'Maritime Museum' } }],
])('%j, then "yes", orders %j', async (transcripts, expectedOrder) => {
  const services = createTestServices();
  seedStore(services, 'taxi', { ...NO_TAXI_REQUEST, phone: '+13125550142' });

  const { runtime } = await runDialogue([...transcripts, 'yes'], services);

  expect(runtime.stores.taxiStore.getState()).toMatchObject(expectedOrder);
});
