/** A signature is drawn on a grid of this size, whatever the screen. */
export const SIGNATURE_BOX = {width: 600, height: 240} as const;
export const MOST_SIGNATURE_POINTS = 1500;
const SHORTEST_SIGNATURE = 40;

/** One touch of the pen: x, y, x, y and so on, in whole numbers. */
export type Stroke = number[];

/** Drawn, or typed by someone who cannot draw. */
export type Signature = {strokes: Stroke[]} | {typedName: string};

const pointsOf = (stroke: Stroke): [x: number, y: number][] =>
  stroke.flatMap((x, index) => (index % 2 === 0 ? [[x, stroke[index + 1] ?? 0] as [number, number]] : []));

export const countPoints = (strokes: readonly Stroke[]): number => strokes.flat().length / 2;

/** Keeps the point inside the box, and leaves out one that adds nothing to the line. */
export function withPoint(stroke: Stroke, x: number, y: number): Stroke {
  const within = (value: number, most: number): number => Math.round(Math.min(Math.max(value, 0), most));
  const point = [within(x, SIGNATURE_BOX.width), within(y, SIGNATURE_BOX.height)] as const;
  const [lastX = Infinity, lastY = Infinity] = stroke.slice(-2);
  return Math.hypot(point[0] - lastX, point[1] - lastY) < 4 ? stroke : [...stroke, ...point];
}

export const isInsideBox = (stroke: Stroke): boolean =>
  stroke.length % 2 === 0 && pointsOf(stroke).every(([x, y]) => x <= SIGNATURE_BOX.width && y <= SIGNATURE_BOX.height);

/** A finger that only touched the box has not signed. */
export function isLongEnough(strokes: readonly Stroke[]): boolean {
  const steps = strokes.map(pointsOf).flatMap(points =>
    points.map(([x, y], index) => {
      const [lastX, lastY] = points[index - 1] ?? [x, y];
      return Math.hypot(x - lastX, y - lastY);
    }),
  );
  return steps.reduce((sum, step) => sum + step, 0) >= SHORTEST_SIGNATURE;
}

/** As an SVG path. Each stroke begins with a line of no length, so that a dot shows too. */
export const pathOf = (strokes: readonly Stroke[]): string =>
  strokes
    .map(
      stroke =>
        `M${stroke.slice(0, 2).join(' ')}${pointsOf(stroke)
          .map(([x, y]) => `L${x} ${y}`)
          .join('')}`,
    )
    .join('');
