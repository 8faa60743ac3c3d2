import { buildNotice } from '../../dev/fakes/fake-notices';
import { BUNDLE_TRIP, createServicesWithBundle } from '../support/build-bundle';
import { createVoiceRider } from './voice-rider';

test("a spoken itinerary includes its line's notice", async () => {
  const { services, saySentence } = await createVoiceRider();
  services.transitApi.records.notices = [buildNotice({ title: 'Expect crowds' })];

  expect(await saySentence('take me to the museum')).toContain('Expect crowds');
});

test('an itinerary from the bundle is spoken with its source', async () => {
  const services = await createServicesWithBundle();
  services.locationService.setLocation(BUNDLE_TRIP.destination);
  services.networkMonitor.setMode('unreachable');
  const { saySentence } = await createVoiceRider(services);

  expect(await saySentence('take me to Linden Street')).toMatch(
    /^No connection\. Timetable saved .*To Linden Street/,
  );
});
