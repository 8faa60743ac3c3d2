import { parseVoiceCommand } from './parse-voice-command';

test.each([
  ['en', 'any detours tomorrow', 'tomorrow'],
  ['en', 'order a taxi for 8 pm', 'for 8 pm'],
  ['en', 'order a taxi to the aquarium', 'aquarium'],
  ['en', 'cancel all alarms except Oakwood', 'except Oakwood'],
  ['en', 'cancel my alarm and order a taxi', 'and order a taxi'],
  ['en', 'take me to the zoo avoiding the bridge', 'avoiding the bridge'],
  ['en', 'take me to the zoo on the 120', 'on the 120'],
  ['en', 'warn me 10 minutes before the 120 comes', '10 minutes before the 120'],
  ['es', 'cuándo pasa el 120 y el 107', '107'],
  ['es', 'avisame en la parada 4512 hacia el centro', 'centro'],
  ['es', 'avisame diez minutos antes', '10 minutos'],
  ['es', 'el 120 tiene rampa', 'rampa'],
  ['es', 'pedime un taxi a la terminal', 'terminal'],
  ['es', 'hay cortes en Alamos', 'Alamos'],
  ['es', 'despertame todos los días en la parada 4512', 'todos los días en la parada 4512'],
] as const)('reports the unparsed words of %s "%s"', (language, transcript, unparsedText) => {
  expect(parseVoiceCommand([transcript], language)).toMatchObject({
    kind: 'partial',
    unparsedText,
  });
});

const CREATION_PARTS = {
  en: [
    ['', 'please', 'never mind,', 'forget it,', 'don’t forget to', 'cancel that and', 'stop,'],
    [
      ...['set an alarm', 'set a stop alarm', 'add a new stop alarm', 'I need an alarm', 'wake me'],
      ...[
        'create a reminder',
        'remind me to leave',
        'order a taxi',
        'I want a cab',
        'save this stop',
      ],
      ...['save this place as work', 'start guidance', 'turn on the alarm'],
    ],
    [
      '',
      'at stop 4512',
      'at Clear Lake',
      'for the drop off',
      'at End Street',
      'to drop me at the zoo',
    ],
    ['', 'so I don’t forget', 'in case they cancel the bus', 'and then stop the music', 'for all'],
  ],
  es: [
    ['', 'por favor', 'olvidalo,', 'no te olvides,', 'cancelá eso y', 'basta,'],
    [
      ...[
        'poné una alarma',
        'quiero una alarma',
        'creá un recordatorio',
        'avisame',
        'activá la alarma',
      ],
      ...['avisame cuándo salir', 'pedime un taxi', 'necesito un remis', 'guardá esta parada'],
      ...['guardá este lugar como casa', 'iniciar guía'],
    ],
    ['', 'en la parada 4512', 'en Agua Limpia', 'para sacar turno', 'en la terminal'],
    [
      '',
      'para no olvidarme',
      'así no me olvido',
      'por si cancelan el bondi',
      'y apagá la pantalla',
    ],
  ],
};

test.each(['en', 'es'] as const)(
  'no %s phrase that creates something deletes anything',
  (language) => {
    const transcripts = CREATION_PARTS[language].reduce((starts, phrases) =>
      starts.flatMap((start) => phrases.map((phrase) => `${start} ${phrase}`)),
    );

    const deletingTranscripts = transcripts.filter((transcript) => {
      const { kind } = parseVoiceCommand([transcript], language);
      return ['cancelAlarm', 'cancelTaxi', 'endGuidance'].includes(kind);
    });

    expect(deletingTranscripts).toEqual([]);
  },
);

test.each([
  ['en', 'set a stop alarm'],
  ['en', 'set an alarm so I don’t forget'],
  ['es', 'poné una alarma para no olvidarme'],
] as const)('%s "%s" sets an alarm', (language, transcript) => {
  expect(parseVoiceCommand([transcript], language)).toEqual({
    kind: 'setAlarm',
    line: null,
    stop: null,
  });
});
