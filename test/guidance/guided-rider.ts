import type { Itinerary } from '@ochava/contract';

import type { Alarm } from '@/features/alarms/domain/alarm';
import type { AlarmEvent } from '@/features/alarms/domain/alarm-triggers';
import { createGuidance } from '@/features/guidance/domain/advance-guidance';
import type { Announcement, GuidanceUpdate } from '@/features/guidance/domain/announcement';
import { applyServiceData, type ServiceData } from '@/features/guidance/domain/disruptions';
import { evaluateGuidance } from '@/features/guidance/domain/evaluate-guidance';
import { createDefaultGuidanceAlarms } from '@/features/guidance/domain/guidance-alarms';
import type { GuidanceState } from '@/features/guidance/domain/guidance-state';
import { evaluateAlarms } from '@/features/trip-monitor/domain/evaluate-alarms';

import { BUS_ITINERARY, type GridPosition, START_MS, toGridPoint } from './grid-itinerary';
import { getTopic } from './judge-statements';

const FIX_INTERVAL_MS = 2000;
const METERS_PER_SECOND = { walk: 1.25, ride: 5 };

/** Drives the guidance and alarm rules with exact fixes, and records what they report. */
export class GuidedRider {
  state: GuidanceState;
  alarms: readonly Alarm[];
  readonly announcements: Announcement[];
  readonly alarmEvents: AlarmEvent[] = [];
  private position: GridPosition;
  private timeMs = START_MS;

  constructor(itinerary: Itinerary, position: GridPosition) {
    const { state, announcements } = createGuidance(itinerary, 'Museum', START_MS);
    this.state = state;
    this.announcements = [...announcements];
    this.alarms = createDefaultGuidanceAlarms(state, { radiusM: 300, now: new Date(START_MS) });
    this.position = position;
  }

  walkThrough(...waypoints: GridPosition[]) {
    this.moveThrough(waypoints, METERS_PER_SECOND.walk);
  }

  /** Moves at the speed of a bus or a bike, with a fix every 10 m. */
  rideThrough(...waypoints: GridPosition[]) {
    this.moveThrough(waypoints, METERS_PER_SECOND.ride);
  }

  private moveThrough(waypoints: readonly GridPosition[], metersPerSecond: number) {
    const stepLengthM = (metersPerSecond * FIX_INTERVAL_MS) / 1000;
    for (const [eastM, northM] of waypoints) {
      const [fromEastM, fromNorthM] = this.position;
      const stepCount = Math.ceil(Math.hypot(eastM - fromEastM, northM - fromNorthM) / stepLengthM);
      for (let step = 1; step <= stepCount; step++) {
        const ratio = step / stepCount;
        this.reportFix([
          fromEastM + (eastM - fromEastM) * ratio,
          fromNorthM + (northM - fromNorthM) * ratio,
        ]);
      }
    }
  }

  reportFix(position: GridPosition, accuracyM = 10) {
    this.position = position;
    this.evaluateRules({ ...toGridPoint(position), accuracyM });
  }

  waitSeconds(seconds: number, { hasSignal = true } = {}) {
    for (let elapsedMs = 0; elapsedMs < seconds * 1000; elapsedMs += FIX_INTERVAL_MS) {
      if (hasSignal) this.reportFix(this.position);
      else this.evaluateRules(null);
    }
  }

  receiveServiceData(data: Partial<ServiceData>) {
    this.applyUpdate(
      applyServiceData(
        this.state,
        { trips: [], alerts: null, stations: null, ...data },
        new Date(this.timeMs),
      ),
    );
  }

  /** Returns and clears the announced topics, without those of the announce-every-stop setting. */
  takeAnnouncedKinds() {
    return this.announcements
      .splice(0)
      .map(getTopic)
      .filter((topic) => topic !== 'nextStop');
  }

  private evaluateRules(measurement: { lat: number; lon: number; accuracyM: number } | null) {
    this.timeMs += FIX_INTERVAL_MS;
    const fix = measurement && { ...measurement, timestampMs: this.timeMs };
    const observation = { fix, now: new Date(this.timeMs), deviceNowMs: this.timeMs };
    this.applyUpdate(evaluateGuidance(this.state, observation));
    const { alarms, events } = evaluateAlarms(this.alarms, this.state, observation);
    this.alarms = alarms;
    this.alarmEvents.push(...events);
  }

  private applyUpdate({ state, announcements }: GuidanceUpdate) {
    this.state = state;
    this.announcements.push(...announcements);
  }
}

/** Creates a rider who has ridden along `path`, and discards the announcements made so far. */
export function createRiderAfter(
  itinerary: Itinerary,
  start: GridPosition,
  ...path: GridPosition[]
) {
  const rider = new GuidedRider(itinerary, start);
  rider.rideThrough(...path);
  rider.takeAnnouncedKinds();
  return rider;
}

/** Creates a rider of {@link BUS_ITINERARY} who has walked from the origin along `path`. */
export function createWalkerAfter(...path: GridPosition[]) {
  const rider = new GuidedRider(BUS_ITINERARY, [-200, -100]);
  rider.walkThrough(...path);
  rider.takeAnnouncedKinds();
  return rider;
}

/**
 * Creates a rider of {@link BUS_ITINERARY} who is `northM` along the ride. At 0, the rider has just
 * reached the boarding stop, 2 minutes before the departure.
 */
export function createBusRider(northM: number) {
  const rider = createWalkerAfter([0, -100], [0, 0]);
  if (northM === 0) return rider;
  rider.waitSeconds(120);
  rider.rideThrough([0, northM]);
  rider.takeAnnouncedKinds();
  return rider;
}
