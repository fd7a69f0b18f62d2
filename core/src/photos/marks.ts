// Everything here is in the photo's own pixels, so a mark is the same on any screen and in the stored file.

export const tools = ['arrow', 'circle', 'blur'] as const;
export type Tool = (typeof tools)[number];

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Box = Point & Size;

/** An arrow points at `to`. A circle or a blur fills the box between the two points. */
export type Mark = { tool: Tool; from: Point; to: Point };

/** As shares of the photo's long side. */
const [TAP, TAP_MARK, THINNEST, LINE] = [0.03, 0.2, 0.05, 0.009];
/** Too few to hold a face or a number plate, however large it is in the photo. */
const MOST_PATCHES = 4;
const SMALLEST_PATCH = 40;

const longSide = ({ width, height }: Size) => Math.max(width, height);
const within = (value: number, max: number) => Math.max(0, Math.min(max, value));

/** What a stroke of a finger makes. A glove may manage only a tap or a swipe, so those make a whole mark too. */
export function markOf(tool: Tool, from: Point, to: Point, photo: Size): Mark {
  const unit = longSide(photo);
  const isTap = Math.hypot(to.x - from.x, to.y - from.y) < TAP * unit;
  const onPhoto = ({ x, y }: Point) => ({ x: within(x, photo.width), y: within(y, photo.height) });

  if (tool === 'arrow') {
    const inwards = (at: number, side: number) =>
      at + (at < side / 2 ? 1 : -1) * TAP_MARK * unit * Math.SQRT1_2;
    const tail = isTap ? { x: inwards(to.x, photo.width), y: inwards(to.y, photo.height) } : from;
    return { tool, from: onPhoto(tail), to: onPhoto(to) };
  }
  const least = (isTap ? TAP_MARK : THINNEST) * unit;
  const edge = (a: number, b: number, side: number) => (a + b + side * Math.max(Math.abs(a - b), least)) / 2;
  const corner = (side: number) => onPhoto({ x: edge(from.x, to.x, side), y: edge(from.y, to.y, side) });
  return { tool, from: corner(-1), to: corner(1) };
}

/** True for a stroke that lay wholly beside the photo. */
export function isEmpty({ tool, from, to }: Mark): boolean {
  return tool === 'arrow' ? from.x === to.x && from.y === to.y : from.x === to.x || from.y === to.y;
}

/** In whole pixels, rounded outwards. */
export function boxOf({ from, to }: Mark): Box {
  const [x, y] = [Math.floor(from.x), Math.floor(from.y)];
  return { x, y, width: Math.ceil(to.x) - x, height: Math.ceil(to.y) - y };
}

/** A blur shrinks its box to this many pixels and stretches them back. Unlike a filter, that cannot be reversed. */
export function patchesOf({ width, height }: Size): Size {
  const along = (side: number) => Math.max(1, Math.min(MOST_PATCHES, Math.floor(side / SMALLEST_PATCH)));
  return { width: along(width), height: along(height) };
}

export const lineWidthOn = (photo: Size) => Math.max(2, LINE * longSide(photo));

/** The line of an arrow or a circle, as an SVG path. */
export function lineOf({ tool, from, to }: Mark, photo: Size): string {
  if (tool === 'circle') {
    const [rx, ry] = [(to.x - from.x) / 2, (to.y - from.y) / 2];
    const half = (dx: number) => `a${rx} ${ry} 0 0 0 ${dx} 0`;
    return `M${from.x} ${from.y + ry}${half(2 * rx)}${half(-2 * rx)}Z`;
  }
  const back = Math.atan2(from.y - to.y, from.x - to.x);
  const length = 5 * lineWidthOn(photo);
  const barb = (turn: number) =>
    `${to.x + length * Math.cos(back + turn)} ${to.y + length * Math.sin(back + turn)}`;
  return `M${from.x} ${from.y}L${to.x} ${to.y}M${barb(Math.PI / 6)}L${to.x} ${to.y}L${barb(-Math.PI / 6)}`;
}
