import ChartScatterIcon from "lucide-react-native/icons/chart-scatter";
import ClipboardListIcon from "lucide-react-native/icons/clipboard-list";
import ImageIcon from "lucide-react-native/icons/image";
import Table2Icon from "lucide-react-native/icons/table-2";
import { Fragment, type ReactElement } from "react";

import type { ReportSection } from "../../reports/reportModel";
import { Card } from "../common/Card";
import { Divider } from "../common/Divider";
import type { IconComponent } from "../common/Icon";
import { SwitchRow } from "../common/SwitchRow";
import { useI18n } from "../common/useI18n";
import type { ReportSectionsState } from "./useReportSections";

const SECTION_OPTIONS: { section: ReportSection; icon: IconComponent }[] = [
  { section: "summary", icon: ClipboardListIcon },
  { section: "readings", icon: Table2Icon },
  { section: "chart", icon: ChartScatterIcon },
  { section: "photo", icon: ImageIcon },
];

interface SectionSwitchesProps extends ReportSectionsState {
  isDisabled: boolean;
}

export function SectionSwitches({
  readingCount,
  availableSections,
  sections,
  toggleSection,
  isDisabled,
}: SectionSwitchesProps): ReactElement {
  const { t } = useI18n();

  function getHint(section: ReportSection): string {
    if (availableSections[section])
      return t(`export.sections.${section}.hint`, { count: readingCount });
    return t(section === "photo" ? "export.noPhoto" : "export.noReadings");
  }

  return (
    <Card>
      {SECTION_OPTIONS.map(({ section, icon }, index) => (
        <Fragment key={section}>
          {index > 0 && <Divider />}
          <SwitchRow
            icon={icon}
            label={t(`export.sections.${section}.label`)}
            hint={getHint(section)}
            isOn={sections[section]}
            disabled={isDisabled || !availableSections[section]}
            onToggle={(isOn) => toggleSection(section, isOn)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
