/** The font size and the line height of each `text-*` class. */
export const TEXT_SIZES = {
  display: ["46px", "54px"],
  title: ["30px", "36px"],
  figure: ["24px", "30px"],
  subtitle: ["20px", "26px"],
  heading: ["17px", "22px"],
  body: ["15px", "20px"],
  secondary: ["13px", "18px"],
  caption: ["12px", "16px"],
  // A line height shifts the text of a single-line input on iOS.
  input: ["16px", {}],
} satisfies Record<string, [string, string | object]>;
