import * as Haptics from "expo-haptics";

import type { HapticFeedback, HapticsService } from "../HapticsService";

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  accepted: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  rejected: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  selection: () => Haptics.selectionAsync(),
};

export function createNativeHaptics(): HapticsService {
  return { playFeedback: (feedback) => void FEEDBACK_PLAYERS[feedback]() };
}
