import { useNavigation } from "@react-navigation/native";
import CalculatorIcon from "lucide-react-native/icons/calculator";
import FileTextIcon from "lucide-react-native/icons/file-text";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../common/AppText";
import { Divider } from "../common/Divider";
import { ListRow } from "../common/ListRow";
import { Logo } from "../common/Logo";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";
import { SettingsSection } from "./SettingsSection";

export function AboutSection(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { system } = useServices();
  return (
    <>
      <SettingsSection title={t("settings.about")}>
        <ListRow
          icon={CalculatorIcon}
          label={t("settings.calculationHelp")}
          onPress={() => navigation.navigate("CalculationHelp")}
        />
        <Divider />
        <ListRow
          icon={ShieldCheckIcon}
          label={t("legal.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <Divider />
        <ListRow
          icon={FileTextIcon}
          label={t("legal.terms.title")}
          onPress={() => navigation.navigate("Terms")}
        />
      </SettingsSection>
      <View className="flex-row items-center justify-center gap-2 pt-1">
        <Logo size={22} />
        <AppText variant="secondary" tone="muted">{`Centimin ${system.appVersion}`}</AppText>
      </View>
    </>
  );
}
