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
    latest, last, first, need, want, can, could, how, far, gone, already, way,
    time`),
  vehicle: definePhrases(`bus, buses, busses, tram, trams, train, trains, trolley, streetcar`),
  lineWord: definePhrases(`line, route, number, service`),
  stopWord: definePhrases(`stop, stops, station`),
  numberWord: definePhrases(`number, no, code, id`),
  unit: definePhrases(
    `minute*, min, mins, meter*, metre*, blocks, stops before, am, pm, oclock, buses`,
  ),
  /** Phrases that mark the preceding number as part of a street name. */
  month: definePhrases(`of may, of july, de`),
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
  savedPlaceWord: definePhrases(
    `saved place*, saved address*, address$, my places, the place, place called`,
  ),
  /** The names of the parked car as a place. */
  car: definePhrases(`car, parked car, where i parked`),
  /** The words that refer to the place that a tour leads to. */
  tourPlace: definePhrases(`it, this, that, this one, that one, place, the place, point, this stop,
    next place, the next place, the next one, of the tour`),
  tourWord: definePhrases(`tour, guided tour`),
  home: definePhrases(`home, house, place`),
  from: definePhrases(`from, starting at, starting from, im at, i am at`),
  /** Phrases that introduce an origin only directly after a trip phrase. */
  ambiguousFrom: definePhrases(`from`),
  to: definePhrases(`to, toward, towards`),
  destinationPrefix: definePhrases(`to, toward, towards, over, back, get, go, me, reach, walk to,
    bike to, cycle to, the, a, an, my, nearest, closest, there`),
  modes: {
    walk: definePhrases(`on foot, by foot, walking, walk`),
    bike: definePhrases(`by bike, by bicycle, on a bike, biking, cycling, bike, cycle`),
    bus: definePhrases(
      `by bus, on the bus, on a bus, by transit, by public transport, using the bus`,
    ),
  },
  ownBike: definePhrases(`on my own bike, on my own bicycle, with my own bike, with my own bicycle,
    on my bike, on my bicycle, with my bike, with my bicycle, using my own bike, by own bike`),
  stepFree: definePhrases(`without stairs, without steps, without any stairs, without any steps,
    with no stairs, with no steps, no stairs, no steps, step free, avoiding stairs, avoid stairs,
    avoiding the stairs, avoid the stairs, in a wheelchair, in my wheelchair, by wheelchair,
    with a wheelchair, wheelchair accessible, accessible, with a stroller, with a pram`),
  lessWalking: definePhrases(`with less walking, less walking, with little walking,
    without much walking, without walking much`),
  /** Phrases that start a restriction which no command supports. It lasts to the end of the sentence. */
  restriction: definePhrases(`without, except, apart from, other than, but not, instead of, avoid*,
    via, passing by, going through, stopping at, with no, unless, only if, every day, every morning,
    every week*, on weekdays, on weekends, this weekend, next week, next month, later, yesterday,
    last night`),
  /** Phrases that contain a `restriction` phrase but are none. */
  falseRestriction: definePhrases(`maybe later, without fail`),
  /** Phrases that introduce the direction of a line. */
  directionPreposition: definePhrases(`toward, towards, heading, headed, bound for,
    in the direction of`),
  /** Phrases that introduce a direction only directly after a line or a vehicle. */
  ambiguousDirectionPreposition: definePhrases(`to, going to`),
  /** Phrases that state a direction without a place. */
  unnamedDirection: definePhrases(`northbound, southbound, eastbound, westbound, inbound, outbound,
    the other way, the other direction, the opposite direction`),
  /** Phrases that follow the name of a direction. */
  directionEnd: definePhrases(`at, from, here, reach, reaches, get, gets, is, run, runs`),
  near: definePhrases(`near, nearest, closest, close, around`),
  conjunction: definePhrases(`and, and then, and also, then`),
  placePreposition: definePhrases(`at, to, near, from, in, on, for, around, by, toward, towards`),
  /** Phrases that introduce the line of a trip, as in "to the zoo on the 120". */
  linePreposition: definePhrases(`on the, on line, on bus, by line, with the, taking the`),
  pickupPreposition: definePhrases(`from, at, im at`),
  labelPreposition: definePhrases(`as, called, named, under`),
  /** Phrases that refer to the place that was just mentioned, or else to the current location. */
  thisPlace: definePhrases(`this, that, it, this place, that place, this location, this address,
    this spot, place, location, destination, the destination`),
  alightingStop: definePhrases(`get off, getting off`),
  tripDestination: definePhrases(`destination, i arrive$, we arrive$, get there`),
  /** Words that name the letter of a line such as "107 R". */
  lineLetters: new Map(Object.entries({ are: 'r', bee: 'b', en: 'n' })),
  /** Words that are a line's letter only at the end of a phrase. */
  ambiguousLetter: definePhrases(`a, i, are, s`),
  /** Spoken forms of numbers, and the plain words that replace them. */
  numberReplacements: new Map([
    [/\ba (hundred|thousand)\b/g, 'one $1'],
    [/\b(one|two|three|four|five|six|seven|eight|nine|\w+ty|\d+) (?:oh|o)\b(?! st)/g, '$1 zero'],
    [/\bone hundredth\b/g, 'hundredth'],
    [/\bzero oh\b/g, 'zero zero'],
    [/\bdouble (zero|one|two|three|four|five|six|seven|eight|nine)\b/g, '$1 $1'],
    [/\b(?:an|one|1) hour and a half\b/g, '90 minutes'],
    [/\b(?:a )?quarter of an hour\b/g, '15 minutes'],
    [/\bhalf past (\w+)/g, '$1 plus 30'],
    [/\b(?:a )?quarter past (\w+)/g, '$1 plus 15'],
    [/\b(at|by|before|after) (?:a )?quarter to (\w+)/g, '$1 $2 minus 15'],
  ]),
};
