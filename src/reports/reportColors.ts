/** RGB hex digits without a prefix. Reports are always light, whatever the app's theme. */
export const REPORT_COLORS = {
  text: "1c1917",
  muted: "6b645f",
  bar: "a8a29e",
  border: "e7e5e4",
  inset: "f0efed",
  surface: "fafaf9",
  danger: "b91c1c",
  dangerBackground: "fee2e2",
  warning: "92400e",
  warningBackground: "fef3c7",
  point: "7c3aed",
} as const;
