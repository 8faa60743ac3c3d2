import { ApiError } from '@/core/errors/api-error';
import { NO_TAXI_REQUEST } from '@/features/taxi/data/taxi-store';

import { FAKE_DESTINATION } from '../../dev/fakes/fake-builders';
import { FAKE_STOPS } from '../../dev/fakes/fake-city';
import { readStoredAlarms, seedStopAlarms, STOPS_AT_ALARM_LIMIT } from '../guidance/fake-city-trip';
import { buildFavorite } from '../support/build-favorite';
import { buildTaxiState } from '../support/build-taxi-state';
import { createTestServices, seedStore } from '../support/test-services';
import { createVoiceRider } from './voice-rider';

describe('trips', () => {
  test('asks for a missing destination', async () => {
    const { saySentence } = await createVoiceRider();

    expect(await saySentence('plan a trip')).toBe('Where to?');
  });

  test('plans to the place that answers "Where to?"', async () => {
    const { saySentence } = await createVoiceRider();
    await saySentence('plan a trip');

    expect(await saySentence('the museum')).toMatch(/^To Maritime Museum\..* take line 120/);
  });

  async function createRiderWithTwoMuseums() {
    const rider = await createVoiceRider();
    rider.services.transitApi.records.places.push({
      ...FAKE_DESTINATION,
      id: 'art',
      name: 'Art Museum',
      kind: 'place',
      category: 'culture',
      detail: null,
    });
    return rider;
  }

  test('lists the places that match an ambiguous name', async () => {
    const { saySentence } = await createRiderWithTwoMuseums();

    expect(await saySentence('take me to the museum')).toBe(
      'Option 1: Maritime Museum, Riverside Drive. Option 2: Art Museum. Which one?',
    );
  });

  test('plans to the option that the answer names', async () => {
    const { saySentence } = await createRiderWithTwoMuseums();
    await saySentence('take me to the museum');

    expect(await saySentence('the art one')).toMatch(/^To Art Museum\./);
  });

  test('"home" resolves to the favorite stop with that label', async () => {
    const services = createTestServices();
    seedStore(services, 'favorite-stops', { favorites: [buildFavorite('7020', 'Home')] });
    const { saySentence } = await createVoiceRider(services);

    expect(await saySentence('take me home')).toMatch(/^To Oakwood\./);
  });

  test('asks for the origin when the location is denied', async () => {
    const { saySentence, services } = await createVoiceRider();
    services.locationService.setPermission('location', 'denied');

    expect(await saySentence('take me to the museum')).toMatch(/^Location is off.* From where\?$/);
  });

  test('plans from the place that answers "From where?"', async () => {
    const { saySentence, services } = await createVoiceRider();
    services.locationService.setPermission('location', 'denied');
    await saySentence('take me to the museum');

    expect(await saySentence('100 Market Street')).toMatch(/^To Maritime Museum\./);
  });

  test('plans again instead of guiding to a bus that has left', async () => {
    const { saySentence, runtime } = await createVoiceRider();
    await saySentence('take me to the museum');
    await jest.advanceTimersByTimeAsync(300_000);

    expect(await saySentence('start guidance')).toMatch(/^That trip has already left/);
    expect(runtime.trips.guidanceService.store.getState().guidance).toBeNull();
  });

  test('"new plan" keeps the destination of the running trip', async () => {
    const { saySentence } = await createVoiceRider();
    await saySentence('take me to the museum');
    await saySentence('start guidance');

    expect(await saySentence('new plan')).toMatch(/^To Maritime Museum\./);
  });

  test('"new plan" asks for a destination when no trip is running', async () => {
    const { saySentence } = await createVoiceRider();

    expect(await saySentence('new plan')).toBe('Where to?');
  });

  test('"where am I" opens Guidance during a trip', async () => {
    const { saySentence, openedHrefs } = await createVoiceRider();
    await saySentence('take me to the museum');
    await saySentence('start guidance');

    await saySentence('where am I');

    expect(openedHrefs).toEqual(['/plan/itinerary', '/guidance', '/guidance']);
  });

  test('asks for a confirmation before it ends guidance', async () => {
    const { saySentence } = await createVoiceRider();
    await saySentence('take me to the museum');
    await saySentence('start guidance');

    expect(await saySentence('stop guiding me')).toBe('End guidance? Say yes or no.');
  });

  test('ends guidance after a confirmation', async () => {
    const { saySentence, runtime } = await createVoiceRider();
    await saySentence('take me to the museum');
    await saySentence('start guidance');
    await saySentence('stop guiding me');

    expect(await saySentence('yes')).toBe('Guidance ended.');
    expect(runtime.trips.guidanceService.store.getState().guidance).toBeNull();
  });
});

describe('alarms', () => {
  function createRiderWithAlarms(stops = [FAKE_STOPS.oakwood, FAKE_STOPS.southTerminal]) {
    const services = createTestServices();
    seedStopAlarms(services, stops);
    return createVoiceRider(services);
  }

  test('"set alarm" asks for the stop', async () => {
    const { saySentence } = await createVoiceRider();

    expect(await saySentence('set alarm')).toBe('Which stop?');
  });

  test('sets an alarm on the stop that answers "Which stop?"', async () => {
    const { saySentence } = await createVoiceRider();
    await saySentence('set alarm');

    expect(await saySentence('Independence Park')).toBe('Alarm set for Independence Park.');
  });

  test('an alarm for a line targets its next vehicle', async () => {
    const { saySentence, services } = await createVoiceRider();

    await saySentence('warn me when the 107 is near stop 4512');

    expect(readStoredAlarms(services)).toMatchObject([{ type: 'vehicle', targetId: '107-11' }]);
  });

  test('rejects a sixth alarm with a spoken message', async () => {
    const { saySentence } = await createRiderWithAlarms(STOPS_AT_ALARM_LIMIT);

    expect(await saySentence('wake me at Independence Park')).toMatch('up to 5 active alarms');
  });

  test('lists the active alarms', async () => {
    const { saySentence } = await createRiderWithAlarms();

    expect(await saySentence('my alarms')).toBe('You have 2 alarms: Oakwood and South Terminal.');
  });

  test.each([
    [['cancel the Oakwood alarm'], ['South Terminal']],
    [['cancel my alarm', 'the second one'], ['Oakwood']],
    [
      ['cancel my alarm', 'never mind'],
      ['Oakwood', 'South Terminal'],
    ],
    [['cancel the alarm for North Hills'], ['Oakwood', 'South Terminal']],
    [['cancel all alarms'], []],
  ])('%j leaves the alarms %j', async (transcripts, expectedNames) => {
    const { saySentence, services } = await createRiderWithAlarms();

    for (const transcript of transcripts) await saySentence(transcript);

    expect(readStoredAlarms(services).map(({ targetName }) => targetName)).toEqual(expectedNames);
  });
});

describe('taxi', () => {
  function createRiderWithPhone() {
    const services = createTestServices();
    seedStore(services, 'taxi', { ...NO_TAXI_REQUEST, phone: '+13125550142' });
    return createVoiceRider(services);
  }

  test('reads the pickup and the phone before it asks for a confirmation', async () => {
    const { saySentence } = await createRiderWithPhone();

    expect(await saySentence('get me a cab')).toBe(
      'Pickup at 100 Market Street. Contact phone: 3 1 2 5 5 5 0 1 4 2. Order a taxi? Say yes or no.',
    );
  });

  test.each([
    [[], []],
    [['no'], []],
    [['order a taxi'], []],
    [['okay cancel that'], []],
    [['help', 'yes'], []],
    [['yes please'], ['searching']],
    [['yes', 'repeat'], ['searching']],
    [['yes', 'cancel my taxi'], ['searching']],
    [['yes', 'cancel my taxi', 'no, keep it'], ['searching']],
    [['yes', 'cancel my taxi', 'yes, cancel it'], ['cancelled']],
  ])('"order a taxi", then %j, leaves the requests %j', async (answers, expectedStatuses) => {
    const { saySentence, services } = await createRiderWithPhone();

    for (const transcript of ['order a taxi', ...answers]) await saySentence(transcript);

    const statuses = services.transitApi.records.taxiRequests.map(({ status }) => status);
    expect(statuses).toEqual(expectedStatuses);
  });

  test('a request that timed out offline may still have a taxi', async () => {
    const services = createTestServices();
    services.transitApi.errors.getTaxiRequest = new ApiError('timeout', { message: 'no response' });
    seedStore(services, 'taxi', buildTaxiState({ status: 'failed' }));
    const { saySentence } = await createVoiceRider(services);

    expect(await saySentence('where is my taxi')).toContain('A taxi may still be coming');
  });

  test('replaces a request that lacks the pickup of the last order', async () => {
    const services = createTestServices();
    const state = buildTaxiState({});
    services.transitApi.records.taxiRequests = [state.request];
    seedStore(services, 'taxi', { ...state, pickup: { lat: 41.4905, lon: -90.497 } });
    const { saySentence } = await createVoiceRider(services);
    await saySentence('where is my taxi');

    await saySentence('yes');

    expect(services.transitApi.records.taxiRequests).toMatchObject([
      { status: 'cancelled' },
      { status: 'searching', pickupLat: 41.4905 },
    ]);
  });

  test('a less likely transcript does not confirm an order', async () => {
    const { saySentence, services } = await createRiderWithPhone();
    await saySentence('order a taxi');

    await saySentence('chess', 'yes');

    expect(services.transitApi.records.taxiRequests).toEqual([]);
  });

  test('the first order uses a dictated phone number', async () => {
    const { saySentence, services } = await createVoiceRider();

    await saySentence('order a taxi');
    await saySentence('three one two five five five oh one forty-two');
    await saySentence('yes');

    expect(services.transitApi.records.taxiRequests).toMatchObject([{ phone: '+13125550142' }]);
  });
});

describe('listening', () => {
  test('vibrates when listening starts and when it ends', async () => {
    const { saySentence, services } = await createVoiceRider();

    await saySentence('help');

    expect(services.hapticsService.playedPatterns).toEqual(['success', 'success']);
  });

  test('waits for a screen reader to read the title', async () => {
    const { openVoice, services } = await createVoiceRider();
    services.screenReader.isRunning = true;

    await openVoice();
    const isListeningAtOnce = services.voice.isListening;
    await jest.advanceTimersByTimeAsync(2000);

    expect([isListeningAtOnce, services.voice.isListening]).toEqual([false, true]);
  });

  test('a reply that arrives after the screen was closed is not spoken', async () => {
    const { saySentence, dialogue, services } = await createVoiceRider();
    services.networkMonitor.setMode('slow');
    await saySentence('news');

    dialogue.closeDialogue();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(services.voice.utterances).toEqual([]);
  });
});
