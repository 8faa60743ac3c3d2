export const BADGE_HEIGHT = 21;
const CHARACTER_WIDTH = 7;
const BADGE_PADDING = 12;
const MIN_BADGE_GAP = 2;

/** A place of a tour, in the units of the cover's drawing. */
interface CoverPoint {
  readonly number: number;
  readonly x: number;
  readonly y: number;
}

interface CoverBadge {
  /** In ascending order of number. */
  readonly points: readonly CoverPoint[];
  readonly label: string;
  readonly x: number;
  readonly y: number;
  readonly width: number;
}

/** Formats ascending `numbers` with consecutive ones as a range, such as "1–3, 6". */
function formatNumberRanges(numbers: readonly number[]): string {
  const starts = numbers.filter((number) => !numbers.includes(number - 1));
  const ends = numbers.filter((number) => !numbers.includes(number + 1));
  return starts
    .map((start, index) => (start === ends[index] ? start : `${start}–${ends[index]}`))
    .join(', ');
}

function createBadge(unsortedPoints: readonly CoverPoint[]): CoverBadge {
  const points = [...unsortedPoints].sort((left, right) => left.number - right.number);
  const label = formatNumberRanges(points.map(({ number }) => number));
  return {
    points,
    label,
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
    width: Math.max(BADGE_HEIGHT, label.length * CHARACTER_WIDTH + BADGE_PADDING),
  };
}

function areOverlapping(left: CoverBadge, right: CoverBadge): boolean {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 + MIN_BADGE_GAP &&
    Math.abs(left.y - right.y) < BADGE_HEIGHT + MIN_BADGE_GAP
  );
}

/** A merged badge is wider and has another centre, so it is tested against the others again. */
function addBadge(badges: readonly CoverBadge[], badge: CoverBadge): CoverBadge[] {
  const overlapped = badges.find((other) => areOverlapping(other, badge));
  if (!overlapped) return [...badges, badge];
  return addBadge(
    badges.filter((other) => other !== overlapped),
    createBadge([...overlapped.points, ...badge.points]),
  );
}

/** Returns a numbered badge for each point. Points whose badges would overlap share one. */
export function buildCoverBadges(points: readonly CoverPoint[]): CoverBadge[] {
  return points.map((point) => createBadge([point])).reduce(addBadge, []);
}
