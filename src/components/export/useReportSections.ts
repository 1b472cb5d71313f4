import { useEffect, useState } from "react";

import type { StudyTree } from "../../domain/study/studyTree";
import { countStudyReadings } from "../../domain/study/studyTreeQueries";
import type { ReportSection, ReportSections } from "../../reports/reportModel";
import { useServices } from "../common/useServices";

export interface ReportSectionsState {
  readingCount: number;
  /** False for a section that would be empty. */
  availableSections: ReportSections;
  /** The sections that are available and switched on. */
  sections: ReportSections;
  toggleSection(section: ReportSection, isOn: boolean): void;
}

function useHasPhoto(photoUri: string | undefined): boolean {
  const { photos } = useServices();
  const [missingPhotoUri, setMissingPhotoUri] = useState<string>();
  useEffect(() => {
    if (photoUri === undefined) return;
    const markMissing = (): void => setMissingPhotoUri(photoUri);
    photos
      .readPhotoBase64(photoUri)
      .then((base64) => base64 === null && markMissing(), markMissing);
  }, [photos, photoUri]);
  return photoUri !== undefined && photoUri !== missingPhotoUri;
}

export function useReportSections(studyTree: StudyTree): ReportSectionsState {
  const [switches, setSwitches] = useState<ReportSections>({
    summary: true,
    readings: true,
    chart: true,
    photo: true,
  });
  const readingCount = countStudyReadings(studyTree);
  const hasReadings = readingCount > 0;
  const hasPhoto = useHasPhoto(studyTree.study.photoUri);
  return {
    readingCount,
    availableSections: {
      summary: true,
      readings: hasReadings,
      chart: hasReadings,
      photo: hasPhoto,
    },
    sections: {
      summary: switches.summary,
      readings: switches.readings && hasReadings,
      chart: switches.chart && hasReadings,
      photo: switches.photo && hasPhoto,
    },
    toggleSection: (section, isOn) => setSwitches((current) => ({ ...current, [section]: isOn })),
  };
}
