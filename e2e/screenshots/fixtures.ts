import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { seedDemoData } from '../../server/dev/demo/seed.js';
import { createDemoToken } from '../support/demo.js';
import { expect, test as baseTest } from '../support/fixtures.js';
import type { DeviceSettings } from '../support/phone.js';

export const PERMISSIONS_GRANTED: DeviceSettings = {
  locationPermission: 'granted',
  notificationPermission: 'granted',
};

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_SETTLE_MS = 400;
/** Limits a run to the captures whose names match. */
const NAME_FILTER = new RegExp(process.env.CAPTURE ?? '');

/** The last one is the default, in which the test continues. */
const VARIANTS = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 }, colorScheme: 'dark' },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 }, colorScheme: 'light' },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 }, colorScheme: 'dark' },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 }, colorScheme: 'light' },
] as const;

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // This rule is about a browser's keyboard scrolling, which a phone does not use.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

async function saveContactSheet(page: Page, name: string, images: Buffer[]): Promise<void> {
  const sheet = await page.context().newPage();
  const tags = images.map(
    (image) =>
      `<img style="border-radius:24px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setViewportSize({ width: 1500, height: 876 });
  await sheet.setContent(
    `<body style="margin:16px;display:flex;gap:16px;align-items:start;background:#d6d1c9">${tags.join('')}`,
  );
  await sheet.screenshot({ path: `${OUTPUT_DIRECTORY}/sheets/${name}.png` });
  await sheet.close();
}

async function captureVariants(page: Page, name: string): Promise<void> {
  if (!NAME_FILTER.test(name)) return;
  const devTools = await page.context().newCDPSession(page);
  const images: Buffer[] = [];
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  for (const { width, height, insets, colorScheme } of VARIANTS) {
    // A render between the change and the next frame makes Chromium skip the scheme's change event.
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    images.unshift(
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${width}-${colorScheme}.png` }),
    );
    if (width === 390)
      expect.soft(await listAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  await saveContactSheet(page, name, images);
}

interface ScreenshotFixtures {
  /** Saves the screen in both schemes and widths, with a contact sheet, and checks its accessibility. */
  captureScreen: (name: string) => Promise<void>;
  /** Opens the app on the demo data as one of its users. */
  launchDemo: (email: string, settings?: DeviceSettings) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  captureScreen: ({ page }, provide) => provide((name) => captureVariants(page, name)),

  launchDemo: async ({ server, phone }, provide) => {
    await seedDemoData(server.database, server.identityProvider);
    await provide(async (email, settings) => {
      await phone.launch({ token: await createDemoToken(server, email), ...settings });
    });
  },
});

export { expect };
