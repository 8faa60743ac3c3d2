import {
  calculateDistanceMeters,
  scaleWalkDurationS,
  STREET_DETOUR_FACTOR,
  WALKING_SPEED_METERS_PER_SECOND,
  type WalkSpeed,
} from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { StationPath, TransferRule, TransferSide } from '../timetable/transfer-data.ts';
import type { Footpaths } from './footpaths.ts';
import type { NetworkStop, StopGraph } from './network.ts';
import { StationWalks, sumSegmentDurationsS, type WalkSegment } from './station-walks.ts';
import { TransferNodes } from './transfer-nodes.ts';

/** Without a rule, the minimum time between the end of a transfer's walk and the next departure. */
export const TRANSFER_SLACK_S = 60;

export interface Transfer {
  readonly toNode: number;
  /** The minimum time from the arrival to the departure, including the walk. */
  readonly minTimeS: number;
  readonly walkS: number;
  readonly segments: readonly WalkSegment[];
  /** Whether the feed recommends or times this transfer. */
  readonly isPreferred: boolean;
}

type NodeFilter = (node: number) => boolean;

/** `footpaths` must already be those of `isStepFree` and `walkSpeed`. */
interface TransferSource extends StopGraph {
  readonly timetable: Timetable;
  readonly isStepFree: boolean;
  readonly walkSpeed: WalkSpeed;
}

function swapEndpoints<Item extends { readonly from: unknown; readonly to: unknown }>(
  item: Item,
): Item {
  return { ...item, from: item.to, to: item.from };
}

function matchesSide(ruleSide: TransferSide, { stop, lineIndex, tripId }: TransferSide): boolean {
  return (
    ruleSide.stop === stop &&
    (ruleSide.lineIndex ?? lineIndex) === lineIndex &&
    (ruleSide.tripId ?? tripId) === tripId
  );
}

/** A rule replaces the slack, but never the time that this rider needs for the walk. */
function calculateMinTimeS(walkS: number, rule: TransferRule | undefined): number {
  if (!rule || rule.kind === 'recommended') return walkS + TRANSFER_SLACK_S;
  return Math.max(walkS, rule.minTimeS);
}

function createTransfer(
  toNode: number,
  segments: readonly WalkSegment[],
  rule?: TransferRule,
): Transfer {
  const walkS = sumSegmentDurationsS(segments);
  const isPreferred = rule?.kind === 'recommended' || rule?.kind === 'timed';
  return { toNode, minTimeS: calculateMinTimeS(walkS, rule), walkS, segments, isPreferred };
}

/** The transfers that one kind of rider can make: footpaths, station paths and the feed's rules. */
export class TransferTable {
  readonly footpaths: Footpaths;
  readonly nodes: TransferNodes;
  readonly isStepFree: boolean;

  readonly #source: TransferSource;
  readonly #isMirrored: boolean;
  readonly #walks: StationWalks;
  readonly #rulesByFromStop: ReadonlyMap<number, readonly TransferRule[]>;
  /** The value is 1 for a node whose transfers are just its stop's footpaths, plus the slack. */
  readonly #regularNodes: Uint8Array;
  readonly #transfersByNode = new Map<number, readonly Transfer[]>();
  #mirror: TransferTable | undefined;

  constructor(source: TransferSource, isMirrored = false) {
    const { timetable, stops, footpaths, isStepFree, walkSpeed } = source;
    const { stationLayout, transferRules } = timetable.data;
    const paths = (isStepFree ? stationLayout.stepFreePaths : stationLayout.paths).map((path) => ({
      ...(isMirrored ? swapEndpoints(path) : path),
      durationS: scaleWalkDurationS(path.durationS, walkSpeed),
    }));
    const rules = isMirrored ? transferRules.map(swapEndpoints) : transferRules;

    this.footpaths = footpaths;
    this.nodes = new TransferNodes(transferRules, stops.length);
    this.isStepFree = isStepFree;
    this.#source = source;
    this.#isMirrored = isMirrored;
    this.#walks = new StationWalks({
      footpaths,
      paths,
      feedPaths: stationLayout.paths,
      enclosedStops: stationLayout.enclosedStops,
      isEntrance: (point) => this.isEntrance(point),
    });
    this.#rulesByFromStop = Map.groupBy(rules, ({ from }) => from.stop);
    this.#regularNodes = this.#markRegularNodes();
  }

  /** Returns the table for `TransitNetwork.getMirror`, in which every transfer is reversed. */
  getMirror(): TransferTable {
    return (this.#mirror ??= new TransferTable(this.#source, !this.#isMirrored));
  }

  getPoint(point: number): NetworkStop {
    return getItem(this.#source.stops, point);
  }

  isEntrance(point: number): boolean {
    const { stops, stationLayout } = this.#source.timetable.data;
    return point >= stops.length && point < stops.length + stationLayout.entrances.length;
  }

  isEnclosed(stop: number): boolean {
    return this.#source.timetable.data.stationLayout.enclosedStops.has(stop);
  }

  canUseStop(stop: number): boolean {
    return !this.isStepFree || this.getPoint(stop).wheelchairAccess !== 'inaccessible';
  }

  listPathsFrom(point: number): readonly StationPath[] {
    return this.#walks.listPathsFrom(point);
  }

  /** If true, a search may read `footpaths` directly, which is faster than `listTransfers`. */
  isRegular(node: number): boolean {
    return this.#regularNodes[node] === 1;
  }

  /** Lists the transfers to the nodes that `isTarget` accepts. */
  listTransfers(fromNode: number, isTarget: NodeFilter = () => true): readonly Transfer[] {
    // Caching the transfers of regular nodes would keep several objects per footpath of the city.
    if (this.isRegular(fromNode)) return this.#buildFootpathTransfers(fromNode, isTarget);

    const transfers = this.#transfersByNode.get(fromNode) ?? this.#buildTransfers(fromNode);
    this.#transfersByNode.set(fromNode, transfers);
    return transfers.filter(({ toNode }) => isTarget(toNode));
  }

  #markRegularNodes(): Uint8Array {
    const { timetable, stops, footpaths } = this.#source;
    const { stationLayout, transferRules } = timetable.data;
    const irregularPoints = new Set([
      ...[...stops.keys()].filter((point) => this.isEntrance(point) || !this.canUseStop(point)),
      ...stationLayout.enclosedStops,
      ...stationLayout.paths.flatMap(({ from, to }) => [from, to]),
      ...transferRules.flatMap(({ from, to }) => [from.stop, to.stop]),
    ]);
    const regularNodes = new Uint8Array(this.nodes.nodeCount).fill(1, 0, stops.length);
    for (const point of irregularPoints) {
      for (const neighbor of footpaths.mapDurationsFrom(point).keys()) regularNodes[neighbor] = 0;
    }
    return regularNodes;
  }

  #buildFootpathTransfers(from: number, isTarget: NodeFilter): Transfer[] {
    const { footpaths } = this;
    const transfers = isTarget(from) ? [createTransfer(from, [])] : [];
    for (let row = footpaths.getRowStart(from), end = footpaths.getRowEnd(from); row < end; row++) {
      const to = footpaths.getTargetStop(row);
      if (isTarget(to))
        transfers.push(createTransfer(to, [{ from, to, durationS: footpaths.getDurationS(row) }]));
    }
    return transfers;
  }

  #buildTransfers(fromNode: number): Transfer[] {
    const from = this.nodes.getSide(fromNode);
    if (!this.canUseStop(from.stop)) return [];

    const rules = (this.#rulesByFromStop.get(from.stop) ?? []).filter((rule) =>
      matchesSide(rule.from, from),
    );
    const walks = this.#walks.mapWalksFrom(from.stop);
    const toStops = new Set([...walks.keys(), ...rules.map(({ to }) => to.stop)]);
    return [...toStops]
      .filter((stop) => this.canUseStop(stop))
      .flatMap((stop) => this.nodes.listNodes(stop))
      .flatMap((toNode) => {
        const to = this.nodes.getSide(toNode);
        const rule = rules.find((candidate) => matchesSide(candidate.to, to));
        const segments = walks.get(to.stop) ?? (rule && this.#estimateWalk(from.stop, to.stop));
        return segments && rule?.kind !== 'forbidden' ? createTransfer(toNode, segments, rule) : [];
      });
  }

  /** The walk of a transfer that only a rule allows. It may have stairs, so it is not step-free. */
  #estimateWalk(from: number, to: number): StationPath[] | undefined {
    if (this.isStepFree) return undefined;
    const straightM = calculateDistanceMeters(this.getPoint(from), this.getPoint(to));
    const distanceM = Math.round(straightM * STREET_DETOUR_FACTOR);
    const normalDurationS = distanceM / WALKING_SPEED_METERS_PER_SECOND;
    const durationS = scaleWalkDurationS(normalDurationS, this.#source.walkSpeed);
    return [{ from, to, durationS, distanceM, hasStairs: false, hasLift: false }];
  }
}
