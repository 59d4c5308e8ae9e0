import type { Mark, SourcePage } from '../../api';
import { fitOnPage, getCenter, type Box, type Point, type Size } from './geometry';
import type { Signature } from './signature';

/** The server sets text at this fraction of its box's height. */
export const FONT_SCALE = 0.8;

/** Keeps a box wider than the server measures its text, so that the server never shrinks it. */
const TEXT_WIDTH_MARGIN = 1.02;

// First sizes, in fractions of the page's shorter side. The text is about 13 points.
const TEXT_HEIGHT = 0.027;
const TICK_SIDE = 0.032;
const SIGNATURE_BOUNDS: Size = { width: 0.28, height: 0.09 };

// The API's limits.
export const MAX_TEXT_LENGTH = 200;
const MAX_PAGE_MARK_COUNT = 100;
const MAX_FAX_MARK_COUNT = 1000;
const MAX_FAX_COORDINATE_COUNT = 200_000;

export interface MeasuredText {
  text: string;
  /** The line's width divided by its font size. */
  emWidth: number;
}

/** Converts `size` from fractions of the page's shorter side to fractions of its width and height. */
function toPageFractions(size: Size, pageSize: Size): Size {
  const shorterSide = Math.min(pageSize.width, pageSize.height);
  return {
    width: (size.width * shorterSide) / pageSize.width,
    height: (size.height * shorterSide) / pageSize.height,
  };
}

function centerBox(center: Point, size: Size): Box {
  return fitOnPage({ ...size, x: center.x - size.width / 2, y: center.y - size.height / 2 });
}

export function createTickMark(center: Point, pageSize: Size): Mark {
  const size = toPageFractions({ width: TICK_SIDE, height: TICK_SIDE }, pageSize);
  return { kind: 'tick', ...centerBox(center, size) };
}

export function createSignatureMark(
  { aspectRatio, strokes }: Signature,
  center: Point,
  pageSize: Size,
): Mark {
  const height = Math.min(SIGNATURE_BOUNDS.height, SIGNATURE_BOUNDS.width / aspectRatio);
  const size = toPageFractions({ width: height * aspectRatio, height }, pageSize);
  return { kind: 'signature', strokes, ...centerBox(center, size) };
}

/** `start` is the middle of the line's left edge, and `height` a fraction of the page's height. */
export function createTextMark(
  { text, emWidth }: MeasuredText,
  start: Point,
  pageSize: Size,
  height = toPageFractions({ width: 0, height: TEXT_HEIGHT }, pageSize).height,
): Mark {
  const fontSize = FONT_SCALE * height * pageSize.height;
  const width = (emWidth * fontSize * TEXT_WIDTH_MARGIN) / pageSize.width;
  return {
    kind: 'text',
    text,
    ...fitOnPage({ x: start.x, y: start.y - height / 2, width, height }),
  };
}

export function getTextStart(mark: Mark): Point {
  return { x: mark.x, y: getCenter(mark).y };
}

export function describeMark({ kind, text }: Mark): string {
  return { signature: 'Signature', tick: 'Tick', text: `Text: ${text}` }[kind];
}

/** Returns a message for the user when the server would refuse `pages` for their number of marks. */
export function findLimitMessage(pages: SourcePage[]): string | undefined {
  if (pages.some(({ marks }) => marks.length > MAX_PAGE_MARK_COUNT)) {
    return `A page holds at most ${MAX_PAGE_MARK_COUNT} marks.`;
  }
  const marks = pages.flatMap(page => page.marks);
  const coordinateCount = marks
    .flatMap(({ strokes = [] }) => strokes)
    .reduce((total, stroke) => total + stroke.length, 0);
  return marks.length > MAX_FAX_MARK_COUNT || coordinateCount > MAX_FAX_COORDINATE_COUNT
    ? "This fax can't hold any more marks."
    : undefined;
}
