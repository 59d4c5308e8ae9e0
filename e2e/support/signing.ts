import { expect, type Locator } from '@playwright/test';
import type { Box, Point } from '../../src/3-compose/signing/geometry';
import type { Fax } from '../../src/api';
import type { AppDriver } from './AppDriver';
import { getFaxRow } from './inbox';

// Two strokes, in fractions of the pad.
const SIGNATURE_STROKES = [
  [0.15, 0.7, 0.22, 0.2, 0.28, 0.68, 0.36, 0.25, 0.4, 0.7, 0.5, 0.5, 0.55, 0.7, 0.65, 0.45],
  [0.6, 0.7, 0.72, 0.3, 0.74, 0.68, 0.88, 0.55],
];

export function getPage(app: AppDriver): Locator {
  return app.page.getByRole('img', { name: /^Page \d+$/ });
}

/** `name` is "Signature", "Tick" or the start of "Text: …". */
export function getMark(app: AppDriver, name: string): Locator {
  return app.page.getByRole('button', { name: new RegExp(`^${name}.*, \\d+% across`) });
}

/** Waits until the element is visible and has stopped moving. */
export async function measureElement(element: Locator): Promise<Box> {
  await (await element.elementHandle())!.waitForElementState('stable');
  return (await element.boundingBox())!;
}

/** Returns a mark's box in fractions of the page. */
export async function measureMark(app: AppDriver, name: string): Promise<Box> {
  const page = await measureElement(getPage(app));
  const mark = await measureElement(getMark(app, name));
  return {
    x: (mark.x - page.x) / page.width,
    y: (mark.y - page.y) / page.height,
    width: mark.width / page.width,
    height: mark.height / page.height,
  };
}

export async function openSignScreen(app: AppDriver, fax: Fax): Promise<void> {
  await getFaxRow(app, fax).click();
  await app.getButton('Sign and return').click();
  await expect(getPage(app)).toBeVisible();
}

/** `point` is in fractions of the page. */
export async function tapPage(app: AppDriver, { x, y }: Point): Promise<void> {
  const page = await measureElement(getPage(app));
  await app.page.mouse.click(page.x + x * page.width, page.y + y * page.height);
}

export async function placeMark(app: AppDriver, tool: string, point: Point): Promise<void> {
  await app.page.getByRole('radio', { name: tool }).click();
  await tapPage(app, point);
}

/** Drags from the middle of `element` by `offset` points. */
export async function dragElement(app: AppDriver, element: Locator, offset: Point): Promise<void> {
  const { x, y, width, height } = await measureElement(element);
  const { mouse } = app.page;
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 8 });
  await mouse.up();
}

export async function drawSignature(app: AppDriver): Promise<void> {
  const pad = await measureElement(app.page.getByRole('img', { name: 'Signature pad' }));
  const { mouse } = app.page;
  for (const stroke of SIGNATURE_STROKES) {
    for (let index = 0; index < stroke.length; index += 2) {
      await mouse.move(pad.x + stroke[index]! * pad.width, pad.y + stroke[index + 1]! * pad.height);
      if (index === 0) {
        await mouse.down();
      }
    }
    await mouse.up();
  }
}

/** Draws and saves a first signature, and puts it at `point`. */
export async function signPage(app: AppDriver, point: Point): Promise<void> {
  await placeMark(app, 'Signature', point);
  await drawSignature(app);
  await app.getButton('Save signature').click();
  await expect(getMark(app, 'Signature')).toBeVisible();
}
