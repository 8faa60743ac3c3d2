interface CutCornerShape {
  readonly width: number;
  readonly height: number;
  readonly radius: number;
  /** Length that the cut removes from the top and right edges. */
  readonly cut: number;
}

/** SVG path of Ochava's shape: a rounded rectangle whose top right corner is cut. */
export function buildCutCornerPath({ width, height, radius, cut }: CutCornerShape): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${radius} 0 H${width - cut} L${width} ${cut}`,
    `V${height - radius} ${arc} ${width - radius} ${height}`,
    `H${radius} ${arc} 0 ${height - radius}`,
    `V${radius} ${arc} ${radius} 0 Z`,
  ].join(' ');
}
