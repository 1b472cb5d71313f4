import LanguagesIcon from "lucide-react-native/icons/languages";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { formatDecimal } from "../../domain/numbers/formatDecimal";
import {
  type Language,
  type Preferences,
  preferencesSchema,
} from "../../domain/preferences/preferencesSchema";
import { useAppActions, useAppState } from "../../store/appStoreContext";
import { AppText } from "../common/AppText";
import { Divider } from "../common/Divider";
import { ListRow } from "../common/ListRow";
import { useModals } from "../common/modal/useModals";
import { SegmentedControl } from "../common/SegmentedControl";
import { useI18n } from "../common/useI18n";
import { SettingsSection } from "./SettingsSection";

/** Never translated, so that a user can find their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  pt: "Português",
  fr: "Français",
  it: "Italiano",
};
const DECIMAL_EXAMPLE = 13.92;

export function DisplaySection(): ReactElement {
  const { t } = useI18n();
  const { showActionSheet } = useModals();
  const { updatePreferences } = useAppActions();
  const preferences = useAppState((state) => state.preferences);
  const { shape } = preferencesSchema;

  function getLanguageName(language: Preferences["language"]): string {
    return language === "system" ? t("settings.system") : LANGUAGE_NAMES[language];
  }

  function showLanguagePicker(): void {
    showActionSheet({
      title: t("settings.language"),
      actions: shape.language.options.map((language) => ({
        label: getLanguageName(language),
        hint: language === "system" ? t("settings.systemLanguageHint") : undefined,
        isSelected: language === preferences.language,
        onPress: () => updatePreferences({ language }),
      })),
    });
  }

  return (
    <SettingsSection title={t("settings.display")}>
      <ListRow
        icon={LanguagesIcon}
        label={t("settings.language")}
        value={getLanguageName(preferences.language)}
        onPress={showLanguagePicker}
      />
      <Divider />
      <SegmentedRow
        label={t("settings.timeDisplay")}
        options={shape.timeDisplay.options.map((value) => ({
          value,
          label: t(`settings.timeUnits.${value}`),
        }))}
        selectedValue={preferences.timeDisplay}
        onSelect={(timeDisplay) => updatePreferences({ timeDisplay })}
      />
      <Divider />
      <SegmentedRow
        label={t("settings.decimalFormat")}
        options={shape.decimalSeparator.options.map((value) => ({
          value,
          label:
            value === "system" ? t("settings.system") : formatDecimal(DECIMAL_EXAMPLE, 2, value),
        }))}
        selectedValue={preferences.decimalSeparator}
        onSelect={(decimalSeparator) => updatePreferences({ decimalSeparator })}
      />
    </SettingsSection>
  );
}

function SegmentedRow<Value extends string>(
  controlProps: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <View className="gap-2 px-4 py-3">
      <AppText weight="medium">{controlProps.label}</AppText>
      <SegmentedControl {...controlProps} />
    </View>
  );
}
