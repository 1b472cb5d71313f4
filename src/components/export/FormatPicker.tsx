import { clsx } from "clsx";
import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import FileTextIcon from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { ReportFormat } from "../../platform/ReportFileService";
import { AppText } from "../common/AppText";
import { Icon, type IconComponent } from "../common/Icon";
import { useI18n } from "../common/useI18n";

const FORMAT_OPTIONS: { format: ReportFormat; icon: IconComponent }[] = [
  { format: "pdf", icon: FileTextIcon },
  { format: "xlsx", icon: FileSpreadsheetIcon },
];

interface FormatPickerProps {
  selectedFormat: ReportFormat;
  isDisabled: boolean;
  onSelect: (format: ReportFormat) => void;
}

export function FormatPicker({
  selectedFormat,
  isDisabled,
  onSelect,
}: FormatPickerProps): ReactElement {
  const { t } = useI18n();
  return (
    <View role="radiogroup" aria-label={t("export.format")} className="flex-row gap-2.5">
      {FORMAT_OPTIONS.map(({ format, icon }) => {
        const isSelected = format === selectedFormat;
        const label = t(`export.formats.${format}.label`);
        const hint = t(`export.formats.${format}.hint`);
        return (
          <Pressable
            key={format}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            accessibilityHint={hint}
            disabled={isDisabled}
            onPress={() => onSelect(format)}
            className={clsx(
              "flex-1 rounded-card bg-surface active:bg-inset",
              isSelected ? "border-2 border-text p-[14px]" : "border border-border p-[15px]",
              isDisabled && "opacity-50",
            )}
          >
            <View className="mb-3 flex-row items-center justify-between">
              <Icon icon={icon} size={28} />
              <Icon
                icon={isSelected ? CircleCheckIcon : CircleIcon}
                tone={isSelected ? "text" : "muted"}
              />
            </View>
            <AppText variant="heading">{label}</AppText>
            <AppText variant="secondary" tone="muted">
              {hint}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
