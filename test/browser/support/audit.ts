import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';

export const {SCREENSHOT_DIRECTORY} = process.env;

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
].join(',');

async function forEachTheme(
  page: Page,
  action: (theme: string) => Promise<unknown>,
) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() =>
            requestIdleCallback(resolve, {timeout: 1000}),
          ),
        ),
    );
    await action(colorScheme);
  }
}

export function saveScreenshots(page: Page, selector: string, name: string) {
  return forEachTheme(page, theme =>
    page.locator(selector).screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${name}.${theme}.png`),
    }),
  );
}

/** Fails on any serious or critical axe finding, in either theme. */
export function expectAccessible(page: Page, selector: string, name: string) {
  return forEachTheme(page, async theme => {
    const {violations} = await new AxeBuilder({page})
      .include(selector)
      .setLegacyMode()
      .analyze();
    const findings = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(
          node => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`,
        ),
      );
    expect.soft(findings, `axe findings on ${name}, ${theme}`).toEqual([]);
  });
}

/** Fails on any visible control whose width or height is below MIN_TARGET_SIZE. */
export async function expectMinimumTargetSize(frame: Locator, name: string) {
  const controls = await frame
    .locator(`:is(${CONTROL_SELECTOR}):not([aria-hidden="true"] *)`)
    .filter({visible: true})
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        label: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  const undersizedControls = controls.filter(
    ({width, height}) => Math.min(width, height) < MIN_TARGET_SIZE,
  );
  expect.soft(undersizedControls, `undersized controls on ${name}`).toEqual([]);
}

export async function auditDeskPage(desk: Page, name: string) {
  await expectAccessible(desk, 'html', name);
  if (SCREENSHOT_DIRECTORY) {
    for (const language of ['zh', 'en']) {
      const url = new URL(desk.url());
      url.searchParams.set('language', language);
      await desk.goto(url.href);
      await saveScreenshots(desk, 'html', `${name}.${language}`);
    }
  }
}
