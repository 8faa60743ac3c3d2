export const RIDER_KINDS = [
  'followsPlan',
  'staysOnBoard',
  'getsOffEarly',
  'missesBus',
  'takesEarlierBus',
  'takesOppositeDirection',
  'walksAlongLine',
  'losesSignalWhileWaiting',
] as const;
export type RiderKind = (typeof RIDER_KINDS)[number];
