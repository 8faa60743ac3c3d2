import { seedSettings } from '../guidance/fake-city-trip';
import { createTestServices } from '../support/test-services';
import { runDialogue } from './voice-rider';

const START_TOUR = 'start the old port tour';

test.each([
  [['what tours are there'], /^The old port: 2 places, .* say “start a tour”\.$/],
  [['start a tour'], /^Option 1: The old port, 2 places, .*kilometers.* Which tour\?$/],
  [['start a tour', 'one'], /Grain was traded here\. Walk .* to Maritime Museum/],
  [['what tours are there', 'the first', 'yes, start it'], /Grain was traded here\./],
  [[START_TOUR], /Grain was traded here\. Walk .* to Maritime Museum/],
  [['start the ghost tour'], /^I cannot tell which tour “ghost” is\. Option 1/],
  [[START_TOUR, 'next place'], /^Next is place 2 of 2\. Walk .* to Maritime Museum/],
  [[START_TOUR, 'end the tour', 'yes'], /^Guidance ended\.$/],
  [
    ['take me to the museum', 'start guidance', START_TOUR],
    /^End the trip to Maritime Museum, and start the tour “The old port”\?/,
  ],
])('%j is answered with %s', async (transcripts, expectedReply) => {
  const { reply } = await runDialogue(transcripts);

  expect(reply).toMatch(expectedReply);
});

test('a tour with a distant start offers a trip there', async () => {
  const services = createTestServices();
  services.locationService.setLocation({ lat: 41.53, lon: -90.5 });

  const { reply } = await runDialogue([START_TOUR, 'yes'], services);

  expect(reply).toMatch(/^To Market Square\./);
});

test('a tour without a street route is not guided', async () => {
  const services = createTestServices();
  const { records } = services.transitApi;
  records.tours = records.tours.map((tour) => ({ ...tour, route: undefined }));

  const { reply } = await runDialogue([START_TOUR], services);

  expect(reply).toMatch(/^This tour has no street route.* Plan a trip to its start/);
});

describe('"skip this place"', () => {
  /** The tour leads to its first place, Market Square. */
  function createServicesBeforeFirstPlace() {
    const services = createTestServices();
    services.locationService.setLocation({ lat: 41.503, lon: -90.5 });
    return services;
  }

  test.each([
    ['en', 'start tour one', 'skip this place'],
    ['es', 'iniciar el primer paseo', 'saltear este lugar'],
  ] as const)('guides to the following place in %s', async (language, ...transcripts) => {
    const services = createServicesBeforeFirstPlace();
    seedSettings(services, { language });

    const { reply } = await runDialogue(transcripts, services);

    expect(reply).toContain('Maritime Museum');
  });

  test('says that nothing was skipped without a route', async () => {
    const { services, saySentence } = await runDialogue(
      [START_TOUR],
      createServicesBeforeFirstPlace(),
    );
    services.transitApi.records.plan.itineraries = [];

    expect(await saySentence('skip this place')).toBe(
      'Nothing was skipped: no route to Maritime Museum was found.',
    );
  });

  test('does not skip the last place', async () => {
    const { reply } = await runDialogue([START_TOUR, 'skip this place']);

    expect(reply).toMatch(/^Maritime Museum is the last place\./);
  });

  test('says that no tour is running', async () => {
    const { reply } = await runDialogue(['skip this place']);

    expect(reply).toMatch(/^No tour is running/);
  });
});
