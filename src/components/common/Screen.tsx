import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ColorScheme } from "../../theme/colorTokens";
import { ThemeScope, useScopedColorScheme } from "../../theme/ThemeScope";
import { WriteFailureBanner } from "../appStatus/WriteFailureBanner";
import { FocusedStatusBar } from "./FocusedStatusBar";
import { ToastView } from "./toast/ToastView";

const CONTENT_WIDTH_CLASSES = "w-full max-w-3xl self-center";

interface ScreenProps {
  header?: ReactNode;
  /** Buttons in a bar at the bottom, laid out as a row. The bar rises with the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** Overrides the system's scheme. A hook sees it only in a component below this one. */
  colorScheme?: ColorScheme;
  /** The tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  /** Lifts the limit on the content's width. */
  isFullWidth?: boolean;
  toastPlacement?: "top" | "bottom";
  children: ReactNode;
}

/** The frame of every screen: theme, safe areas, header, footer, write failures and toasts. */
export function Screen({
  header,
  footer,
  floatingAction,
  colorScheme,
  hasTabBar,
  isFullWidth,
  toastPlacement = "bottom",
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const systemColorScheme = useScopedColorScheme();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer || hasTabBar ? 0 : insets.bottom,
  };
  const bottomToastClass = floatingAction ? "bottom-20" : "bottom-3";

  return (
    <ThemeScope colorScheme={colorScheme ?? systemColorScheme} className="flex-1 bg-background">
      <FocusedStatusBar />
      <View className={clsx("flex-1", !isFullWidth && CONTENT_WIDTH_CLASSES)} style={safeAreaStyle}>
        {header}
        <WriteFailureBanner />
        <View className="flex-1">
          {children}
          {floatingAction && <View className="absolute bottom-4 right-4">{floatingAction}</View>}
          <ToastView className={toastPlacement === "top" ? "top-2" : bottomToastClass} />
        </View>
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className={clsx("flex-row gap-2 px-4 py-3", CONTENT_WIDTH_CLASSES)}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </ThemeScope>
  );
}
