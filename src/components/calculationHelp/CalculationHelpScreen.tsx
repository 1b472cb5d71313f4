import { Fragment, type ReactElement } from "react";

import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Divider } from "../common/Divider";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { SectionTitle } from "../common/SectionTitle";
import { useI18n } from "../common/useI18n";
import { HelpTopic } from "./HelpTopic";

const SECTIONS = [
  { section: "element", topics: ["observed", "normal", "standard", "perUnit"] },
  { section: "totals", topics: ["output", "cycle", "balance"] },
  { section: "readings", topics: ["precision", "outliers"] },
  { section: "special", topics: ["machine"] },
] as const;

export function CalculationHelpScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen header={<ScreenHeader title={t("calculationHelp.title")} />}>
      <ScreenScrollView>
        <AppText tone="muted" className="px-1">
          {t("calculationHelp.rounding")}
        </AppText>
        {SECTIONS.map(({ section, topics }) => (
          <Fragment key={section}>
            <SectionTitle title={t(`calculationHelp.sections.${section}`)} />
            <Card>
              {topics.map((topic, index) => (
                <Fragment key={topic}>
                  {index > 0 && <Divider />}
                  <HelpTopic
                    title={t(`calculationHelp.topics.${topic}.title`)}
                    formula={t(`calculationHelp.topics.${topic}.formula`)}
                    text={t(`calculationHelp.topics.${topic}.text`)}
                  />
                </Fragment>
              ))}
            </Card>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
