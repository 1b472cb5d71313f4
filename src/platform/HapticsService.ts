export type HapticFeedback = "accepted" | "rejected" | "selection";

export interface HapticsService {
  playFeedback(feedback: HapticFeedback): void;
}
