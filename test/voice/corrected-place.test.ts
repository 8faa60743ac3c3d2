import { okAsync } from 'neverthrow';

import { listPlanRequests } from '../support/plan-screen';
import { createTestServices } from '../support/test-services';
import { createVoiceRider } from './voice-rider';

async function requestMisspelledPlace() {
  const services = createTestServices();
  const museums = services.transitApi.records.places.filter(({ name }) => name.includes('Museum'));
  jest.spyOn(services.transitApi, 'searchPlaces').mockReturnValue(okAsync(museums));
  const rider = await createVoiceRider(services);
  return { ...rider, reply: await rider.saySentence('take me to the maritine museum') };
}

test('a place that needed a spelling correction is confirmed first', async () => {
  const { reply } = await requestMisspelledPlace();

  expect(reply).toBe('Did you mean Maritime Museum? Say yes or no.');
});

test.each([
  ['yes', 1],
  ['no', 0],
])('"%s" to a corrected place requests %i plans', async (answer, expectedCount) => {
  const { services, saySentence } = await requestMisspelledPlace();

  await saySentence(answer);

  expect(listPlanRequests(services)).toHaveLength(expectedCount);
});
