import type { SpokenTime } from './spoken-time';

export const SCREEN_NAMES = [
  'addCard',
  'recharge',
  'cards',
  'arrivals',
  'plan',
  'tours',
  'lines',
  'alerts',
  'bikes',
  'parking',
  'taxi',
  'fares',
  'news',
  'alarms',
  'guidance',
  'settings',
  'about',
  'home',
] as const;
export type ScreenName = (typeof SCREEN_NAMES)[number];

export const TRAVEL_MODES = ['walk', 'bike', 'bus'] as const;
type TravelMode = (typeof TRAVEL_MODES)[number] | 'ownBike';

export type NearestTarget = 'stop' | 'bike' | 'dock' | 'recharge';

export type StopReference =
  /** The digits on the stop's sign. */
  | { readonly kind: 'code'; readonly code: string }
  /** A stop's name, or a favorite's label: "my work stop" has the name "work". */
  | { readonly kind: 'name'; readonly name: string }
  /** "My stop" or "my favorite", without a label. */
  | { readonly kind: 'favorite' }
  /** A stop of the running trip, as in "where I get off" or "my destination". */
  | { readonly kind: 'trip'; readonly role: 'alighting' | 'destination' }
  | { readonly kind: 'here' };

/** A value that the rider did not say is null. */
export interface LineAndStop {
  /** The line as spoken, such as "120", "107 R", "122 green" or "Blue". */
  readonly line: string | null;
  readonly stop: StopReference | null;
}

export interface DirectedLineAndStop extends LineAndStop {
  /** A headsign, a stop or a place ahead, or words such as "northbound". */
  readonly direction?: string;
}

export interface ArrivalsValues extends DirectedLineAndStop {
  /** Set for "Has the 120 passed?" */
  readonly isPassageQuestion?: true;
  /** Set for "How long?", which can also be about the running trip. */
  readonly isSubjectOmitted?: true;
}

/** The rider's stored trip options apply to every option that is absent. */
export interface SpokenTripOptions {
  readonly mode?: TravelMode | null;
  readonly stepFree?: true;
  readonly lessWalking?: true;
}

export interface TimetableValues extends DirectedLineAndStop {
  /** Null requests the departures at `time` or, without an hour, a summary of the day. */
  readonly edge: 'first' | 'last' | null;
  readonly time?: SpokenTime;
}

export interface TripValues extends SpokenTripOptions {
  readonly destination: string | null;
  /** The origin's name, or null for the current location. */
  readonly origin: string | null;
  readonly time?: SpokenTime;
}

export interface AlarmSelection extends LineAndStop {
  readonly isAll: boolean;
  /** True if the rider said "reminder" and not "alarm". */
  readonly isReminder: boolean;
}

type PlainCommandKind =
  | 'startGuidance'
  | 'endGuidance'
  /** Requests the progress of the running trip, as in "How many stops are left?" */
  | 'tripStatus'
  /** Plans from the current location to the running trip's destination, as in "New plan". */
  | 'replanTrip'
  | 'balance'
  | 'listAlarms'
  /** Requests the saved places and the favorite stops. */
  | 'listSaved'
  | 'fares'
  | 'taxiFare'
  | 'news'
  | 'tours'
  | 'skipTourPlace'
  | 'parkedCar'
  | 'forgetCar'
  | 'cancelTaxi'
  | 'taxiStatus'
  | 'whereAmI'
  | 'repeat'
  /** Requests the rest of the last list. */
  | 'more'
  | 'help'
  | 'yes'
  /** Declines a question. It also covers "never mind". */
  | 'no'
  /** A negated command, such as "don't cancel my taxi". */
  | 'negated'
  | 'unknown';

export type CompleteCommand =
  | ({ readonly kind: 'arrivals' } & ArrivalsValues)
  | ({ readonly kind: 'setAlarm' } & DirectedLineAndStop)
  | ({ readonly kind: 'timetable' } & TimetableValues)
  | ({ readonly kind: 'cancelAlarm' } & AlarmSelection)
  | ({ readonly kind: 'planTrip' | 'remindToLeave' } & TripValues)
  /** Plans the selected trip again with other options, as in "without stairs". */
  | ({ readonly kind: 'refineTrip' } & SpokenTripOptions)
  /** "Which buses go to the zoo?" or, with a line, "Does the 120 go to the zoo?" */
  | { readonly kind: 'linesToPlace'; readonly line: string | null; readonly place: string | null }
  /** A null `stop` or `place` means "this stop" or "this place". */
  | {
      readonly kind: 'saveStop';
      readonly stop: StopReference | null;
      readonly label: string | null;
    }
  | { readonly kind: 'savePlace'; readonly place: string | null; readonly label: string | null }
  /** `name` is a saved place's title, or a favorite's label, name or number. */
  | { readonly kind: 'deleteSaved'; readonly name: string | null; readonly isStop: boolean }
  /** An absent or null `place` means the current location. */
  | { readonly kind: 'orderTaxi' | 'parkingRate'; readonly place?: string | null }
  /** A null `place` means the current location. */
  | { readonly kind: 'parkCar'; readonly place: string | null }
  /** `name` is a part of a tour's title, or its number in the list. */
  | { readonly kind: 'startTour'; readonly name: string | null }
  /** `offset` is a number of steps in `SPEECH_RATES`. */
  | { readonly kind: 'changeSpeechRate'; readonly offset: -1 | 1 }
  | { readonly kind: 'alerts'; readonly line: string | null }
  /** Requests a line's route, as in "Where does the 120 go?" */
  | { readonly kind: 'lineRoute'; readonly line: string }
  | { readonly kind: 'nearest'; readonly target: NearestTarget; readonly place?: string }
  /** "Open the news" only opens the screen; "show me the news" is the `news` command. */
  | { readonly kind: 'openScreen'; readonly screen: ScreenName }
  | { readonly kind: PlainCommandKind };

/** A command whose sentence has further words that change its meaning. */
export interface PartialCommand {
  readonly kind: 'partial';
  readonly command: CompleteCommand;
  readonly unparsedText: string;
}

export type VoiceCommand = CompleteCommand | PartialCommand;

const STATE_CHANGING_KINDS: readonly VoiceCommand['kind'][] = [
  'setAlarm',
  'cancelAlarm',
  'startGuidance',
  'endGuidance',
  'orderTaxi',
  'cancelTaxi',
  'startTour',
  'skipTourPlace',
  'parkCar',
  'forgetCar',
  'saveStop',
  'savePlace',
  'deleteSaved',
  'changeSpeechRate',
  'remindToLeave',
  'yes',
];

export function isStateChanging({ kind }: VoiceCommand): boolean {
  return STATE_CHANGING_KINDS.includes(kind);
}

/**
 * Returns whether the sentence of `command` may only state a value for an open question. A bare number
 * or corner is also the command for the arrivals at that stop.
 */
export function isPossibleValue(command: VoiceCommand): boolean {
  const { kind } = command.kind === 'partial' ? command.command : command;
  return kind === 'unknown' || kind === 'arrivals';
}
