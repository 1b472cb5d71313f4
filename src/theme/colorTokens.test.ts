import { COLOR_TOKENS, getElementColor } from "./colorTokens";

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ...["text", "muted", "danger", "warning", "success"].flatMap((foreground) =>
    ["background", "surface", "inset"].map((background) => [foreground, background]),
  ),
  ["text", "raised"],
  ["inverse", "text"],
  ["inverse", "danger"],
  ["onAccent", "accent"],
  ["warning", "warningSurface"],
  ["danger", "dangerSurface"],
  ["success", "successSurface"],
];

/** The relative luminance that WCAG 2 defines. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = Number.parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"])("the %s theme", (colorScheme) => {
  const colors = COLOR_TOKENS[colorScheme];

  it.each(TEXT_PAIRS)("keeps %s text readable on %s", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7])(
    "keeps the number readable on element color %i",
    (elementIndex) => {
      expect(
        calculateContrast(colors.onAccent, getElementColor(elementIndex)),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
