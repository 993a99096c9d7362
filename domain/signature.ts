export interface Point {
  x: number;
  y: number;
}

/** The points that a finger passed between touching the pad and leaving it. Never empty. */
export type Stroke = readonly Point[];

export interface Frame extends Point {
  width: number;
  height: number;
}

export const STROKE_WIDTH = 3;

/** A lower frame would be enlarged on a document until its ink looked like a marker's. */
const MIN_FRAME_HEIGHT = 72;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data that curves through the midpoints of `stroke`. A single point gives a dot. */
export function createStrokePath(stroke: Stroke): string {
  const curves = stroke.map((point, index) => {
    const next = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    return `${index === 0 ? `M${formatPoint(point)}` : ''}Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  // Not every renderer draws the round cap of a path with no length.
  return `${curves.join('')}h0.1`;
}

/** Returns the frame that crops `strokes`, with the ink on its bottom edge. `strokes` must not be empty. */
export function getSignatureFrame(strokes: readonly Stroke[]): Frame {
  const xs = strokes.flat().map(({ x }) => x);
  const ys = strokes.flat().map(({ y }) => y);
  const left = Math.floor(Math.min(...xs) - STROKE_WIDTH);
  const right = Math.ceil(Math.max(...xs) + STROKE_WIDTH);
  const bottom = Math.ceil(Math.max(...ys) + STROKE_WIDTH);
  const top = Math.min(Math.floor(Math.min(...ys) - STROKE_WIDTH), bottom - MIN_FRAME_HEIGHT);
  return { x: left, y: top, width: right - left, height: bottom - top };
}
