import type { ENGLISH_TIMES } from './english-times';
import { definePhrases } from './phrase-set';

export const SPANISH_TIMES: typeof ENGLISH_TIMES = {
  days: [`hoy, de hoy`, `manana, de manana, para manana`, `pasado manana, para pasado manana`].map(
    definePhrases,
  ),
  weekdays: 'domingo lunes martes miercoles jueves viernes sabado'.split(' ').map((day) =>
    definePhrases(`el ${day}, del ${day}, los ${day}*, de los ${day}*, este ${day},
      el proximo ${day}, el ${day} que viene, para el ${day}`),
  ),
  morning: definePhrases(`am, de la manana, por la manana, a la manana, en la manana, esta manana,
    de la madrugada, a la madrugada, temprano`),
  evening: definePhrases(`pm, de la tarde, por la tarde, a la tarde, en la tarde, esta tarde,
    de la noche, por la noche, a la noche, en la noche, esta noche, de esta noche, de noche,
    del mediodia`),
  night: definePhrases(`noche`),
  noon: definePhrases(`mediodia, 12 de la manana, doce de la manana`),
  clockPreposition: definePhrases(`a las, a la (una), para las, para la (una), antes de las,
    antes de la (una), despues de las, a partir de las, a eso de las, tipo, al (mediodia),
    antes del (mediodia), a (medianoche), a la (medianoche)`),
  ambiguousClockPreposition: definePhrases(`tipo`),
  defaultClockPreposition: 'a las',
  clockSuffix: definePhrases(`en punto, horas, hs`),
  plus: definePhrases(`y`),
  minus: definePhrases(`menos`),
  half: definePhrases(`media`),
  numberWords: new Map(
    Object.entries({
      un: '1',
      una: '1',
      cuarto: '15',
      media: '30',
      mediodia: '12',
      medianoche: '24',
    }),
  ),
  delayPreposition: definePhrases(`en, dentro de`),
  minuteUnit: definePhrases(`minutos, minuto, min`),
  hourUnit: definePhrases(`horas, hora`),
  verb: definePhrases(`saliendo, salgo, y salir, llegando, y llegar, para llegar, para estar,
    y estar`),
  deadlinePreposition: definePhrases(`para`),
  departure: definePhrases(`sal*, despues, partir`),
  deadline: definePhrases(`antes de, antes del, estar, llegando, para llegar, y llegar, que llegar,
    quiero llegar, necesito llegar, debo llegar`),
};
