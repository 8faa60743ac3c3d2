import { parseVoiceCommand } from './parse-voice-command';

test.each([
  ['en', 'when does the 120 toward South Terminal reach stop 4512', 'South Terminal'],
  ['en', 'next 120 to North Hills at stop 4512', 'North Hills'],
  ['en', 'next northbound 120 at stop 4512', 'northbound'],
  ['en', 'last 120 heading to the zoo tomorrow at stop 4512', 'zoo'],
  ['en', 'warn me when the 120 toward Oakwood gets to stop 4512', 'Oakwood'],
  ['es', 'cuándo pasa el 120 para el centro por la parada 4512', 'centro'],
  ['es', 'cuándo pasa el 120 en la parada 4512 hacia 27 de Febrero', '27 de Febrero'],
] as const)('parses the direction of %s "%s"', (language, transcript, direction) => {
  expect(parseVoiceCommand([transcript], language)).toMatchObject({
    line: '120',
    stop: { kind: 'code', code: '4512' },
    direction,
  });
});

test.each([
  ['en', 'how long for the 120 to arrive', null],
  ['en', 'how long for the 120 to get to Oakwood', { kind: 'name', name: 'Oakwood' }],
  ['es', 'cuánto le falta al 120 para llegar', null],
  ['es', 'cuándo viene el 120 para la parada 4512', { kind: 'code', code: '4512' }],
] as const)('finds no direction in %s "%s"', (language, transcript, stop) => {
  expect(parseVoiceCommand([transcript], language)).toEqual({
    kind: 'arrivals',
    line: '120',
    stop,
  });
});
