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
type TravelMode = (typeof TRAVEL_MODES)[number];

export type NearestTarget = 'stop' | 'bike' | 'dock' | 'recharge';

export type StopReference =
  /** The digits on the stop's sign. */
  | { readonly kind: 'code'; readonly code: string }
  /** A stop's name, or a favorite's label: "my work stop" has the name "work". */
  | { readonly kind: 'name'; readonly name: string }
  /** "My stop" or "my favorite", without a label. */
  | { readonly kind: 'favorite' }
  | { readonly kind: 'here' };

/** A value that the rider did not say is null. */
export interface LineAndStop {
  /** The line's short name, such as "120", "107 R" or "D6". */
  readonly line: string | null;
  readonly stop: StopReference | null;
}

export interface TripValues {
  readonly destination: string | null;
  /** The origin's name, or null for the current location. */
  readonly origin: string | null;
  readonly mode: TravelMode | null;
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
  | 'fares'
  | 'parkingRate'
  | 'news'
  | 'orderTaxi'
  | 'cancelTaxi'
  | 'taxiStatus'
  | 'whereAmI'
  | 'repeat'
  | 'help'
  | 'yes'
  /**
   * Declines a question. It also covers "never mind" and a negated command such as "don't cancel my
   * taxi".
   */
  | 'no'
  | 'unknown';

export type VoiceCommand =
  | ({ readonly kind: 'arrivals' | 'setAlarm' } & LineAndStop)
  | ({ readonly kind: 'cancelAlarm'; readonly isAll: boolean } & LineAndStop)
  | ({ readonly kind: 'planTrip' } & TripValues)
  | { readonly kind: 'alerts'; readonly line: string | null }
  /** Requests a line's route, as in "Where does the 120 go?" */
  | { readonly kind: 'lineRoute'; readonly line: string }
  | { readonly kind: 'nearest'; readonly target: NearestTarget }
  /** "Open the news" only opens the screen; "show me the news" is the `news` command. */
  | { readonly kind: 'openScreen'; readonly screen: ScreenName }
  | { readonly kind: PlainCommandKind };

const STATE_CHANGING_KINDS: readonly VoiceCommand['kind'][] = [
  'setAlarm',
  'cancelAlarm',
  'startGuidance',
  'endGuidance',
  'orderTaxi',
  'cancelTaxi',
  'yes',
];

export function isStateChanging({ kind }: VoiceCommand): boolean {
  return STATE_CHANGING_KINDS.includes(kind);
}
