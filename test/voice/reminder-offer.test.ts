import { offsetPoint } from '@ochava/contract';

import { buildArrival } from '../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_LINES } from '../../dev/fakes/fake-city';
import { readStoredAlarms } from '../guidance/fake-city-trip';
import { createTestServices } from '../support/test-services';
import { createVoiceRider } from './voice-rider';

async function setVehicleAlarm(northM: number, accuracyM = 10) {
  const services = createTestServices();
  services.transitApi.records.arrivals = [buildArrival(FAKE_LINES[120], 20)];
  services.locationService.setLocation({ ...offsetPoint(FAKE_CITY.center, { northM }), accuracyM });
  const rider = await createVoiceRider(services);
  return { ...rider, reply: await rider.saySentence('set an alarm for the 120 at stop 4512') };
}

test('a vehicle alarm set from far away offers a reminder', async () => {
  const { reply } = await setVehicleAlarm(600);

  expect(reply).toMatch(
    /^Alarm set.* leave at 9:5[0-3]\. Remind you when to leave\? Say yes or no/,
  );
});

test('a vehicle alarm set near the stop offers no reminder', async () => {
  expect((await setVehicleAlarm(0)).reply).toMatch(/^Alarm set[^?]*$/);
});

test('a vehicle alarm set from an approximate location offers no reminder', async () => {
  expect((await setVehicleAlarm(600, 500)).reply).toMatch(/^Alarm set[^?]*$/);
});

test.each([
  ['yes', /^Reminder set\./, 1],
  ['remind me to leave', /^Reminder set\./, 1],
  ['no', /^Only the alarm\.$/, 0],
])('"%s" keeps the alarm and replies %s', async (answer, expectedReply, expectedReminderCount) => {
  const { services, runtime, saySentence } = await setVehicleAlarm(600);

  expect(await saySentence(answer)).toMatch(expectedReply);
  expect(runtime.trips.reminderService.store.getState().reminders).toHaveLength(
    expectedReminderCount,
  );
  expect(readStoredAlarms(services)).toHaveLength(1);
});
