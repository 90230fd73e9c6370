import { expect, test, type Page } from '@playwright/test';

/** A line of an ARIA snapshot that has the role of a control and no quoted name. */
const UNNAMED_CONTROL = /^\s*- (button|link|tab|radio|checkbox|switch|textbox|searchbox|slider)\b(?! ").*$/gm;
const MIN_TARGET_SIZE = 44;

async function waitUntilRendered(page: Page) {
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  let previousImage;
  let image = await page.screenshot();
  // A spinner never becomes stable, so the number of comparisons is bounded.
  for (let attemptCount = 0; attemptCount < 4 && !previousImage?.equals(image); attemptCount += 1) {
    [previousImage, image] = [image, await page.screenshot()];
  }
  return image;
}

async function expectNamedControls(page: Page) {
  const snapshot = await page.locator('body').ariaSnapshot();
  expect(snapshot.match(UNNAMED_CONTROL) ?? [], 'controls without an accessible name').toEqual([]);
}

async function expectLargeTargets(page: Page) {
  const controls = await page
    .locator('[role=button], [role=tab], [role=radio], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  expect
    .soft(
      controls.filter(({ size }) => size < MIN_TARGET_SIZE),
      `controls under ${MIN_TARGET_SIZE} points`,
    )
    .toEqual([]);
}

/** Adds the page to the contact sheets. Wait for the content of the state first. */
export async function captureScreen(page: Page, name: string) {
  await test
    .info()
    .attach(`screen:${name}`, { body: await waitUntilRendered(page), contentType: 'image/png' });
  await expectNamedControls(page);
  await expectLargeTargets(page);
}

function matchPath(path: string) {
  return (url: URL) => url.pathname === path;
}

/** Leaves the requests to `path` unanswered, for a loading or submitting state. */
export function stallRequests(page: Page, path: string) {
  return page.route(matchPath(path), () => undefined);
}

/** Answers the requests to `path` with status 500, for an error state. */
export function failRequests(page: Page, path: string) {
  const json = { error: { code: 'internal_error', message: 'Injected failure' } };
  return page.route(matchPath(path), route => route.fulfill({ status: 500, json }));
}
