/* SVG path data for a whole series. Stroke each path with round line caps, and do not fill it. */

export interface ChartPosition {
  x: number;
  y: number;
}

/** A dot is a very short segment, so its diameter is the stroke width. */
export function buildDotPath(positions: readonly ChartPosition[]): string {
  return positions.map(({ x, y }) => `M${x} ${y}h.01`).join("");
}

export function buildCrossPath(positions: readonly ChartPosition[], radius: number): string {
  const size = radius * 2;
  const cross = `m${-radius} ${-radius}l${size} ${size}m0 ${-size}l${-size} ${size}`;
  return positions.map(({ x, y }) => `M${x} ${y}${cross}`).join("");
}

export function buildDiamondPath(positions: readonly ChartPosition[], radius: number): string {
  const diamond = `m0 ${-radius}l${radius} ${radius} ${-radius} ${radius} ${-radius} ${-radius}z`;
  return positions.map(({ x, y }) => `M${x} ${y}${diamond}`).join("");
}
