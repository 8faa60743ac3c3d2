import { buildNotice } from '../../dev/fakes/fake-notices';
import { BUNDLE_TRIP, createServicesWithBundle } from '../support/build-bundle';
import { seedStore } from '../support/test-services';
import { createVoiceRider } from './voice-rider';

test("a spoken itinerary includes its line's notice", async () => {
  const { services, saySentence } = await createVoiceRider();
  services.transitApi.records.notices = [buildNotice({ title: 'Expect crowds' })];

  expect(await saySentence('take me to the museum')).toContain('Expect crowds');
});

test('"another option" selects the next itinerary', async () => {
  const { services, runtime, saySentence } = await createVoiceRider();
  const { plan } = services.transitApi.records;
  plan.itineraries = plan.itineraries
    .slice(0, 1)
    .flatMap((first) => [first, { ...first, id: 'second' }]);
  await saySentence('take me to the museum');

  await saySentence('another option');

  expect(runtime.stores.planningStore.selectionStore.getState()?.itinerary.id).toBe('second');
});

describe('a step-free request', () => {
  test('says that every trip has steps', async () => {
    const { services, saySentence } = await createVoiceRider();
    Object.assign(services.transitApi.records.plan, { itineraries: [], requiresSteps: true });

    expect(await saySentence('take me to the museum without stairs')).toBe(
      'There is no step-free trip to that place.',
    );
  });

  test('says that the access of a vehicle is unknown', async () => {
    const { saySentence } = await createVoiceRider();

    expect(await saySentence('take me to the museum without stairs')).toMatch(
      /Vehicle access not confirmed/i,
    );
  });
});

describe('offline', () => {
  const WORK = {
    id: 'work',
    kind: 'work',
    label: '',
    name: 'Dock Road',
    ...BUNDLE_TRIP.destination,
  };

  /** The rider is at the origin of the bundle's trip, and has saved its destination as Work. */
  async function createOfflineRider() {
    const services = await createServicesWithBundle();
    seedStore(services, 'saved-places', { places: [WORK] });
    services.locationService.setLocation(BUNDLE_TRIP.origin);
    const rider = await createVoiceRider(services);
    await rider.saySentence('next bus at stop 4512');
    services.networkMonitor.setMode('unreachable');
    return rider;
  }

  test('an itinerary is spoken with its source', async () => {
    const { saySentence } = await createOfflineRider();

    expect(await saySentence('take me to Linden Street')).toMatch(
      /^No connection\. Timetable saved .*To Linden Street/,
    );
  });

  test('a saved place is planned with scheduled times', async () => {
    const { saySentence } = await createOfflineRider();

    expect(await saySentence('take me to work')).toMatch(
      /To Work\..* line N2 .*These times are scheduled\./,
    );
  });

  test('a reminder is scheduled', async () => {
    const { services, saySentence } = await createOfflineRider();
    await saySentence('take me to work');

    await saySentence('remind me to leave');

    expect([...services.notificationService.scheduledNotifications.values()]).toMatchObject([
      { title: expect.stringMatching(/^Leave at 9:4\d for Work$/) },
    ]);
  });
});
