import { definePhrases } from './phrase-set';

/** The phrases of days and times. */
export const ENGLISH_TIMES = {
  /** Each index is the number of days from today. */
  days: [`today`, `tomorrow, for tomorrow`, `the day after tomorrow, day after tomorrow`].map(
    definePhrases,
  ),
  /** Sunday is first. A bare weekday inside a sentence may be part of a name. */
  weekdays: 'sunday monday tuesday wednesday thursday friday saturday'
    .split(' ')
    .map((day) =>
      definePhrases(`on ${day}*, next ${day}, this ${day}, for ${day}, ${day}$, ${day} (at)`),
    ),
  morning:
    definePhrases(`am$, am (tomorrow|today|on|next|to|at|from), in the morning, this morning, morning$,
    morning (at|by)`),
  evening: definePhrases(`pm, in the afternoon, in the evening, at night, tonight,
    this afternoon, this evening, afternoon$, evening$, night$, afternoon (at|by),
    evening (at|by), night (at|by)`),
  /** The words of `evening` after which 12 to 4 mean the hours after midnight. */
  night: definePhrases(`night, tonight`),
  noon: definePhrases(`noon, midday`),
  clockPreposition: definePhrases(`at, by, before, after, around, for`),
  /** Prepositions that also introduce a stop, a line or an address. */
  ambiguousClockPreposition: definePhrases(`at, by, for, around`),
  /** Completes a bare time. It must be no `ambiguousClockPreposition`. */
  defaultClockPreposition: 'after',
  clockSuffix: definePhrases(`oclock, sharp`),
  plus: definePhrases(`plus`),
  minus: definePhrases(`minus`),
  half: definePhrases(`half`),
  numberWords: new Map(
    Object.entries({ a: '1', an: '1', half: '30', noon: '12', midday: '12', midnight: '24' }),
  ),
  delayPreposition: definePhrases(`in, within`),
  minuteUnit: definePhrases(`minutes, minute, mins, min`),
  hourUnit: definePhrases(`hours, hour, an hour`),
  /** Verbs that belong to the time that follows them. */
  verb: definePhrases(`leaving, departing, and leave, arriving, and arrive, to arrive,
    getting there, and get there, to get there, and be there, to be there`),
  deadlinePreposition: definePhrases(`by`),
  departure: definePhrases(`leav*, depart*, after`),
  /** Phrases that make a time the latest acceptable one. */
  deadline: definePhrases(`before, arrive, arriving, be at, be in, be there, be home, get there,
    getting there`),
};
