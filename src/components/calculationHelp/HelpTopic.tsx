import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../common/AppText";

interface HelpTopicProps {
  title: string;
  formula: string;
  text: string;
}

export function HelpTopic({ title, formula, text }: HelpTopicProps): ReactElement {
  return (
    <View className="gap-2 p-4">
      <AppText role="heading" weight="semibold">
        {title}
      </AppText>
      <View className="rounded-input bg-inset px-3 py-2">
        <AppText variant="secondary" weight="medium">
          {formula}
        </AppText>
      </View>
      <AppText variant="secondary" tone="muted">
        {text}
      </AppText>
    </View>
  );
}
