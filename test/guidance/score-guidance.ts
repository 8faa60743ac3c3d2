import type { Itinerary } from '@ochava/contract';

import { createGuidance } from '@/features/guidance/domain/advance-guidance';
import type { Announcement } from '@/features/guidance/domain/announcement';
import { MISSED_DEPARTURE_DELAY_MS } from '@/features/guidance/domain/departures';
import { evaluateGuidance } from '@/features/guidance/domain/evaluate-guidance';
import type { GuidanceState } from '@/features/guidance/domain/guidance-state';
import { addStopDetails, type NetworkData } from '@/features/guidance/domain/stop-details';

import type { RiderKind } from '../../dev/riders/rider-kinds';
import { simulateRider } from '../../dev/riders/simulate-rider';
import {
  createNumberGenerator,
  FIX_INTERVAL_SECONDS,
  generateGpsTrace,
  type TraceSample,
} from './gps-trace';
import { getTopic, isStatementTrue, STATEMENT_DELAY_SECONDS } from './judge-statements';

/** A rider's movement is evidence once it has covered this distance. */
const EVIDENCE_DISTANCE_M = 100;
const MAX_TRUTH_DELAY_SECONDS = 60;

interface Statement {
  readonly announcement: Announcement;
  readonly sample: TraceSample;
  readonly isTrue: boolean;
}

interface Replay {
  readonly samples: readonly TraceSample[];
  readonly statements: readonly Statement[];
  readonly finalState: GuidanceState;
}

/** Returns null if `itinerary` does not allow a rider of `kind`. */
export function replayRider(
  kind: RiderKind,
  itinerary: Itinerary,
  network: NetworkData,
  seed: number,
) {
  const legs = addStopDetails(createGuidance(itinerary, '', 0).state.legs, network);
  const generateNumber = createNumberGenerator(seed);
  const startMs = Math.min(...legs.map(({ start }) => Date.parse(start)));
  const journey = simulateRider(kind, { legs, lines: network.lines, startMs, generateNumber });
  if (!journey) return null;

  let state = { ...createGuidance(itinerary, 'Destination', journey.startMs).state, legs };
  const samples = generateGpsTrace(journey, generateNumber);
  const statements = samples.flatMap((sample, index) => {
    const { fix, timeMs } = sample;
    const update = evaluateGuidance(state, { fix, now: new Date(timeMs), deviceNowMs: timeMs });
    state = update.state;
    return update.announcements.map((announcement) => {
      const isTrue = samples
        .slice(Math.max(0, index - STATEMENT_DELAY_SECONDS / FIX_INTERVAL_SECONDS), index + 1)
        .some((past) => isStatementTrue(announcement, update.state, past));
      return { announcement, sample, isTrue };
    });
  });
  return { samples, statements, finalState: state };
}

type IsEvidence = (sample: TraceSample, replay: Replay) => boolean;

function hasCovered(activity: TraceSample['activity']): IsEvidence {
  return (sample) => sample.activity === activity && sample.alongM >= EVIDENCE_DISTANCE_M;
}

const isAtDestination: IsEvidence = ({ point }, { samples }) => point === samples.at(-1)?.point;

/** Without a prediction, a bus that is late by less than the delay may still come. */
const isBusOverdue: IsEvidence = ({ timeMs }, { finalState }) => {
  const departure = finalState.legs.find(({ mode }) => mode === 'bus')?.start ?? '';
  return timeMs > Date.parse(departure) + MISSED_DEPARTURE_DELAY_MS.scheduled;
};

/** For each kind of rider, the first evidence of the truth and the topics that state it. */
const TRUTHS: Record<RiderKind, readonly [IsEvidence, ...string[]]> = {
  followsPlan: [isAtDestination, 'arrived'],
  staysOnBoard: [hasCovered('ridingPastStop'), 'passedStop'],
  getsOffEarly: [hasCovered('walkingAway'), 'walkingSpeed', 'offRoute'],
  missesBus: [isBusOverdue, 'missed'],
  takesEarlierBus: [hasCovered('onPlannedLine'), 'checkVehicle'],
  takesOppositeDirection: [hasCovered('ridingAway'), 'wrongVehicle', 'offRoute'],
  walksAlongLine: [hasCovered('walkingAway'), 'walkingSpeed', 'offRoute'],
  losesSignalWhileWaiting: [isBusOverdue, 'missed'],
};

/** The delay counts only seconds with a fix, because a signal gap delivers no evidence. */
function isToldInTime(kind: RiderKind, replay: Replay): boolean {
  const [isEvidence, ...topics] = TRUTHS[kind];
  const evidenceMs = replay.samples.find((sample) => isEvidence(sample, replay))?.timeMs ?? 0;
  const statement = replay.statements.find(
    ({ announcement, sample, isTrue }) =>
      isTrue &&
      topics.includes(getTopic(announcement)) &&
      (getTopic(announcement) !== 'walkingSpeed' || sample.activity === 'walkingAway'),
  );
  const isNoticeKept =
    !topics.includes('missed') ||
    replay.finalState.disruptions.some(({ kind }) => kind === 'missed');
  if (!statement || !isNoticeKept) return false;

  const fixCount = replay.samples.filter(
    ({ fix, timeMs }) => fix && timeMs > evidenceMs && timeMs <= statement.sample.timeMs,
  ).length;
  return fixCount * FIX_INTERVAL_SECONDS <= MAX_TRUTH_DELAY_SECONDS;
}

/** Returns, per bus leg, its final approach if exactly one was announced on board before the stop. */
function listTimelyApproaches({ statements, finalState }: Replay) {
  return finalState.legs.flatMap((leg, legIndex) => {
    if (leg.mode !== 'bus') return [];
    const [first, ...repeats] = statements.flatMap(({ announcement, sample }) =>
      announcement.kind === 'finalApproach' && announcement.leg === leg
        ? { ...sample, isConditional: announcement.isConditional }
        : [],
    );
    const isTimely =
      repeats.length === 0 &&
      first?.legIndex === legIndex &&
      first.alongM > 0 &&
      first.alongM < leg.lengthM - 1;
    return isTimely ? first : null;
  });
}

/** Replays one seeded trace on each of the first `maxCount` itineraries that allow `kind`. */
export function scoreGuidance(
  kind: RiderKind,
  itineraries: readonly Itinerary[],
  network: NetworkData,
  { maxCount = Infinity, firstSeed = 1 } = {},
) {
  const replays: Replay[] = [];
  for (const [index, itinerary] of itineraries.entries()) {
    const replay =
      replays.length < maxCount && replayRider(kind, itinerary, network, firstSeed + index);
    if (replay) replays.push(replay);
  }
  const approaches = replays.flatMap(listTimelyApproaches);
  return {
    kind,
    tripCount: replays.length,
    /** The topic of the first false statement of each trip that has one. */
    falseTopics: replays.flatMap(({ statements }) => {
      const statement = statements.find(({ isTrue }) => !isTrue);
      return statement ? getTopic(statement.announcement) : [];
    }),
    /** The trips in which a rider on a crawling bus heard the notice about walking speed. */
    slowBusCount: replays.filter(({ statements }) =>
      statements.some(
        ({ announcement, sample }) =>
          getTopic(announcement) === 'walkingSpeed' && sample.activity !== 'walkingAway',
      ),
    ).length,
    toldCount: replays.filter((replay) => isToldInTime(kind, replay)).length,
    busLegCount: approaches.length,
    timelyCount: approaches.filter((approach) => approach !== null).length,
    conditionalCount: approaches.filter((approach) => approach?.isConditional).length,
  };
}

type GuidanceScore = ReturnType<typeof scoreGuidance>;

function formatShare(count: number, totalCount: number): string {
  return `${count} of ${totalCount} (${((100 * count) / totalCount).toFixed(1)}%)`;
}

export function formatTruthScore({
  kind,
  tripCount,
  falseTopics,
  toldCount,
  slowBusCount,
}: GuidanceScore) {
  return `${kind}: a false statement in ${formatShare(falseTopics.length, tripCount)} trips [${falseTopics.join(', ')}]; the truth within 60 s in ${formatShare(toldCount, tripCount)}; "walking speed" on a crawling bus in ${slowBusCount}.`;
}

export function formatApproachScore({ timelyCount, busLegCount, conditionalCount }: GuidanceScore) {
  return `"Next stop is yours" once and before the stop: ${formatShare(timelyCount, busLegCount)} bus legs, ${conditionalCount} of them with "If you are on board".`;
}
