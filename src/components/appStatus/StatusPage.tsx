import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The frame of a status that replaces the navigator, where `Screen` has no navigation context. */
export function StatusPage({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: insets.top,
        paddingRight: insets.right + 8,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left + 8,
      }}
    >
      <StatusBar style="auto" />
      {children}
    </ScrollView>
  );
}
