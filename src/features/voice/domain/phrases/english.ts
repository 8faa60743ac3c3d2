import { definePhrases } from './phrase-set';

/** The phrases that select a command. */
export const ENGLISH_INTENTS = {
  yes: definePhrases(`yes, yeah, yep, yup, sure, ok, okay, alright, all right, correct, confirm*,
    go ahead, go for it, do it, order it, book it, of course, absolutely, definitely, thats right,
    sounds good, affirmative, fine, perfect`),
  no: definePhrases(`no, nope, nah, cancel, stop, never mind, nevermind, forget it, not now, not yet,
    nothing, negative, quiet, be quiet, close, exit, go back, back, thats all, keep it, leave it, wait`),
  negation: definePhrases(`dont, do not, not, never, didnt, shouldnt, wont, no need`),
  /** Negative phrases that ask for an action. */
  falseNegation: definePhrases(`dont let me, do not let me, so i dont, dont want to miss,
    dont forget, never mind, not to miss`),
  howTo: definePhrases(`how do i, how do you, how can i, how to, how does, how do … work,
    what happens if, what if, should i`),
  statusQuestion:
    definePhrases(`did i, did you, have i, do i have, is there, are there, is my, is the,
    are my, was my, has my, what alarm*, which alarm*, what reminder*, how many, any alarm*, list,
    read, show, check, tell me my, tell me about, what are, whats my, active, current, pending`),
  pastQuestion: definePhrases(`did i, did you, have i, have you, why, i already`),
  create:
    definePhrases(`set, add, create, make, put, new, start, need, want, like, give me, turn on,
    schedule, activate, an alarm, a reminder`),
  help: definePhrases(`help, what can i say, what can you do, what can i ask, what can i do, commands,
    what do you do, how does this work, how do i use, options, instructions, what should i say,
    what do i say, what … can i say, what … can i ask, what … you understand, what … able to do,
    dont know what to say, examples, what else can, what can this`),
  repeat: definePhrases(`repeat, say … again, come again, one more time, once more, what was that,
    what did you … say, pardon, didnt catch, didnt hear, didnt get that, didnt understand,
    did not hear, did not catch, couldnt hear, missed that, that again, it again, tell me again`),
  again: definePhrases(`again, what, huh, sorry, say what`),
  whereAmI: definePhrases(`where am i, where are we, where i am, where we are, where … am i,
    my location, current location, my position, current position, what street, which street,
    what corner, what intersection, what address, im lost, i am lost, locate me, what neighborhood`),
  cancel: definePhrases(`cancel, delete, remove, clear, turn off, turn … off, switch off,
    switch … off, shut off, disable, deactivate, dismiss, drop, scrap, kill, erase, get rid of,
    call off, call … off, forget, never mind, nevermind, stop the, stop my, stop all, stop that,
    stop alarm*, unset, wipe, ditch, scratch, abort, silence, take off`),
  unwanted: definePhrases(`dont need the, dont need my, dont need that, dont need a, dont need any,
    do not need the, do not need a, dont want the, dont want that, dont want my, do not want the,
    no longer need, no longer want, wont need, wont be needing, no more, dont need it`),
  all: definePhrases(`all, every, everything, both, alarms, reminders`),
  alarm: definePhrases(`alarm, alarms, reminder, reminders, wake up call, set an alert`),
  alarmPlural: definePhrases(`alarms, reminders`),
  notify:
    definePhrases(`wake me, alert me, warn me, notify me, remind me, ping me, buzz me, nudge me,
    ring when, beep when, vibrate when, heads up, let me miss, want to miss,
    give me a shout, give me a buzz, give me a nudge, let me know before`),
  /** A request for an alarm only together with `approach`. */
  tellWhen: definePhrases(`tell me when, let me know when, let me know once, let me know as`),
  approach: definePhrases(`close, near, nearby, nearly, nearing, almost, about to, approach*, away,
    i get, we get, i reach, we reach, i arrive, we arrive, im at, were at`),
  taxi: definePhrases(`taxi, taxis, cab, cabs, taxicab, my driver, the driver, my ride, me a car,
    me a ride, order a car, book a ride, call a car`),
  taxiStatus:
    definePhrases(`where is, wheres, how long, how far, how much longer, when, whens, status,
    plate, eta, on its way, on the way, coming, yet, arrived, check, did i, is my, has my, was my`),
  guidance:
    definePhrases(`guidance, guiding, navigation, navigating, nav, trip, journey, directions,
    route, guide, turn by turn`),
  start: definePhrases(
    `start, begin, launch, resume, turn on, activate, kick off, go ahead, enable`,
  ),
  end: definePhrases(`stop, end, finish, quit, exit, done with, enough`),
  depart:
    definePhrases(`lets go, go, start, begin, guide me, guide me there, take me there, navigate,
    lets get going, lead the way, ready, ready to go, walk me through it, talk me through it,
    lets start, lets roll, guide me step by step`),
  tripStatus:
    definePhrases(`how many … stops, stops left, next stop, do i get off, should i get off,
    there yet, whats next, next step, next instruction, how much further, how much farther,
    when will i arrive, when do i arrive, when do we arrive, when will i get there, trip status`),
  balance:
    definePhrases(`balance, balances, credit, funds, money, how much do i have$, how much do i have (left),
    how much have i, left on my, whats on my card*, rides … left, trips … left, have enough,
    check my card*, card … empty, card … low`),
  /** A request for the balance only if the sentence names no fare. */
  weakBalance: definePhrases(
    `how much* … card*, on my … card*, on the card*, how much … left, card* … left`,
  ),
  recharge:
    definePhrases(`recharg*, top up, topup, top … up, reload*, refill*, add money, add credit,
    add funds, add value, put money, put … money, load … card, load money, charge my card, buy credit`),
  dock: definePhrases(`dock*, return* … bike, return* … bicycle, drop … bike, drop … bicycle,
    leave … bike, leave … bicycle, park … bike, park … bicycle, bike back, bike return, bike parking,
    free slot*, empty slot*`),
  bike: definePhrases(`bike, bikes, bicycle*, bikeshare, cycle, cycles, ebike*`),
  parking: definePhrases(`parking, park here, to park, i park, park my, park the, meter, the meters,
    metered`),
  fares: definePhrases(`fare, fares, price, prices, pricing, cost, costs, ticket*, how much is,
    how muchs, how much are, how much for, how much to, how much do i pay, rates, day pass, charge`),
  news: definePhrases(`news, headline*, whats new, anything new, announcement*, whats the latest,
    latest updates`),
  alerts: definePhrases(`alert, alerts, detour*, divert*, diversion*, disrupt*, cut, cuts, closure*,
    closed, delays, delay, delayed, problem*, issue*, service change*, service status, service update*,
    advisor*, rerout*, suspend*, interrupt*, strike, incident*, running normal*, running ok*,
    running fine, running today, running as, still running, wrong with, going on with, up with,
    status of, affect*, outage*, trouble, changes`),
  nearest: definePhrases(
    `nearest, closest, nearby, near, close, around, where, wheres, find, how far`,
  ),
  superlative: definePhrases(`nearest, closest`),
  timeQuestion: definePhrases(`when, whens, next, arrivals, how long`),
  lineRoute:
    definePhrases(`where does … go, route of, route for, route does, what route, whats the route,
    the route, path, map, what stops, which stops, stops on, stops of, stops for, show line,
    show me line, open, about line`),
  arrival:
    definePhrases(`when, whens, arriv*, next, coming, come, comes, due, eta, how long, how soon,
    how much longer, how many minutes, what time does, what time will, what time is (the),
    time is (line), times, depart*, schedule*, timetable, wait*, leave,
    leaves, leaving, show up, showing up, pull* in, upcoming`),
  /** What follows is a destination, whatever words it contains. */
  trip: definePhrases(`take me, get me to, get me (home), get me (from), bring me, guide me, lead me,
    walk me, route me, direct me, navigate, navigation to, guidance to, directions, i get to, we get to,
    i get (from), i get (home), i get back, i get over, i get down to, you get to, how to get, i go, i reach,
    i walk, i bike, i cycle, i travel, want to go, wanna go, need to go, have to go, like to go, gotta go,
    got to go, want to get to, wanna get to, need to get to, have to get to, like to get to, gotta get to,
    trying to get, need to be at, way to, way (from), way (home), trip to, trip (from), route to, route (from), route (home),
    journey to, journey (from), to get (from), to get (home), to cycle to, to bike to, to walk to,
    it take to get, take me to get, long to get to, ride a bike to, lets go to, take a bus to,
    im going to, im heading, im headed, plan … trip, plan … route,
    plan … journey, takes me, gets me, i take to, i take for`),
  /** Introduces a destination only if no other command matches. */
  weakTrip:
    definePhrases(`go to, goes to, going to, get to, head to, heading to, travel to, walk to,
    bike to, cycle to, ride to, bus to, how do i get, how can i get, need to get, want to get,
    lets go, visit, plan`),
  /** The rider's home, not the Home screen. */
  tripHome: definePhrases(
    `to go home, wanna go home, gotta go home, i go home, my home, lets go home`,
  ),
  open: definePhrases(`open, go to, go back to, back to, return to, switch to, bring up, pull up,
    launch, take me to, take me back to, navigate to, jump to, go`),
  question: definePhrases(`what, which, who, where, how`),
  screenWord: definePhrases(`screen, page, section, tab, menu`),
};

export const ENGLISH_SCREENS = {
  addCard: definePhrases(`add … card, link … card, scan … card, register … card, new card`),
  recharge: definePhrases(`recharge, recharge point*, top up point*, recharge locations`),
  cards: definePhrases(`card, cards, transit card*, bus card*, wallet`),
  arrivals: definePhrases(`arrivals, stops, favorites, favourites, favorite stops`),
  plan: definePhrases(`plan trip, planner, trip planner, journey planner, route planner,
    trip planning, planning`),
  tours: definePhrases(`tour, tours, city tours, sightseeing`),
  lines: definePhrases(`lines, line, bus lines, routes, bus routes`),
  alerts: definePhrases(`alerts, service alerts, detours`),
  bikes: definePhrases(
    `bike, bikes, bicycles, bike stations, bike paths, bike lanes, public bikes`,
  ),
  parking: definePhrases(`parking, parking zones`),
  taxi: definePhrases(`taxi, taxis`),
  fares: definePhrases(`fare, fares, prices`),
  news: definePhrases(`news`),
  alarms: definePhrases(`alarm, alarms`),
  guidance: definePhrases(`guidance, navigation`),
  settings: definePhrases(`setting*, preferences, configuration, speech rate, language`),
  about: definePhrases(`about, about the app, credits`),
  home: definePhrases(`home, homepage, main, start`),
};

/** The phrases that mark, surround or spell a command's values. */
export const ENGLISH_VALUES = {
  /** Removed wherever it stands. */
  filler: definePhrases(`please, pls, um, umm, uh, uhh, er, erm, hmm, ochava, thanks, thank you,
    kindly, just, actually, really, for me`),
  /** Removed from the start of a sentence. */
  opener:
    definePhrases(`hey, hi, hello, yo, ok, okay, alright, all right, so, well, yeah, yes, and, now,
    oh, right, good morning, excuse me, can you, could you, would you, will you, can i, i want to,
    id like to, i would like to, i need to, im ready, im, i am`),
  /** Removed from the end of a sentence. */
  closer: definePhrases(`now, right now, today, then, asap, quickly, real quick, mate, man, cheers,
    if you can, if possible, as soon as possible, will you, would you, ok, okay, again`),
  article: definePhrases(`the, a, an, my, our`),
  screenPadding: definePhrases(`up, the, my, me, all, of, list, map, table, app, show, see, view,
    display, let, to, change`),
  /** Never the first or last word of a stop's name. */
  functionWord:
    definePhrases(`the, a, an, my, me, i, im, we, were, it, its, is, are, am, be, will, does,
    do, to, at, for, of, on, in, by, from, and, that, this, there, get, gets, getting, go, going, gonna,
    reach*, near, nearly, close, almost, about, approach*, stop, stops, stopping, corner, called, named,
    set, have, has, off, up, away, soon, now, today, yet, before, so, one, all, them, anymore, favorite,
    favourite, saved, usual, regular, know, see, check, tell, you, what, whats, with, miss, supposed,
    expected, pass*, take, takes, until, till, any, catch, here, find out, like, where, wheres, show, give, read, list, turn,
    switch, live, latest, last, first, need, want, can, could, how, far`),
  vehicle: definePhrases(`bus, buses, busses, tram, trams, train, trains, trolley, streetcar`),
  lineWord: definePhrases(`line, route, number, service`),
  stopWord: definePhrases(
    `stop, stops, station, catch the bus, catch a bus, get the bus, get a bus`,
  ),
  numberWord: definePhrases(`number, no, code, id`),
  unit: definePhrases(
    `minute*, min, mins, meter*, metre*, blocks, stops before, am, pm, oclock, buses`,
  ),
  /** Makes the number before it part of a street's name. */
  month: definePhrases(`of may, of july`),
  /** A stop's name can stand beside these without a preposition. */
  namedNoun: definePhrases(`arrivals, departures, the … alarm`),
  /** Timetables abbreviate or omit these. */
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
  weakStopPreposition:
    definePhrases(`to, for, reach*, near, nearing, approach*, on, from, by, before,
    in, into, my, stop, favorite, favourite, hit, hits`),
  here: definePhrases(`here, this stop, this bus stop, this corner, near me, nearby, around me,
    close to me, where i am, my location, current location, my current location, nearest, closest,
    close by`),
  favorite: definePhrases(
    `favorite*, favourite*, my stop, my bus stop, usual, saved, regular stop`,
  ),
  from: definePhrases(`from, starting at, starting from, im at, i am at`),
  /** Introduces an origin only directly after a trip phrase. */
  weakFrom: definePhrases(`from`),
  to: definePhrases(`to, toward, towards`),
  destinationPrefix:
    definePhrases(`to, toward, towards, over, back, get, go, me, reach, walk to, bike to,
    cycle to, the, a, an, my,
    nearest, closest`),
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
    /** From 20, in steps of 10. */
    tens: 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' '),
    /** From 100, in steps of 100. */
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
