import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Card } from "../common/Card";
import { SectionTitle } from "../common/SectionTitle";

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2">
      <SectionTitle title={title} className="mt-1 px-1" />
      <Card>{children}</Card>
    </View>
  );
}
