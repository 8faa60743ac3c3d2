import type { Language } from '@ochava/contract';
import type { Page } from '@playwright/test';

import { resolveRepositoryPath } from '../../../dev/cli/paths.ts';
import { expect, test as browserTest, waitForMapIdle } from '../../browser/support/fixtures.ts';
import { findAccessibilityProblems } from './accessibility.ts';
import { readVariants } from './variants.ts';

interface VariantFixtures {
  readonly language: Language;
  /** Returns the argument that is in the variant's language. */
  readonly selectText: <Text>(english: Text, spanish: Text) => Text;
}

const LOCALES = { en: 'en-US', es: 'es-MX' };
/** Reanimated runs springs in JavaScript, where Playwright cannot observe or finish them. */
const ANIMATION_DURATION_MS = 500;

const test = browserTest.extend<VariantFixtures>({
  language: ['en', { option: true }],
  selectText: async ({ language }, provideFixture) => {
    await provideFixture((english, spanish) => (language === 'en' ? english : spanish));
  },
});

/**
 * Declares a state of a screen. In each variant, `reachState` runs in a new page, which is then
 * saved as `screenshots/<variant>/<stateName>.png` and checked for accessibility.
 *
 * @param reachState - Ends by waiting for something that only this state shows.
 */
export function captureState(stateName: string, reachState: Parameters<typeof test>[2]): void {
  for (const { name, colorScheme, language, viewport, fontScale } of readVariants()) {
    test.describe(name, () => {
      const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE || 2);
      test.use({ colorScheme, language, viewport, deviceScaleFactor, locale: LOCALES[language] });

      test.beforeEach(({ page }) => setFontScale(page, fontScale));

      test(stateName, reachState);

      test.afterEach(async ({ page }, { status }) => {
        if (status !== 'passed') return;
        await waitForStablePage(page);
        await page.screenshot({
          path: resolveRepositoryPath(`screenshots/${name}/${stateName}.png`),
        });
        expect(await findAccessibilityProblems(page)).toEqual([]);
      });
    });
  }
}

/** Adds the preview's `fontScale` parameter to every address that `page` opens. */
async function setFontScale(page: Page, fontScale: number): Promise<void> {
  if (fontScale === 1) return;
  await page.addInitScript((value) => {
    if (window !== window.top || location.protocol === 'about:') return;
    const url = new URL(location.href);
    url.searchParams.set('fontScale', value);
    history.replaceState(null, '', url);
  }, String(fontScale));
}

async function waitForStablePage(page: Page): Promise<void> {
  await page.waitForFunction(() => document.fonts.status === 'loaded');
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await waitForMapIdle(page);
}
