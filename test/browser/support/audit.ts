import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

export const {SCREENSHOT_DIRECTORY} = process.env;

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
