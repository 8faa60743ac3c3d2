import { buildAlert, buildArrival } from '../../dev/fakes/fake-builders';
import { FAKE_LINES } from '../../dev/fakes/fake-city';
import { buildNotice } from '../../dev/fakes/fake-notices';
import { TEST_CARDS, UNKNOWN_CARD_NUMBER } from '../../dev/seed/test-cards.ts';
import { seedSettings } from '../guidance/fake-city-trip';
import { buildCard } from '../support/build-card';
import { buildFavorite } from '../support/build-favorite';
import { createTestServices, seedStore } from '../support/test-services';
import { createVoiceRider } from './voice-rider';

describe('arrivals', () => {
  test('reads the next arrivals of one line at a stop', async () => {
    const { saySentence } = await createVoiceRider();

    expect(await saySentence('when does line 120 reach stop 4512')).toBe(
      'Central Ave & Market St. Line 120 to South Terminal, in 3 minutes, realtime. Then in 14 minutes and in 26 minutes.',
    );
  });

  test('opens the stop after the reply', async () => {
    const { saySentence, openedHrefs } = await createVoiceRider();

    await saySentence('when does line 120 reach stop 4512');

    expect(openedHrefs).toMatchObject([{ pathname: '/stops/[code]', params: { code: '4512' } }]);
  });

  test.each([
    'here',
    'at Central Avenue and Market Street',
    'at my work stop',
    'at my office stop',
    'at my stop',
  ])('reads every line for "next bus %s"', async (stopPhrase) => {
    const services = createTestServices();
    seedStore(services, 'favorite-stops', { favorites: [buildFavorite('4512', 'Work')] });
    const { saySentence } = await createVoiceRider(services);

    expect(await saySentence(`next bus ${stopPhrase}`)).toBe(
      'Central Ave & Market St. Line 120 to South Terminal, in 3 minutes, realtime. Line 107 to Oakwood, in 11 minutes, scheduled.',
    );
  });

  test('a cancelled trip is spoken as cancelled', async () => {
    const { saySentence, services } = await createVoiceRider();
    services.transitApi.records.arrivals = [
      buildArrival(FAKE_LINES[120], 3, { status: 'cancelled' }),
    ];

    expect(await saySentence('next bus at stop 4512')).toBe(
      'Central Ave & Market St. Line 120 to South Terminal. The 9:44 bus is cancelled.',
    );
  });

  test.each([
    ['line 999 at stop 4512', 'There is no line 999. Try again.'],
    ['line 120 at stop 1111', 'There is no stop 1111. Which stop?'],
    ['line 107 at stop 4510', 'North Hills. Line 107 does not stop there.'],
  ])('explains why "%s" has no arrivals', async (transcript, expectedReply) => {
    const { saySentence } = await createVoiceRider();

    expect(await saySentence(transcript)).toBe(expectedReply);
  });

  test('understands and answers in Spanish', async () => {
    const services = createTestServices();
    seedSettings(services, { language: 'es' });
    const { saySentence } = await createVoiceRider(services);

    expect(await saySentence('cuándo llega el ciento veinte a la parada 4.512')).toMatch(
      /Línea 120 \w+ South Terminal, en 3 minutos/,
    );
  });
});

test.each([
  ['negative', buildCard(TEST_CARDS.negative), ': minus 1.50 US dollars. Negative balance.'],
  ['zero', buildCard(TEST_CARDS.zero), ': 0 US dollars.'],
  [
    'unknown',
    buildCard(
      { ...TEST_CARDS.zero, number: UNKNOWN_CARD_NUMBER },
      { lastBalance: null, balanceAt: null },
    ),
    ': balance unknown.',
  ],
])('a balance is spoken as %s', async (_kind, card, expectedText) => {
  const services = createTestServices();
  seedStore(services, 'cards', { cards: [card] });
  const { saySentence } = await createVoiceRider(services);

  expect(await saySentence('my balance')).toContain(expectedText);
});

test.each([
  ['nearest stop', 'The nearest stop is Central Ave & Market St, number 4512, 60 meters away.'],
  ['nearest bike', /^City Hall, \d+ meters away, has \d+ bikes\.$/],
  ['where can I return my bike', /^City Hall, \d+ meters away, has \d+ free docks\.$/],
  [
    'where can I top up',
    'The nearest open recharge point is Market Street Kiosk, 120 meters away.',
  ],
  ['how much is a ticket', 'Standard fare: 2.25 US dollars. Public bike: 1 US dollar.'],
  ['how much is parking here', 'Zone A, 2 US dollars per hour. Pay until 20:00.'],
  ['read the headlines', 'Yesterday: Night service on every line.'],
  ['where am I', 'You are near 100 Market Street. The nearest stop is Central Ave & Market St'],
  ['where does the 120 go', 'Line 120: North Hills – South Terminal. 5 stops.'],
  ['open settings', 'Opening Settings.'],
  ['help', 'You can ask when a line reaches a stop'],
])('answers "%s"', async (transcript, expectedReply) => {
  const { saySentence } = await createVoiceRider();

  expect(await saySentence(transcript)).toMatch(expectedReply);
});

test.each([
  ['120', '1 active alert. Cut, Line 120: Water main repair on Central Avenue.'],
  ['107', 'Line 107 has no cuts or detours right now.'],
])('reads only the alerts of line %s', async (line, expectedReply) => {
  const { saySentence, services } = await createVoiceRider();
  services.transitApi.records.alerts = [buildAlert()];

  expect(await saySentence(`any alerts on line ${line}`)).toMatch(expectedReply);
});

test.each(['any alerts on line 120', 'when does line 120 reach stop 4512'])(
  '"%s" reads a notice',
  async (sentence) => {
    const { saySentence, services } = await createVoiceRider();
    services.transitApi.records.notices = [buildNotice()];

    expect(await saySentence(sentence)).toMatch(/Delays.*: Heavy traffic near the stadium\./);
  },
);

test('"nearest bike" reports a denied location permission', async () => {
  const { saySentence, services } = await createVoiceRider();
  services.locationService.setPermission('location', 'denied');

  expect(await saySentence('nearest bike')).toMatch(/^Location is off\./);
});

describe('offline', () => {
  const FIVE_MINUTES_MS = 300_000;

  test.each([
    'next bus at stop 4512',
    'nearest bike',
    'any alerts',
    'fares',
    'news',
    'parking rate',
  ])('the answer to "%s" states its age', async (transcript) => {
    const { saySentence, services } = await createVoiceRider();
    await saySentence(transcript);
    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS / 2);

    services.networkMonitor.setMode('unreachable');

    expect(await saySentence(transcript)).toMatch(/^No connection\. Last updated 9:41\. \w/);
  });

  test('an answer from storage states its age after a restart', async () => {
    const { saySentence, services } = await createVoiceRider();
    await saySentence('nearest bike');
    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);
    services.networkMonitor.setMode('unreachable');

    const restartedRider = await createVoiceRider(services);

    expect(await restartedRider.saySentence('nearest bike')).toMatch(
      'Last updated 9:41. City Hall',
    );
  });

  test('an answer after a restart is current while the server is reachable', async () => {
    const { saySentence, services } = await createVoiceRider();
    await saySentence('nearest bike');
    services.transitApi.records.bikeStations = [];

    const restartedRider = await createVoiceRider(services);

    expect(await restartedRider.saySentence('nearest bike')).toBe(
      'No station has a bike right now.',
    );
  });

  test('reports the connection error when nothing is cached', async () => {
    const { saySentence, services } = await createVoiceRider();
    await saySentence('help');

    services.networkMonitor.setMode('unreachable');

    expect(await saySentence('news')).toBe('No connection. Check your connection and try again.');
  });
});

describe('questions', () => {
  test.each(['4512', 'forty-five twelve', 'stop 4,512', 'Market Street', 'the nearest one'])(
    '"%s" answers "Which stop?"',
    async (answer) => {
      const { saySentence } = await createVoiceRider();
      await saySentence('when is the next bus');

      expect(await saySentence(answer)).toMatch(/^Central Ave & Market St\. Line 120 /);
    },
  );

  test('listens again after a question', async () => {
    const { saySentence, services } = await createVoiceRider();

    await saySentence('when is the next bus');

    expect(services.voice.isListening).toBe(true);
  });

  test('distinguishes stops with similar names by code and headsign', async () => {
    const { saySentence } = await createVoiceRider();

    expect(await saySentence('next 120 at Central Avenue')).toBe(
      'Option 1: Central Ave & Market St, Stop 4512, toward South Terminal. Option 2: Central Ave & Harbor Ave, Stop 4514, toward South Terminal. Which stop?',
    );
  });

  test('a new command that names a stop does not answer the question of an alarm', async () => {
    const { saySentence } = await createVoiceRider();
    await saySentence('set alarm');

    expect(await saySentence('when is the next bus at stop 4512')).toMatch('in 3 minutes');
  });

  test('quotes an unrecognized transcript in the reply', async () => {
    const { saySentence } = await createVoiceRider();

    expect(await saySentence('purple elephants')).toBe('I heard “purple elephants”. Try again.');
  });

  test('stops listening after two consecutive unrecognized transcripts', async () => {
    const { saySentence, services } = await createVoiceRider();

    await saySentence('purple elephants');
    await saySentence('green giraffes');

    expect(services.voice.isListening).toBe(false);
  });

  test('"repeat" recalculates the minutes to the arrival', async () => {
    const { saySentence } = await createVoiceRider();
    await saySentence('next 107 at stop 4512');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await saySentence('say that again')).toMatch('Line 107 to Oakwood, in 10 minutes');
  });
});
