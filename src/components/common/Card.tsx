import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** For a card that is not a plain view, such as a `Pressable`. */
export const CARD_CLASSES = "overflow-hidden rounded-card border border-border bg-surface";

export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return <View className={clsx(CARD_CLASSES, className)} {...viewProps} />;
}
