import { parseVoiceCommand } from './parse-voice-command';
import { resolveSpokenTime } from './spoken-time';

/** A Wednesday. */
const NOW = new Date('2026-03-04T09:41:00Z');

test.each([
  ['en', 'be at the terminal by 8 tomorrow', '03-05T08:00', true],
  ['en', 'take me to the terminal at 8', '03-04T20:00', false],
  ['en', 'take me to the terminal tomorrow at 5:30 p.m.', '03-05T17:30', false],
  ['en', 'take me to the terminal at eight thirty am', '03-05T08:30', false],
  ['en', 'take me to the terminal on Friday at noon', '03-06T12:00', false],
  ['en', 'take me to the terminal in half an hour', '03-04T10:11', false],
  ['es', 'tengo que estar en la terminal mañana a las ocho', '03-05T08:00', true],
  ['es', 'llevame a la terminal a las ocho y media de la mañana', '03-05T08:30', false],
  ['es', 'quiero ir a la terminal pasado mañana a las 3 menos cuarto', '03-06T14:45', false],
  ['es', 'llevame a la terminal el lunes antes de las 18:15', '03-09T18:15', true],
  ['es', 'llevame a la terminal dentro de dos horas', '03-04T11:41', false],
  ['en', 'take me to the terminal at half past ten', '03-04T10:30', false],
  ['en', 'be at the terminal by a quarter to eleven', '03-04T10:45', true],
  ['en', 'take me to the terminal in an hour and a half', '03-04T11:11', false],
  ['en', 'take me to the terminal tonight at 1', '03-05T01:00', false],
  ['es', 'llevame a la terminal a las doce de la noche', '03-05T00:00', false],
  ['es', 'llevame a la terminal a las doce de la mañana', '03-04T12:00', false],
  ['es', 'llevame a la terminal a la una menos cuarto', '03-04T12:45', false],
  ['es', 'llevame a la terminal en un cuarto de hora', '03-04T09:56', false],
] as const)('parses the time of %s "%s"', (language, transcript, expectedTime, isDeadline) => {
  const command = parseVoiceCommand([transcript], language);
  const time = command.kind === 'planTrip' ? command.time : undefined;

  expect(command).toMatchObject({ destination: 'terminal', time: { isDeadline } });
  expect(time && resolveSpokenTime(time, NOW, 'UTC')).toEqual(new Date(`2026-${expectedTime}Z`));
});

test.each([
  ['2026-03-04T23:00Z', undefined],
  ['2026-03-05T00:30Z', 'night'],
] as const)('at %s, one o’clock with the period %s is the coming one', (now, period) => {
  const time = { clockMinute: 60, period, isDeadline: false };

  expect(resolveSpokenTime(time, new Date(now), 'UTC')).toEqual(new Date('2026-03-05T01:00Z'));
});

test.each([
  ['en', 'I have to be at 12 Oak Street'],
  ['en', 'the 120 at 1230'],
  ['es', 'llevame a Domingo Funes'],
] as const)('%s "%s" has no time', (language, transcript) => {
  expect(parseVoiceCommand([transcript], language)).not.toHaveProperty('time');
});
