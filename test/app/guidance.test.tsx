import { act, screen } from '@testing-library/react-native';

import {
  buildAlert,
  buildArrival,
  buildBusItinerary,
  buildWalkLeg,
  FAKE_DESTINATION,
  getInstantIn,
} from '../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import {
  getAlarmOutput,
  getPointNorthOf,
  readStoredAlarms,
  seedSettings,
  seedStopAlarms,
  STOPS_AT_ALARM_LIMIT,
} from '../guidance/fake-city-trip';
import {
  getSpeech,
  renderGuidance,
  travelByBusTo,
  travelToDestination,
  walkToStop,
} from '../guidance/guided-app';
import { advanceTime, getMapProps, pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const { harbor, park } = FAKE_STOPS;
const MID_RIDE = getPointNorthOf(harbor, 100);

test('fires the alighting alarm, then the destination alarm', async () => {
  const { services } = await renderGuidance();

  await travelToDestination(services);

  expect(getAlarmOutput(services).spokenTexts).toEqual([
    expect.stringMatching(/^Get ready to get off\. Independence Park is \d+ meters away\.$/),
    'Your destination is near. Maritime Museum is 300 meters away.',
  ]);
});

test('shows the next instruction as one element that reads as a sentence', async () => {
  const { services } = await renderGuidance();

  await travelByBusTo(services, MID_RIDE);

  expect(
    screen.getByLabelText('Line 120 to South Terminal. Get off in 2 stops, at Independence Park.'),
  ).toHaveTextContent(/^Get off in 2 stops/);
});

test("states the same remaining minutes in a walk's instruction and in the summary", async () => {
  const legs = [buildWalkLeg(FAKE_CITY.center, FAKE_DESTINATION, [0, 10.3])];

  await renderGuidance(createTestServices(), { ...buildBusItinerary(FAKE_LINES[120], 3), legs });

  expect(screen.getByText('10 min to go')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Arrival at .*, in 10 minutes$/)).toBeOnTheScreen();
});

test('splits the current leg on the map into a travelled and a remaining part', async () => {
  const { services } = await renderGuidance();

  await travelByBusTo(services, MID_RIDE);

  expect(getMapProps().scene.lines?.map(({ id }) => id)).toEqual([
    'travelled-0',
    'travelled-1',
    'leg-1',
    'leg-2',
  ]);
});

test('updates the boarding countdown from a realtime prediction', async () => {
  const { services } = await renderGuidance();
  await walkToStop(services);

  services.transitApi.records.arrivals = [
    buildArrival(FAKE_LINES[120], 3, { arrivalTime: getInstantIn(7) }),
  ];
  await advanceTime(35_000);

  expect(screen.getByText('Board in 7 min')).toBeOnTheScreen();
});

test('Repeat speaks the current instruction, also while muted', async () => {
  const { services } = await renderGuidance();
  await pressControl('Mute', 'switch');
  await travelByBusTo(services, MID_RIDE);

  await pressControl('Repeat');

  expect(services.voice.getSpokenTexts().slice(1)).toEqual([
    'Get off in 2 stops, at Independence Park.',
  ]);
});

test('Mute does not suppress the speech of alarms', async () => {
  const { services } = await renderGuidance();

  await pressControl('Mute', 'switch');
  await travelToDestination(services);

  expect(services.voice.utterances.slice(1).map(({ priority }) => priority)).toEqual([
    'alarm',
    'alarm',
  ]);
});

test('with the voice off, instructions go to the screen reader instead', async () => {
  const services = createTestServices();
  seedSettings(services, { voiceOn: false });
  await renderGuidance(services);

  await travelByBusTo(services, MID_RIDE);

  expect(services.voice.utterances).toEqual([]);
  expect(services.screenReader.announcements).toContainEqual(
    expect.stringContaining('Get off in 2 stops, at Independence Park.'),
  );
});

test.each([
  ['location', 'Location is off, so guidance cannot follow you.'],
  ['backgroundLocation', 'Keep the app open. Guidance and alarms stop when the screen locks.'],
] as const)(
  'speaks a warning at the start when %s is denied',
  async (permissionName, expectedText) => {
    const services = createTestServices();
    services.locationService.setPermission(permissionName, 'denied');

    await renderGuidance(services);

    expect(services.voice.getSpokenTexts().at(-1)).toBe(expectedText);
  },
);

test('shows "Location uncertain" for an inaccurate fix', async () => {
  const { services } = await renderGuidance();

  await act(async () =>
    services.locationService.setLocation({ ...FAKE_CITY.center, accuracyM: 80 }),
  );

  expect(screen.getByText('Location uncertain')).toBeOnTheScreen();
});

test('after a new cut, Other options plans to the same destination', async () => {
  const app = await renderGuidance();
  app.services.transitApi.records.alerts = [buildAlert()];
  await advanceTime(35_000);

  await pressControl('Other options');

  expect([app.getPathname(), app.getSearchParams().toName]).toEqual(['/plan', 'Maritime Museum']);
});

test('turning off the My stop switch deletes the alighting alarm', async () => {
  const { services } = await renderGuidance();

  await pressControl('My stop alarm', 'switch');

  expect(readStoredAlarms(services)).toMatchObject([{ type: 'destination' }]);
});

test('guidance alarms count toward the limit of 5', async () => {
  const services = createTestServices();
  seedStopAlarms(services, STOPS_AT_ALARM_LIMIT.slice(1));

  await renderGuidance(services);

  expect(screen.getByRole('switch', { name: 'My stop alarm' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Destination alarm' })).not.toBeChecked();
  expect(screen.getByText(/up to 5 active alarms/)).toBeOnTheScreen();
});

describe('at the alarm limit', () => {
  async function startAtAlarmLimit() {
    const services = createTestServices();
    seedStopAlarms(services, STOPS_AT_ALARM_LIMIT);
    return renderGuidance(services);
  }

  test('guidance says that the stop has no alarm and links to the alarms', async () => {
    const { services, getPathname } = await startAtAlarmLimit();

    await pressControl(/^No alarm for your stop/);

    expect([getSpeech(services), getPathname()]).toEqual([
      expect.stringContaining('No alarm for your stop.'),
      '/alarms',
    ]);
  });

  test('the notice ends with the last ride', async () => {
    const { services } = await startAtAlarmLimit();

    await travelByBusTo(services, getPointNorthOf(park, -10));

    expect(screen.queryByText('No alarm for your stop')).toBeNull();
  });

  test('deleting an alarm sets the alighting alarm', async () => {
    const { services, runtime } = await startAtAlarmLimit();
    const { deleteAlarm } = runtime.trips.alarmService;

    await act(() => Promise.all(readStoredAlarms(services).slice(0, 1).map(deleteAlarm)));
    await advanceTime(0);

    expect(screen.getByRole('switch', { name: 'My stop alarm' })).toBeChecked();
  });
});

test('Home links to the running trip after an app restart', async () => {
  const { services, unmount } = await renderGuidance();
  await travelByBusTo(services, MID_RIDE);
  await unmount();

  const { getPathname } = await renderApp('/', services);
  await pressControl(/Get off in 2 stops/);

  expect(getPathname()).toBe('/guidance');
});

test('End deletes the guidance alarms', async () => {
  const { services } = await renderGuidance();

  await pressControl('End');
  await pressControl('End guidance');

  expect(readStoredAlarms(services)).toEqual([]);
});

test('End stops the background updates', async () => {
  const { services } = await renderGuidance();
  expect(services.locationService.isBackgroundTracking).toBe(true);

  await pressControl('End');
  await pressControl('End guidance');

  expect(services.locationService.isBackgroundTracking).toBe(false);
});

test('arriving at the destination stops the background updates', async () => {
  const { services } = await renderGuidance();

  await travelToDestination(services);

  expect(services.locationService.isBackgroundTracking).toBe(false);
});

test('without a running trip, the Plan trip button opens the planner', async () => {
  const { getPathname } = await renderApp('/guidance');

  await pressControl('Plan trip');

  expect(getPathname()).toBe('/plan');
});
