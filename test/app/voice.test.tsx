import { act, screen } from '@testing-library/react-native';

import { TEST_CARDS } from '../../dev/seed/test-cards.ts';
import { seedSettings } from '../guidance/fake-city-trip';
import { travelToDestination } from '../guidance/guided-app';
import { buildCard } from '../support/build-card';
import { advanceTime, pressControl, renderApp, typeText } from '../support/render-app';
import { createTestServices, seedStore, type TestServices } from '../support/test-services';
import { TURN_DURATION_MS } from '../voice/voice-rider';

const WORK_BALANCE = 'Work: 24.50 US dollars. About 10 rides. Updated 9:38.';
const SCHOOL_BALANCE = 'School: 3.10 US dollars. Low balance: 1 ride left. Updated 9:38.';
const BALANCES = `${WORK_BALANCE} ${SCHOOL_BALANCE}`;

function createServicesWithCards() {
  const services = createTestServices();
  seedStore(services, 'cards', {
    cards: [
      buildCard(TEST_CARDS.healthy, { alias: 'Work' }),
      buildCard(TEST_CARDS.low, { alias: 'School' }),
    ],
  });
  return services;
}

async function saySentence({ voice }: TestServices, transcript: string) {
  await act(() => voice.submitTranscripts(transcript));
  await advanceTime(TURN_DURATION_MS);
}

async function askByVoice(services: TestServices, transcript: string) {
  await pressControl('Ask by voice');
  await saySentence(services, transcript);
}

test('"my balance" speaks the balance of each card', async () => {
  const { services } = await renderApp('/', createServicesWithCards());

  await askByVoice(services, 'my balance');

  expect(services.voice.getSpokenTexts()).toEqual([BALANCES]);
});

test('"my balance" opens My cards', async () => {
  const { services, getPathname } = await renderApp('/', createServicesWithCards());

  await askByVoice(services, 'my balance');

  expect(getPathname()).toBe('/cards');
});

test.each(['my balance', 'repeat'])(
  'an unlinked card is not in the answer to "%s"',
  async (transcript) => {
    const { services } = await renderApp('/', createServicesWithCards());
    await askByVoice(services, 'my balance');
    await pressControl(/^School: /);
    await pressControl('Edit School');
    await pressControl('Unlink card');
    await pressControl('Unlink');
    await pressControl('Back');

    await askByVoice(services, transcript);

    expect(services.voice.getSpokenTexts()).toEqual([BALANCES, WORK_BALANCE]);
  },
);

test('saying "start guidance" again does not restart the running trip', async () => {
  const { services, runtime } = await renderApp('/');
  const startSpy = jest.spyOn(runtime.trips.guidanceService, 'startGuidance');
  await askByVoice(services, 'take me to the Maritime Museum');
  await askByVoice(services, 'start guidance');

  await askByVoice(services, 'start guidance');

  expect(startSpy).toHaveBeenCalledTimes(1);
});

test('voice commands plan and start a trip that is guided to the destination', async () => {
  const { services } = await renderApp('/');

  await askByVoice(services, 'take me to the Maritime Museum');
  await askByVoice(services, 'start guidance');
  await travelToDestination(services);

  expect(services.voice.getSpokenTexts().join('\n')).toMatch(
    /^To Maritime Museum\..*\nGuiding you to Maritime Museum\. Walk 60 meters.*\nNext stop is yours.*\nYou have arrived at Maritime Museum\.$/s,
  );
});

test('shows the transcript and the result while it reads them', async () => {
  const { services } = await renderApp('/voice');

  await act(() => services.voice.submitTranscripts('next 120 here'));
  await advanceTime(0);

  expect(screen.getByText('Next 120 here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Line 120 .* in 3 minutes/ })).toBeOnTheScreen();
});

test('a suggestion chip runs its command', async () => {
  const { services } = await renderApp('/voice', createServicesWithCards());

  await pressControl('My balance');

  expect(services.voice.getSpokenTexts()).toEqual([BALANCES]);
});

test('a press on an option answers the question', async () => {
  const { services } = await renderApp('/voice');
  await saySentence(services, 'when is the next bus');

  await pressControl('The nearest stop');

  expect(services.voice.getSpokenTexts().at(-1)).toMatch('Line 107 to Oakwood, in 11 minutes');
});

test('a double press on the microphone counts as one press', async () => {
  const { services } = await renderApp('/voice');

  await pressControl('Speak');
  await pressControl('Speak');

  expect(services.voice.isListening).toBe(false);
});

test('closing the screen turns the microphone off', async () => {
  const { services } = await renderApp('/voice');

  await pressControl('Close');

  expect(services.voice.recognitionRequests).toMatchObject([{ signal: { aborted: true } }]);
});

test('with the voice off, only the screen reader gets the reply', async () => {
  const services = createServicesWithCards();
  seedSettings(services, { voiceOn: false });
  await renderApp('/voice', services);

  await saySentence(services, 'my balance');

  expect(services.screenReader.announcements).toEqual([BALANCES]);
  expect(services.voice.utterances).toEqual([]);
});

test.each([
  ['denied', 'Microphone access is off'],
  ['failed', 'Speech recognition is not available'],
] as const)(
  'when recognition is %s, speaks the reason and accepts a typed command',
  async (kind, reason) => {
    const services = createServicesWithCards();
    services.voice.submitResult({ kind });
    await renderApp('/voice', services);

    await typeText('Type a command', 'my balance');
    await pressControl('Send');

    expect(services.voice.getSpokenTexts()).toEqual([
      `${reason}. Type your command in the text field.`,
      BALANCES,
    ]);
  },
);

describe('on a phone without on-device recognition', () => {
  function renderWithoutModel(path: string) {
    const services = createTestServices();
    services.voice.recognitionSupport = 'downloadable';
    return renderApp(path, services);
  }

  test.each([
    [/^Download English/, [{ isOnlineAllowed: false }]],
    [/^Use online recognition/, [{ isOnlineAllowed: true }]],
    [/^I prefer to type/, []],
  ])('the choice %s starts the recognition requests %j', async (choice, expectedRequests) => {
    const { services } = await renderWithoutModel('/voice');

    await pressControl(choice);

    expect(services.voice.recognitionRequests).toMatchObject(expectedRequests);
  });

  test('does not listen after the consent to online recognition is withdrawn', async () => {
    const { services } = await renderWithoutModel('/voice');
    await pressControl(/^Use online recognition/);

    await pressControl('Turn off online recognition');
    await pressControl('Close');
    await pressControl('Ask by voice');

    expect(services.voice.isListening).toBe(false);
    expect(screen.getByLabelText('Type a command')).toBeOnTheScreen();
  });

  test('voice search records nothing without consent', async () => {
    const { services } = await renderWithoutModel('/lines');

    await pressControl('Search by voice');
    await pressControl('I prefer to type');

    expect(services.voice.recognitionRequests).toEqual([]);
  });
});

test.each([
  ['/arrivals', 'stop forty-five twelve', '4512'],
  ['/lines', 'line one oh seven', '107'],
])('voice search on %s turns "%s" into the query "%s"', async (path, transcript, expectedQuery) => {
  const { services } = await renderApp(path);

  await pressControl('Search by voice');
  await saySentence(services, transcript);

  expect(screen.getByDisplayValue(expectedQuery)).toBeOnTheScreen();
});

test('voice search finds a place', async () => {
  const { services } = await renderApp('/plan');
  await pressControl('Destination: Where to?');

  await pressControl('Search by voice');
  await saySentence(services, 'Market Street');

  expect(screen.getByDisplayValue('Market Street')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^100 Market Street/ })).toBeOnTheScreen();
});
