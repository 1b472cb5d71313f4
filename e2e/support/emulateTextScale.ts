import type { Page } from "@playwright/test";

import { TEXT_SIZES } from "../../src/theme/textSizes";

/** Imitates the system's text size, which a browser does not have. Call it before opening the preview. */
export async function emulateTextScale(page: Page, textScale: number): Promise<void> {
  const css = Object.entries(TEXT_SIZES)
    .map(([name, [fontSize, lineHeight]]) => {
      const scaledLineHeight =
        typeof lineHeight === "string" ? `calc(${lineHeight} * ${textScale})` : "normal";
      return `body .text-${name} { font-size: calc(${fontSize} * ${textScale}); line-height: ${scaledLineHeight} }`;
    })
    .join("\n");
  page.on("domcontentloaded", () => page.addStyleTag({ content: css }));

  // react-native-web always reports a fontScale of 1, and some layouts depend on that value.
  await page.route(/\.(bundle|js)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1\b/g, `fontScale: ${textScale}`);
    await route.fulfill({ response, body });
  });
}
