import {
  type Alert,
  type ArrivalsBatch,
  type ArrivalsResponse,
  type BikeStation,
  type Line,
  type Place,
  type PlanRequest,
  planRequestSchema,
  type PlanResponse,
  type Point,
  registerTimeZone,
  type Stop,
  type StopTimetable,
  type TripResponse,
} from '@ochava/contract';
import { openCityFile } from '@ochava/engine/city/city-file.ts';
import { type CityModel, createCityModel } from '@ochava/engine/city/city-model.ts';
import { isTimetableExpired } from '@ochava/engine/city/timetable-expiry.ts';
import { completeSteps, memoizeSteps, type Steps } from '@ochava/engine/common/steps.ts';
import { createTripPlanner, type TripPlanner } from '@ochava/engine/planning/trip-planner.ts';
import { findArrivals, findArrivalsBatch } from '@ochava/engine/timetable/arrival-search.ts';
import { findStopTimetable } from '@ochava/engine/timetable/stop-timetable.ts';
import type { ServiceState } from '@ochava/engine/timetable/stop-visits.ts';
import { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';
import { findTripProgress } from '@ochava/engine/timetable/trip-progress.ts';

import { ApiError } from '../errors/api-error';

const NO_REALTIME = new RealtimeSnapshot();
const UNPROCESSABLE_STATUS = 422;

/** What the device knows besides the bundle. Each array keeps its identity until it changes. */
export interface DeviceState {
  readonly nowMs: number;
  readonly alerts: readonly Alert[];
  readonly bikeStations: readonly BikeStation[];
}

/** The result is undefined if the bundle does not know an id, which a newer timetable may have. */
export type AnswerSteps<Value> = Steps<Value | ApiError | undefined>;

/** After its last day the bundle has no trips, and an empty answer would claim that no bus runs. */
function createExpiryError(lastServiceDate: string): ApiError {
  return new ApiError('timetableExpired', { message: `lastServiceDate is ${lastServiceDate}` });
}

/** Answers `TransitApi` calls from a city file, as a server without realtime feeds does. */
export class BundleEngine {
  readonly #model: CityModel;
  readonly #loadPlanner: () => Steps<TripPlanner>;

  /** Decodes only the city's settings. Throws `CityFileError` if `bytes` is not a readable city file. */
  constructor(bytes: Uint8Array) {
    const model = createCityModel(openCityFile(bytes));
    registerTimeZone(completeSteps(model.loadSection('city')));
    this.#model = model;
    this.#loadPlanner = memoizeSteps(function* () {
      return createTripPlanner(yield* model.loadPlannerData());
    });
  }

  getStops(): AnswerSteps<Stop[]> {
    return this.#model.loadStops();
  }

  getLines(): AnswerSteps<Line[]> {
    return this.#model.loadLines();
  }

  *getArrivals(state: DeviceState, stopId: string): AnswerSteps<ArrivalsResponse> {
    return (
      (yield* this.#findExpiryError(state.nowMs)) ??
      findArrivals(yield* this.#loadServiceState(state), { stopId })
    );
  }

  *getArrivalsBatch(state: DeviceState, stopIds: readonly string[]): AnswerSteps<ArrivalsBatch> {
    return (
      (yield* this.#findExpiryError(state.nowMs)) ??
      findArrivalsBatch(yield* this.#loadServiceState(state), stopIds)
    );
  }

  *getStopTimetable(
    state: DeviceState,
    stopId: string,
    serviceDate: string,
  ): AnswerSteps<StopTimetable> {
    const lastServiceDate = yield* this.#model.loadSection('lastServiceDate');
    if (serviceDate > lastServiceDate) return createExpiryError(lastServiceDate);
    return findStopTimetable(yield* this.#loadServiceState(state), { stopId, serviceDate });
  }

  *getTrip(state: DeviceState, tripId: string, serviceDate: string): AnswerSteps<TripResponse> {
    return findTripProgress(yield* this.#loadServiceState(state), tripId, serviceDate);
  }

  *searchPlaces(query: string, origin: Point | null): AnswerSteps<Place[]> {
    return (yield* this.#model.loadPlaceIndex()).searchPlaces(query, origin ?? undefined);
  }

  *findPlaceAt(point: Point): AnswerSteps<Place | null> {
    return (yield* this.#model.loadPlaceIndex()).findPlaceAt(point);
  }

  *planTrip(state: DeviceState, body: PlanRequest): AnswerSteps<PlanResponse> {
    const request = planRequestSchema.parse(body);
    const timeMs = new Date(request.departAt ?? request.arriveBy ?? state.nowMs).getTime();
    const expiryError = request.modes.includes('bus') && (yield* this.#findExpiryError(timeMs));
    if (expiryError) return expiryError;

    const planTrip = yield* this.#loadPlanner();
    const result = yield* planTrip(request, { ...state, tripUpdates: NO_REALTIME.tripUpdates });
    if (!('errorCode' in result)) return result;
    const code = result.errorCode;
    return new ApiError('refused', { status: UNPROCESSABLE_STATUS, code, message: code });
  }

  *#loadServiceState({ nowMs, alerts }: DeviceState): Steps<ServiceState> {
    return { timetable: yield* this.#model.loadTimetable(), realtime: NO_REALTIME, alerts, nowMs };
  }

  *#findExpiryError(timeMs: number): Steps<ApiError | undefined> {
    const lastServiceDate = yield* this.#model.loadSection('lastServiceDate');
    const { timeZone } = yield* this.#model.loadSection('city');
    return isTimetableExpired(lastServiceDate, timeZone, new Date(timeMs))
      ? createExpiryError(lastServiceDate)
      : undefined;
  }
}
