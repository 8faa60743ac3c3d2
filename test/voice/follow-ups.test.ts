import { buildAlert } from '../../dev/fakes/fake-builders';
import { createTestServices } from '../support/test-services';
import { runDialogue } from './voice-rider';

test.each([
  ['nearest bike', /^(.+?), \d+\smeters away/],
  ['where can I recharge', /point is (.+?), /],
  ['nearest stop', /stop is (.+?), /],
])('"take me there" after "%s" plans a trip to that place', async (question, namePattern) => {
  const { saySentence, reply } = await runDialogue(['take me to the museum', question]);

  expect(await saySentence('take me there')).toContain(`To ${namePattern.exec(reply)?.[1]}.`);
});

test('"take me there" starts an itinerary that was selected after the last reply', async () => {
  const { saySentence, runtime } = await runDialogue(['take me to the museum', 'nearest bike']);
  const { selectionStore } = runtime.stores.planningStore;
  selectionStore.setState((selection) => selection && { ...selection }, true);

  expect(await saySentence('take me there')).toMatch(/^Guiding you to Maritime Museum\./);
});

test('"read the first one" reads the text of a headline', async () => {
  const { reply, services } = await runDialogue(['read the headlines', 'read the first one']);

  expect(reply).toContain(services.transitApi.records.news[0]?.body);
});

test('a long text is spoken in utterances that Android accepts', async () => {
  const services = createTestServices();
  const { records } = services.transitApi;
  records.news = records.news.map((item) => ({ ...item, body: 'Buses run. '.repeat(500) }));

  await runDialogue(['read the headlines', 'read the first one'], services);

  const [, ...parts] = services.voice.getSpokenTexts();
  expect(parts.map(({ length }) => length < 4000)).toEqual([true, true]);
});

test('"the first" reads the text of an alert', async () => {
  const services = createTestServices();
  services.transitApi.records.alerts = [buildAlert({ body: 'Board on Oak Street.' })];

  const { reply } = await runDialogue(['any detours', 'the first'], services);

  expect(reply).toMatch(/Board on Oak Street\.$/);
});

test.each([
  ['the second', /Detail 2\.$/],
  ['more', /Alert 4\./],
])('"%s" continues the list after the details of one item', async (sentence, expectedReply) => {
  const services = createTestServices();
  services.transitApi.records.alerts = [1, 2, 3, 4].map((number) =>
    buildAlert({ id: `alert-${number}`, title: `Alert ${number}`, body: `Detail ${number}.` }),
  );

  const { reply } = await runDialogue(['any detours', 'the first', sentence], services);

  expect(reply).toMatch(expectedReply);
});

test('"the first one" describes a tour and offers it', async () => {
  const { reply } = await runDialogue(['what tours are there', 'the first one']);

  expect(reply).toMatch(/^From the market to the museum\. Start the tour “The old port”\?/);
});

test('a command is no misspelled answer to "Which stop?"', async () => {
  const services = createTestServices();
  const { records } = services.transitApi;
  records.stops = records.stops.map((stop) => ({ ...stop, name: 'Valance Street' }));

  const { reply } = await runDialogue(['when is the next bus', 'my balance'], services);

  expect(reply).toMatch(/no cards/);
});
