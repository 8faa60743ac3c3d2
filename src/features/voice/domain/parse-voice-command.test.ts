import { voice as englishMessages } from '@/core/i18n/en/voice';
import { voice as spanishMessages } from '@/core/i18n/es/voice';

import { parseVoiceCommand } from './parse-voice-command';
import { isStateChanging } from './voice-command';

test.each([
  ['en', 'line 120 at stop 4512'],
  ['en', 'line 1:20 at stop 45 12'],
  ['en', 'the 120 at 4,512'],
  ['en', 'bus one twenty at stop forty-five twelve'],
  ['en', 'line a hundred and twenty at stop four thousand five hundred twelve'],
  ['en', 'line one two oh at stop number four five one two'],
  ['es', 'el 120 en la parada 4.512'],
  ['es', 'línea ciento veinte en la parada cuarenta y cinco doce'],
  ['es', 'el ciento veinte en el paradero cuatro mil quinientos doce'],
] as const)('parses the numbers of %s "%s"', (language, transcript) => {
  expect(parseVoiceCommand([transcript], language)).toEqual({
    kind: 'arrivals',
    line: '120',
    stop: { kind: 'code', code: '4512' },
  });
});

test.each([
  ['en', 'when is the 107 R coming', '107 R'],
  ['en', 'next 107R', '107 R'],
  ['en', 'when is the D6', 'D6'],
  ['en', 'when is the six due', '6'],
  ['es', 'cuánto le falta al ciento siete rojo', '107 rojo'],
  ['es', 'cuándo pasa la K', 'K'],
  ['es', 'cuándo llega el 120 a la parada 4512', '120'],
  ['es', 'qué viene por 27 de Febrero', null],
] as const)('parses the line of %s "%s"', (language, transcript, line) => {
  expect(parseVoiceCommand([transcript], language)).toMatchObject({ kind: 'arrivals', line });
});

test.each([
  ['en', 'um, could you take me to the News Museum please', { destination: 'News Museum' }],
  ['en', 'walk me to Five Points', { destination: 'Five Points', mode: 'walk' }],
  ['en', 'how do I get from the zoo to the port by bike', { origin: 'zoo', destination: 'port' }],
  ['es', 'che, llevame al Monumento a la Bandera', { destination: 'Monumento a la Bandera' }],
  ['es', 'quiero ir a pie a Córdoba mil doscientos', { destination: 'Córdoba 1200', mode: 'walk' }],
  ['es', 'como llego al puerto desde la terminal', { origin: 'terminal', destination: 'puerto' }],
] as const)('parses the trip of %s "%s"', (language, transcript, values) => {
  expect(parseVoiceCommand([transcript], language)).toMatchObject({ kind: 'planTrip', ...values });
});

test.each(['el colectivo', 'el bondi', 'la micro', 'el camion', 'la guagua', 'el ómnibus'])(
  'parses "%s" as a word for a bus',
  (vehicle) => {
    expect(parseVoiceCommand([`ya viene ${vehicle}`], 'es').kind).toBe('arrivals');
  },
);

test.each([
  ['en', 'take me to settings', { kind: 'openScreen', screen: 'settings' }],
  ['en', 'I want to go home', { kind: 'planTrip', destination: 'home' }],
  ['en', 'tell me when the 120 comes', { kind: 'arrivals' }],
  ['en', 'tell me when the 120 is close', { kind: 'setAlarm' }],
  ['en', 'alert me when the 120 is close', { kind: 'setAlarm' }],
  ['en', 'I don’t need the taxi anymore', { kind: 'cancelTaxi' }],
  ['en', 'I missed the bus, give me a new plan', { kind: 'replanTrip' }],
  ['en', 'plan a new route to the zoo', { kind: 'planTrip', destination: 'zoo' }],
  ['es', 'no quiero ir a la terminal', { kind: 'negated' }],
  ['es', 'no sé cómo llegar a la terminal', { kind: 'planTrip' }],
  ['es', 'cuánto dura el viaje a la terminal', { kind: 'planTrip', destination: 'terminal' }],
  ['es', 'cuál es la última parada del 120', { kind: 'lineRoute' }],
  ['es', 'el último 120 desde la terminal', { edge: 'last', stop: { name: 'terminal' } }],
  ['es', 'cuándo pasa el 120 por Alamos 1250', { stop: { name: 'Alamos 1250' } }],
  ['es', 'recalcula la ruta', { kind: 'replanTrip' }],
  ['es', 'busca otra ruta al puerto', { kind: 'planTrip', destination: 'puerto' }],
  ['es', 'cuánto tengo que esperar el autobús', { kind: 'arrivals' }],
  ['es', 'cuánto cuesta el pasaje con tarjeta', { kind: 'fares' }],
  ['es', 'quiero sacar una bici en la estación', { kind: 'nearest', target: 'bike' }],
  ['es', 'sacá la parada 4512 de mis favoritas', { kind: 'deleteSaved', name: '4512' }],
  ['es', 'borrá mi tarjeta', { kind: 'openScreen', screen: 'cards' }],
  ['es', 'dónde estacioné', { kind: 'parkedCar' }],
  ['en', 'can I park my car here', { kind: 'parkingRate' }],
  ['es', 'dónde estaciono la bici', { kind: 'nearest', target: 'dock' }],
] as const)(
  'distinguishes %s "%s" from a similar command',
  (language, transcript, expectedCommand) => {
    expect(parseVoiceCommand([transcript], language)).toMatchObject(expectedCommand);
  },
);

test.each([
  ['en', 'how many rides can I still pay for', 'balance'],
  ['en', 'is there a student discount', 'fares'],
  ['en', 'I have to be at 12 Oak Street', 'planTrip'],
  ['en', 'how far to my stop', 'tripStatus'],
  ['en', 'what has the city announced lately', 'news'],
  ['en', 'has the 120 gone by yet', 'arrivals'],
  ['es', 'ruta en bici al parque', 'planTrip'],
  ['es', 'falta mucho para llegar', 'tripStatus'],
  ['es', 'cuánto queda de viaje', 'tripStatus'],
  ['es', 'dónde puedo tomar un colectivo', 'nearest'],
  ['es', 'perdón me lo decís de nuevo', 'repeat'],
] as const)('parses the indirect request %s "%s" as %s', (language, transcript, expectedKind) => {
  expect(parseVoiceCommand([transcript], language).kind).toBe(expectedKind);
});

test.each([
  ['en', 'don’t cancel my alarm'],
  ['en', 'did you cancel my alarm'],
  ['en', 'how do I delete an alarm'],
  ['en', 'the alarm is too loud'],
  ['es', 'no borres la alarma'],
  ['es', 'tengo alguna alarma puesta'],
] as const)('%s "%s" changes no state', (language, transcript) => {
  expect(isStateChanging(parseVoiceCommand([transcript], language))).toBe(false);
});

test('uses a later transcript if the first is not understood', () => {
  expect(parseVoiceCommand(['my ballads', 'my balance'], 'en').kind).toBe('balance');
});

test('prefers the transcript with more values', () => {
  expect(parseVoiceCommand(['next bus won plenty', 'next bus 120'], 'en')).toMatchObject({
    line: '120',
  });
});

test.each([
  ['en', englishMessages],
  ['es', spanishMessages],
] as const)('parses every %s suggestion and example', (language, { suggestions, help }) => {
  const kinds = [...suggestions, ...Object.values(help.examples)].map(
    (text) => parseVoiceCommand([text], language).kind,
  );

  expect(kinds.join(' ')).toBe(
    'balance planTrip setAlarm nearest help arrivals planTrip setAlarm alerts nearest orderTaxi',
  );
});
