import { parseVoiceCommand } from './parse-voice-command';

test.each([
  ['en', 'has the 120 passed', null],
  ['en', 'has the 120 gone by yet', null],
  ['en', 'has the 120 left', null],
  ['en', 'did I miss the 120 at stop 4512', { kind: 'code', code: '4512' }],
  ['es', '¿Ya pasó el 120?', null],
  ['es', '¿Pasó el 120?', null],
  ['es', '¿Se fue el 120?', null],
  ['es', '¿El 120 por Mitre ya pasó?', { kind: 'name', name: 'Mitre' }],
] as const)('%s "%s" asks whether the line has passed', (language, transcript, stop) => {
  expect(parseVoiceCommand([transcript], language)).toEqual({
    kind: 'arrivals',
    line: '120',
    stop,
    isPassageQuestion: true,
  });
});

test.each([
  ['en', 'when does the 120 pass'],
  ['es', 'cuándo pasa el 120 por Paso'],
] as const)('%s "%s" asks for the next arrivals only', (language, transcript) => {
  expect(parseVoiceCommand([transcript], language)).not.toHaveProperty('isPassageQuestion');
});
