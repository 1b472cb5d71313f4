import XIcon from "lucide-react-native/icons/x";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { ScrollView, View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { useI18n } from "../useI18n";
import { useModals } from "./useModals";

const ENTRY_OFFSET = 48;
const ENTRY_DURATION_MS = 160;
const FRAME_STYLE: ViewStyle = { width: "100%", maxWidth: 560, flexShrink: 1 };

export function Sheet({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const { t } = useI18n();
  const { closeModal } = useModals();
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  // withTiming jumps to its end value when Reduce Motion is on.
  useEffect(() => translateY.set(withTiming(0, { duration: ENTRY_DURATION_MS })), [translateY]);

  return (
    <Animated.View style={[FRAME_STYLE, entryStyle]}>
      <View className="shrink rounded-t-3xl bg-surface">
        <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
          <AppText role="heading" variant="heading" numberOfLines={2} className="flex-1">
            {title}
          </AppText>
          <IconButton icon={XIcon} label={t("common.close")} tone="muted" onPress={closeModal} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
        >
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}
