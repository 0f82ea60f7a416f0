export interface Press {
  /** Anything that tells one control from another. */
  control: unknown;
  /** The control is made for pressing again and again, as a stepper is. */
  repeats?: boolean;
  /** In milliseconds, from the event itself: a busy device handles events late. */
  at: number;
  /** A press has a key or a point. */
  key?: string;
  point?: {x: number; y: number; byFinger: boolean};
}

const WITHIN = 400;
/** How far the second half of a double press strays from the first, in points. */
const STRAY = {finger: 24, mouse: 8};

function isSameSpot({point: from, key}: Press, {point: to, key: nextKey}: Press): boolean {
  if (key) return key === nextKey;
  return !!from && !!to && Math.hypot(to.x - from.x, to.y - from.y) <= (to.byFinger ? STRAY.finger : STRAY.mouse);
}

/** Whether `press` is the second half of a double press: on the same control, or on whatever has taken its place. */
export function isSecondPress(previous: Press | undefined, press: Press): boolean {
  if (!previous || Math.abs(press.at - previous.at) >= WITHIN) return false;
  return press.control === previous.control ? !press.repeats : isSameSpot(previous, press);
}
