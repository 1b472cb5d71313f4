import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export interface TimerParams {
  studyId: string;
  operationId: string;
  /** The session to resume or reopen. Absent starts a new session. */
  sessionId?: string;
}

export interface TimerRequest extends TimerParams {
  mode: "live" | "video";
}

export interface ElementParams {
  studyId: string;
  elementId: string;
}

export type TabParamList = {
  StudyList: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `studyId`, the editor creates a study. */
  StudyEditor: { studyId?: string };
  /** `operationId` is the operation to expand. */
  Operations: { studyId: string; operationId?: string };
  ElementEditor: ElementParams;
  LiveTimer: TimerParams;
  VideoTimer: TimerParams;
  Readings: ElementParams;
  /** `operationId` is the operation to scroll to. */
  Results: { studyId: string; operationId?: string };
  Chart: { studyId: string; elementId?: string };
  Export: { studyId: string };
  /** `timerRequest` is the timer that opens after a purchase. */
  Paywall: { timerRequest?: TimerRequest };
  CalculationHelp: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
