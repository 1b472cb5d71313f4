import ShareIcon from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { StudyTree } from "../../domain/study/studyTree";
import type { ScreenProps } from "../../navigation/routeParams";
import type { ReportFormat } from "../../platform/ReportFileService";
import { DamagedDataBanner } from "../appStatus/DamagedDataBanner";
import { AppText } from "../common/AppText";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { SectionTitle } from "../common/SectionTitle";
import { useI18n } from "../common/useI18n";
import { useStudyTree } from "../common/useStudyTree";
import { ExportFailure } from "./ExportFailure";
import { ExportProgress } from "./ExportProgress";
import { FormatPicker } from "./FormatPicker";
import { SectionSwitches } from "./SectionSwitches";
import { useReportExport } from "./useReportExport";
import { useReportSections } from "./useReportSections";

export function ExportScreen({ route }: ScreenProps<"Export">): ReactElement | null {
  const studyTree = useStudyTree(route.params.studyId);
  return studyTree ? <ExportForm studyTree={studyTree} /> : null;
}

function ExportForm({ studyTree }: { studyTree: StudyTree }): ReactElement {
  const { t } = useI18n();
  const [format, setFormat] = useState<ReportFormat>("pdf");
  const sectionsState = useReportSections(studyTree);
  const { fileName, status, startExport } = useReportExport(
    studyTree,
    format,
    sectionsState.sections,
  );
  const hasSection = Object.values(sectionsState.sections).includes(true);
  const isRunning = status.state === "running";

  return (
    <Screen
      header={<ScreenHeader title={t("export.title")} subtitle={studyTree.study.title} />}
      footer={
        <View className="flex-1 gap-3">
          {status.state === "running" && <ExportProgress step={status.step} />}
          {status.state === "failed" && hasSection && (
            <ExportFailure step={status.step} errorMessage={status.errorMessage} />
          )}
          {!hasSection && <Banner message={t("export.noSection")} />}
          <Button
            icon={ShareIcon}
            label={t(status.state === "failed" ? "common.retry" : "export.createAndShare")}
            isBusy={isRunning}
            disabled={!hasSection}
            onPress={startExport}
          />
        </View>
      }
    >
      <ScreenScrollView>
        <DamagedDataBanner />
        <FormatPicker selectedFormat={format} isDisabled={isRunning} onSelect={setFormat} />
        <SectionTitle title={t("export.sectionsTitle")} />
        <SectionSwitches {...sectionsState} isDisabled={isRunning} />
        <AppText variant="secondary" tone="muted" className="px-1">
          {fileName}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
