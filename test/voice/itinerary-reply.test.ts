import { buildNotice } from '../../dev/fakes/fake-notices';
import { createVoiceRider } from './voice-rider';

test("a spoken itinerary includes its line's notice", async () => {
  const { services, saySentence } = await createVoiceRider();
  services.transitApi.records.notices = [buildNotice({ title: 'Expect crowds' })];

  expect(await saySentence('take me to the museum')).toContain('Expect crowds');
});
