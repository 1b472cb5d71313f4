/** The font size and line height, in points, of each `text-*` class. */
export const TEXT_SIZES = {
  display: { fontSize: 46, lineHeight: 54 },
  title: { fontSize: 30, lineHeight: 36 },
  figure: { fontSize: 24, lineHeight: 30 },
  subtitle: { fontSize: 20, lineHeight: 26 },
  heading: { fontSize: 17, lineHeight: 22 },
  input: { fontSize: 16, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 20 },
  secondary: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
};
