import { definePhrases } from './phrase-set';

/** The phrases that mark, surround or spell a command's values. */
export const ENGLISH_VALUES = {
  /** Phrases that are removed at any position. */
  filler: definePhrases(`please, pls, um, umm, uh, uhh, er, erm, hmm, ochava, thanks, thank you,
    kindly, just, actually, really, for me, roughly, approximately, do me a favor`),
  /** Phrases that are removed from the start of a sentence. */
  opener:
    definePhrases(`hey, hi, hello, yo, ok, okay, alright, all right, so, well, yeah, yes, and, now,
    oh, right, good morning, excuse me, can you, could you, would you, will you, can i, i want to,
    id like to, i would like to, i need to, im ready, im, i am`),
  /** Phrases that are removed from the end of a sentence. */
  closer: definePhrases(`now, right now, today, then, asap, quickly, real quick, mate, man, cheers,
    if you can, if possible, as soon as possible, will you, would you, ok, okay, again`),
  article: definePhrases(`the, a, an, my, our`),
  screenPadding: definePhrases(`up, the, my, me, all, of, list, map, table, app, show, see, view,
    display, let, to, change`),
  /** Words that are trimmed from both ends of a stop name. */
  functionWord: definePhrases(`the, a, an, my, me, i, im, we, were, it, its, is, are, am, be,
    will, does, do, to, at, for, of, on, in, by, from, and, that, this, there, get, gets, getting,
    go, going, gonna, reach*, near, nearly, close, almost, about, approach*, stop, stops,
    stopping, corner, called, named, set, have, has, off, up, away, soon, now, today, yet, before,
    so, one, all, them, anymore, favorite, favourite, saved, usual, regular, know, see, check,
    tell, you, what, whats, with, miss, supposed, expected, pass*, take, takes, until, till, any,
    catch, here, find out, like, where, wheres, show, give, read, list, turn, switch, live,
    latest, last, first, need, want, can, could, how, far, gone, tonight, tomorrow, already, way,
    time`),
  vehicle: definePhrases(`bus, buses, busses, tram, trams, train, trains, trolley, streetcar`),
  lineWord: definePhrases(`line, route, number, service`),
  stopWord: definePhrases(`stop, stops, station`),
  numberWord: definePhrases(`number, no, code, id`),
  unit: definePhrases(
    `minute*, min, mins, meter*, metre*, blocks, stops before, am, pm, oclock, buses`,
  ),
  /** Phrases that mark the preceding number as part of a street name. */
  month: definePhrases(`of may, of july`),
  /** Nouns that can be adjacent to a stop name without a preposition. */
  namedNoun: definePhrases(`arrivals, departures, the … alarm`),
  /** Street types, which stop names often abbreviate or omit. */
  streetWord: definePhrases(`street, avenue, road, boulevard, drive, lane, place, square, highway,
    parkway, terrace, northwest, northeast, southwest, southeast, st, ave`),
  ordinals: [
    `first, 1, one`,
    `second, 2, two`,
    `third, 3, three`,
    `fourth, 4, four`,
    `fifth, 5, five`,
  ].map(definePhrases),
  optionWord: definePhrases(`the, number, option, one`),
  stopPreposition: definePhrases(`at`),
  ambiguousStopPreposition: definePhrases(`to, for, reach*, near, nearing, approach*, on, from, by,
    before, in, into, my, stop, favorite, favourite, hit, hits, past, miss`),
  here: definePhrases(`here, this stop, this bus stop, this corner, near me, nearby, around me,
    close to me, where i am, my location, current location, my current location, nearest, closest,
    close by`),
  favorite: definePhrases(
    `favorite*, favourite*, my stop, my bus stop, usual, saved, regular stop`,
  ),
  personalPlace: definePhrases(`home, house, place, work, office`),
  from: definePhrases(`from, starting at, starting from, im at, i am at`),
  /** Phrases that introduce an origin only directly after a trip phrase. */
  ambiguousFrom: definePhrases(`from`),
  to: definePhrases(`to, toward, towards`),
  destinationPrefix: definePhrases(`to, toward, towards, over, back, get, go, me, reach, walk to,
    bike to, cycle to, the, a, an, my, nearest, closest, there`),
  modes: {
    walk: definePhrases(`on foot, by foot, walking, walk`),
    bike: definePhrases(`by bike, by bicycle, on a bike, on my bike, biking, cycling, bike, cycle`),
    bus: definePhrases(
      `by bus, on the bus, on a bus, by transit, by public transport, using the bus`,
    ),
  },
  /** Words that name the letter of a line such as "107 R". */
  lineLetters: new Map(Object.entries({ red: 'r', green: 'g', are: 'r', bee: 'b', en: 'n' })),
  /** Words that are a line's letter only at the end of a phrase. */
  ambiguousLetter: definePhrases(`a, i, are, s`),
  numbers: {
    /** Each word's index is its value. */
    smallNumbers:
      `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
      fifteen sixteen seventeen eighteen nineteen`.split(/\s+/),
    /** The words for 20 to 90, in steps of 10. */
    tens: 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' '),
    /** The words for the multiples of 100, in ascending order. */
    hundreds: new Array<string>(),
    multipliers: new Map(Object.entries({ hundred: 100, thousand: 1000 })),
    /** Spoken forms, and the plain words that replace them. */
    replacements: new Map([
      [/\ba (hundred|thousand)\b/g, 'one $1'],
      [/\b(hundred|thousand) and\b/g, '$1'],
      [/\b(one|two|three|four|five|six|seven|eight|nine|\w+ty|\d+) (?:oh|o)\b/g, '$1 zero'],
      [/\bzero oh\b/g, 'zero zero'],
      [/\bdouble (zero|one|two|three|four|five|six|seven|eight|nine)\b/g, '$1 $1'],
    ]),
  },
};
