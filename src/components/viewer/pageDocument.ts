import { z } from 'zod';

export type PageCommand =
  | {
      type: 'show';
      dataUri: string;
      description: string;
      degrees: number;
      pageNumber: number;
      pageCount: number;
    }
  | { type: 'toggleZoom' };

const pageEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('swipe'), step: z.literal([-1, 1]) }),
  z.object({ type: z.literal('zoom'), isZoomed: z.boolean() }),
]);

export function parsePageEvent(message: string): z.infer<typeof pageEventSchema> {
  return pageEventSchema.parse(JSON.parse(message));
}

const STYLE = `
html, body { height: 100%; margin: 0; overflow: hidden; -webkit-user-select: none; user-select: none; -webkit-tap-highlight-color: transparent }
#viewport { display: flex; height: 100%; overflow: hidden; touch-action: pan-y; outline: 0 }
#viewport.zoomed { overflow: auto; touch-action: pan-x pan-y; overscroll-behavior: contain }
#sheet { position: relative; flex: none; margin: auto; overflow: hidden }
img { position: absolute; left: 50%; top: 50%; background: #fff; pointer-events: none }
`;

// Zooming resizes the sheet, so that panning is the browser's own scrolling, with its momentum.
const SCRIPT = `
const MAX_ZOOM = 5, DOUBLE_TAP_ZOOM = 2.5, DOUBLE_TAP_MS = 300, TAP_SLOP = 10, SWIPE_DISTANCE = 48;
const viewport = document.getElementById('viewport');
const sheet = document.getElementById('sheet');
const image = document.querySelector('img');
const duration = matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : 180;
let page = null, zoom = 1, isZoomed = false, drag = null, pinch = null, lastTapTime = -Infinity;

function postEvent(event) {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function layOutSheet() {
  if (!page || !image.naturalWidth) return;
  const { naturalWidth, naturalHeight } = image;
  const [width, height] = page.degrees % 180 ? [naturalHeight, naturalWidth] : [naturalWidth, naturalHeight];
  const scale = zoom * Math.min(innerWidth / width, innerHeight / height);
  sheet.style.width = width * scale + 'px';
  sheet.style.height = height * scale + 'px';
  image.style.width = naturalWidth * scale + 'px';
  image.style.transform = 'translate(-50%, -50%) rotate(' + page.degrees + 'deg)';
}

// Keeps the point of the sheet that is under (x, y) in place.
function setZoom(nextZoom, x, y) {
  const before = sheet.getBoundingClientRect();
  zoom = Math.min(MAX_ZOOM, Math.max(1, nextZoom));
  if (isZoomed !== (zoom > 1 || pinch !== null)) {
    isZoomed = !isZoomed;
    viewport.classList.toggle('zoomed', isZoomed);
    postEvent({ type: 'zoom', isZoomed });
  }
  layOutSheet();
  const after = sheet.getBoundingClientRect();
  viewport.scrollLeft += after.left + ((x - before.left) / before.width) * after.width - x;
  viewport.scrollTop += after.top + ((y - before.top) / before.height) * after.height - y;
}

function toggleZoom(x, y) {
  setZoom(isZoomed ? 1 : DOUBLE_TAP_ZOOM, x, y);
}

function slideSheetIn(offset, opacity) {
  sheet.style.transform = '';
  const transform = 'translateX(' + offset + 'px)';
  sheet.animate([{ transform, opacity }, { transform: 'none', opacity: 1 }], { duration, easing: 'ease-out' });
}

function showPage(nextPage) {
  const step = page ? Math.sign(nextPage.pageNumber - page.pageNumber) : 0;
  page = nextPage;
  image.alt = page.description;
  if (image.src !== page.dataUri) image.src = page.dataUri;
  setZoom(1, 0, 0);
  if (step !== 0) slideSheetIn((step * innerWidth) / 3, 0);
}

function hasPage(step) {
  return page !== null && page.pageNumber + step >= 1 && page.pageNumber + step <= page.pageCount;
}

function endDrag() {
  if (drag && drag.offset !== 0) slideSheetIn(drag.offset, 1);
  drag = null;
}

function measureTouches([first, second]) {
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    x: (first.clientX + second.clientX) / 2,
    y: (first.clientY + second.clientY) / 2,
  };
}

function endPinch({ touches }) {
  if (pinch && touches.length < 2) {
    pinch = null;
    setZoom(zoom, 0, 0);
  }
}

viewport.addEventListener('pointerdown', ({ isPrimary, pointerId, clientX, clientY }) => {
  endDrag();
  if (isPrimary) {
    drag = { x: clientX, y: clientY, offset: 0 };
    viewport.setPointerCapture(pointerId);
  }
});

viewport.addEventListener('pointermove', ({ clientX }) => {
  if (!drag || isZoomed) return;
  const distance = clientX - drag.x;
  drag.offset = hasPage(-Math.sign(distance)) ? distance : distance / 4;
  sheet.style.transform = 'translateX(' + drag.offset + 'px)';
});

viewport.addEventListener('pointerup', ({ clientX, clientY, timeStamp }) => {
  if (!drag) return;
  const { x, y, offset } = drag;
  const step = -Math.sign(offset);
  endDrag();
  if (Math.abs(offset) > SWIPE_DISTANCE && hasPage(step)) {
    postEvent({ type: 'swipe', step });
  } else if (Math.hypot(clientX - x, clientY - y) < TAP_SLOP) {
    const isDoubleTap = timeStamp - lastTapTime < DOUBLE_TAP_MS;
    lastTapTime = isDoubleTap ? -Infinity : timeStamp;
    if (isDoubleTap) toggleZoom(clientX, clientY);
  }
});

viewport.addEventListener('touchmove', event => {
  if (event.touches.length !== 2) return;
  if (event.cancelable) event.preventDefault();
  const { distance, x, y } = measureTouches(event.touches);
  pinch = pinch || { distance, zoom };
  setZoom((pinch.zoom * distance) / pinch.distance, x, y);
}, { passive: false });

viewport.addEventListener('pointercancel', endDrag);
viewport.addEventListener('touchend', endPinch);
viewport.addEventListener('touchcancel', endPinch);
image.addEventListener('load', layOutSheet);
addEventListener('resize', layOutSheet);
addEventListener('message', ({ data }) => {
  const command = JSON.parse(data);
  if (command.type === 'show') showPage(command);
  else toggleZoom(innerWidth / 2, innerHeight / 4);
});
postEvent({ type: 'ready' });
`;

/** A constant: every value reaches the document as a `PageCommand`, and is never parsed as HTML. */
export const PAGE_DOCUMENT = `<html lang="en"><title>Fax page</title>
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${STYLE}</style>
<div id="viewport" tabindex="0"><div id="sheet"><img alt=""></div></div>
<script>${SCRIPT}</script></html>`;
