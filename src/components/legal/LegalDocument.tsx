import { Fragment, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Divider } from "../common/Divider";
import { Icon, type IconComponent } from "../common/Icon";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { ScreenScrollView } from "../common/ScreenScrollView";

interface LegalDocumentProps {
  title: string;
  summary: string;
  sections: { icon: IconComponent; heading: string; body: string }[];
}

export function LegalDocument({ title, summary, sections }: LegalDocumentProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScreenScrollView>
        <AppText variant="subtitle" className="px-1 pb-1">
          {summary}
        </AppText>
        <Card>
          {sections.map(({ icon, heading, body }, index) => (
            <Fragment key={heading}>
              {index > 0 && <Divider />}
              <View className="gap-1.5 p-4">
                <View className="flex-row items-center gap-2.5">
                  <Icon icon={icon} size={18} />
                  <AppText role="heading" weight="semibold" className="flex-1">
                    {heading}
                  </AppText>
                </View>
                <AppText tone="muted">{body}</AppText>
              </View>
            </Fragment>
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
