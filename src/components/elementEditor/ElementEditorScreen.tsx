import CalculatorIcon from "lucide-react-native/icons/calculator";
import TableIcon from "lucide-react-native/icons/table-2";
import type { ReactElement } from "react";

import type { Study } from "../../domain/study/studySchemas";
import { type ElementLocation, findElementLocation } from "../../domain/study/studyTreeQueries";
import type { ScreenProps } from "../../navigation/routeParams";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Divider } from "../common/Divider";
import { FormTextField } from "../common/FormTextField";
import { ListRow } from "../common/ListRow";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { SectionTitle } from "../common/SectionTitle";
import { useI18n } from "../common/useI18n";
import { useStudyTree } from "../common/useStudyTree";
import { CalculationSteps } from "./CalculationSteps";
import { ElementFactorFields } from "./ElementFactorFields";
import { useElementEditor } from "./useElementEditor";

function ElementEditor({
  study,
  location: { operationTree, elementTree },
}: {
  study: Study;
  location: ElementLocation;
}): ReactElement {
  const { t } = useI18n();
  const editor = useElementEditor(study, elementTree);
  return (
    <Screen
      header={
        <ScreenHeader
          exit="close"
          title={t("elementEditor.title")}
          subtitle={operationTree.operation.name}
        />
      }
      footer={
        <>
          <Button variant="danger" label={t("common.delete")} onPress={editor.confirmDeletion} />
          <Button label={t("common.save")} onPress={editor.saveElement} className="flex-1" />
        </>
      }
    >
      <ScreenScrollView>
        <FormTextField
          control={editor.control}
          name="name"
          label={t("elementEditor.name")}
          returnKeyType="done"
        />
        <ElementFactorFields
          control={editor.control}
          defaults={study}
          frequencyDescription={editor.frequencyDescription}
        />
        <SectionTitle title={t("elementEditor.steps.title")} />
        <CalculationSteps steps={editor.steps} />
        <Card>
          <ListRow
            icon={TableIcon}
            label={t("elementEditor.readings")}
            value={String(elementTree.readings.length)}
            onPress={editor.openReadings}
          />
          <Divider />
          <ListRow
            icon={CalculatorIcon}
            label={t("calculationHelp.title")}
            onPress={editor.openHelp}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

export function ElementEditorScreen({ route }: ScreenProps<"ElementEditor">): ReactElement {
  const studyTree = useStudyTree(route.params.studyId);
  const location = studyTree && findElementLocation(studyTree, route.params.elementId);
  // A deleted element's screen stays mounted while it animates out.
  if (!location) return <Screen>{null}</Screen>;
  return <ElementEditor study={studyTree.study} location={location} />;
}
