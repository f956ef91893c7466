import { expect, type Page, test } from "@playwright/test";

import { type OpenOptions, openPreview } from "../e2e/support/preview";
import { applyFontScale } from "./applyFontScale";

const ANIMATION_DURATION_MS = 700;

const VARIANTS = [
  { colorScheme: "dark", viewport: { width: 390, height: 844 } },
  { colorScheme: "light", viewport: { width: 390, height: 844 } },
  { colorScheme: "dark", viewport: { width: 320, height: 568 } },
  { colorScheme: "light", viewport: { width: 320, height: 568 } },
] as const;

/** A status bar on the small phone, and a notch and a home bar on the large one. */
async function emulateSafeArea(page: Page) {
  const isSmall = page.viewportSize()!.width === 320;
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: isSmall ? { top: 20 } : { top: 47, bottom: 24 },
  });
}

interface SceneOptions extends OpenOptions {
  /** The phone's language. The default is "en-US". */
  locale?: string;
  fontScale?: number;
}

/**
 * Runs the steps in both themes at both sizes. Each capture(state) writes
 * build/screenshots/<name>-<state>.<theme>-<width>.png.
 */
export function defineScene(
  name: string,
  sceneOptions: SceneOptions | (() => Promise<SceneOptions>),
  runSteps: (
    page: Page,
    capture: (state: string) => Promise<void>,
  ) => Promise<void>,
) {
  for (const variant of VARIANTS) {
    const variantName = `${variant.colorScheme}-${variant.viewport.width}`;
    test.describe(() => {
      test.use(variant);
      test(`${name} ${variantName}`, async ({ page }) => {
        const pageErrors: Error[] = [];
        page.on("pageerror", (error) => pageErrors.push(error));
        const {
          locale = "en-US",
          fontScale,
          ...options
        } = typeof sceneOptions === "function"
          ? await sceneOptions()
          : sceneOptions;
        await emulateSafeArea(page);
        await openPreview(page, { ...options, languageTag: locale });

        await runSteps(page, async (state) => {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          if (fontScale !== undefined) {
            await page.evaluate(applyFontScale, fontScale);
          }
          await page.screenshot({
            path: `build/screenshots/${name}-${state}.${variantName}.png`,
          });
        });

        expect(pageErrors).toEqual([]);
      });
    });
  }
}
