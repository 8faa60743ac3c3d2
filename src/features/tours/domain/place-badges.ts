const MIN_BADGE_GAP = 2;

/** A place of a tour, in the units of the drawing. */
interface BadgePoint {
  readonly number: number;
  readonly x: number;
  readonly y: number;
}

export interface BadgeSize {
  readonly width: number;
  readonly height: number;
}

interface PlaceBadge extends BadgeSize {
  /** In ascending order of number. */
  readonly points: readonly BadgePoint[];
  readonly label: string;
  readonly x: number;
  readonly y: number;
}

/** Formats ascending `numbers` with consecutive ones as a range, such as "1–3, 6". */
function formatNumberRanges(numbers: readonly number[]): string {
  const starts = numbers.filter((number) => !numbers.includes(number - 1));
  const ends = numbers.filter((number) => !numbers.includes(number + 1));
  return starts
    .map((start, index) => (start === ends[index] ? start : `${start}–${ends[index]}`))
    .join(', ');
}

function createBadge(
  unsortedPoints: readonly BadgePoint[],
  measureBadge: (label: string) => BadgeSize,
): PlaceBadge {
  const points = [...unsortedPoints].sort((left, right) => left.number - right.number);
  const label = formatNumberRanges(points.map(({ number }) => number));
  return {
    points,
    label,
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
    ...measureBadge(label),
  };
}

function areOverlapping(left: PlaceBadge, right: PlaceBadge): boolean {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 + MIN_BADGE_GAP &&
    Math.abs(left.y - right.y) < (left.height + right.height) / 2 + MIN_BADGE_GAP
  );
}

/** Returns a numbered badge for each point. Points whose badges would overlap share one. */
export function buildPlaceBadges(
  points: readonly BadgePoint[],
  measureBadge: (label: string) => BadgeSize,
): PlaceBadge[] {
  /** A merged badge is larger and has another centre, so it is tested against the others again. */
  function addBadge(badges: readonly PlaceBadge[], badge: PlaceBadge): PlaceBadge[] {
    const overlapped = badges.find((other) => areOverlapping(other, badge));
    if (!overlapped) return [...badges, badge];
    return addBadge(
      badges.filter((other) => other !== overlapped),
      createBadge([...overlapped.points, ...badge.points], measureBadge),
    );
  }

  return points.map((point) => createBadge([point], measureBadge)).reduce(addBadge, []);
}
