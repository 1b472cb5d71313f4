/*
 * In a browser, the navigator hides a covered screen with display: none. Its lists then measure
 * every row as 0 high, and lose their scroll position. On a phone, a covered screen keeps its layout.
 */
[aria-hidden="true"][style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: the rule overrides an inline style. */
  display: flex !important;
  visibility: hidden;
}
