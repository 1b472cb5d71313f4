import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

export interface ResultsNavigation {
  openStudyEditor(): void;
  openOperations(operationId?: string): void;
  openReadings(elementId: string): void;
  openChart(): void;
  openExport(): void;
  openHelp(): void;
}

export function useResultsNavigation(studyId: string): ResultsNavigation {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openStudyEditor: () => navigation.navigate("StudyEditor", { studyId }),
      // After a timer, Operations is below this screen: returning to it keeps the stack short.
      openOperations: (operationId) =>
        navigation.navigate("Operations", { studyId, operationId }, { pop: true }),
      openReadings: (elementId) => navigation.navigate("Readings", { studyId, elementId }),
      openChart: () => navigation.navigate("Chart", { studyId }),
      openExport: () => navigation.navigate("Export", { studyId }),
      openHelp: () => navigation.navigate("CalculationHelp"),
    }),
    [navigation, studyId],
  );
}
