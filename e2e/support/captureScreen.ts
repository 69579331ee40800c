import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_TIMEOUT_MS = 450;

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  const directory = path.join(SCREENSHOT_DIRECTORY, String(page.viewportSize()?.width));
  await page.screenshot({ path: path.join(directory, `${fileName}.png`) });
}

async function expectNoAccessibilityViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // These rules concern a browser's keyboard focus, which a phone's screen reader does not use.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  const actual = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(actual).toEqual([]);
}

/** The height that the most overflowing visible scroll view hides. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...Array.from(document.querySelectorAll('div'))
        .filter(element => !element.closest('[aria-hidden="true"]'))
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

/**
 * Checks the current screen's accessibility and saves it as `<width>/<name>.png`. A screen that
 * scrolls is also saved at its full height, as `<name>-full.png`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await saveScreenshot(page, name);

  const viewport = page.viewportSize();
  const hiddenHeight = await measureHiddenHeight(page);
  if (viewport && hiddenHeight > 0) {
    await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await saveScreenshot(page, `${name}-full`);
  }
  // At full height no control is partly under the tab capsule or the footer.
  await expectNoAccessibilityViolations(page);
  if (viewport) {
    await page.setViewportSize(viewport);
  }
}

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Enlarges the text now on screen as a phone does at a 200% text size. Call it last in a test. */
export async function emulateLargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    document.documentElement.dataset.fontScale = '2';
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.evaluate(() => {
    // react-native-web drops `maxFontSizeMultiplier`, so it is read from the element's React props.
    function getFontScale(element: HTMLElement): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let fiber: ReactFiber | null = entry?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
        fiber = fiber.return;
      }
      return Math.min(2, fiber?.memoizedProps?.maxFontSizeMultiplier ?? 2);
    }

    const scalableTexts = Array.from(
      document.querySelectorAll<HTMLElement>('[dir="auto"], textarea, input'),
    )
      // Icons and ring values set their size inline, and do not scale.
      .filter(element => !element.style.fontSize)
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of scalableTexts) {
      element.style.fontSize = `${fontSize * getFontScale(element)}px`;
      element.style.lineHeight = `${lineHeight * getFontScale(element)}px`;
    }
  });
}
