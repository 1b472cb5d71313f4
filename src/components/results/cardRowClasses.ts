/** The classes of the list rows that together draw one card. */
export const CARD_ROW_CLASSES = {
  first: "mt-3 rounded-t-card border border-b-0 border-border bg-surface",
  middle: "border-x border-border bg-surface",
  last: "rounded-b-card border border-border bg-surface",
};
