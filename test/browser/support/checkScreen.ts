import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 1200, height: 800 },
  { width: 390, height: 844 },
];

async function saveScreenshots(page, name) {
  for (const viewport of SCREENSHOT_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(300);
    await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, `${name}-${viewport.width}.png`) });
  }
}

/** Runs axe on the current screen in both themes. With SCREENSHOT_DIR set, also saves pictures of it. */
export async function checkScreen(page, name) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const axe = new AxeBuilder({ page }).setLegacyMode().disableRules('page-has-heading-one');
    // Only colors differ between the themes.
    if (colorScheme === 'light') axe.withRules('color-contrast');
    const { violations } = await axe.analyze();
    const findings = violations.map(
      ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`,
    );
    expect.soft(findings, `${name}, ${colorScheme}`).toEqual([]);
    if (process.env.SCREENSHOT_DIR) await saveScreenshots(page, `${name}-${colorScheme}`);
  }
}
