import ArrowUpToLineIcon from "lucide-react-native/icons/arrow-up-to-line";
import PencilIcon from "lucide-react-native/icons/pencil";
import { type ReactElement, useMemo } from "react";

import { calculateStudyResult } from "../../domain/standardTime/calculateStudyResult";
import type { StudyTree } from "../../domain/study/studyTree";
import { countStudyReadings } from "../../domain/study/studyTreeQueries";
import type { ScreenProps } from "../../navigation/routeParams";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { useI18n } from "../common/useI18n";
import { useStudyTree } from "../common/useStudyTree";
import { ResultsFooter } from "./ResultsFooter";
import { ResultsList } from "./ResultsList";
import { buildResultRows } from "./resultRows";
import { UntimedStudy } from "./UntimedStudy";
import { useResultsNavigation } from "./useResultsNavigation";
import { useResultsScroll } from "./useResultsScroll";

interface StudyResultsProps {
  studyTree: StudyTree;
  initialOperationId: string | undefined;
}

function StudyResults({ studyTree, initialOperationId }: StudyResultsProps): ReactElement {
  const { t } = useI18n();
  const { study } = studyTree;
  const studyResult = calculateStudyResult(studyTree);
  const rows = useMemo(() => buildResultRows(studyResult), [studyResult]);
  const scroll = useResultsScroll(rows, initialOperationId);
  const navigation = useResultsNavigation(study.id);

  return (
    <Screen
      header={
        <ScreenHeader
          title={study.title}
          subtitle={[study.product, study.station].filter(Boolean).join(" · ")}
        >
          {scroll.isFarFromSummary && (
            <IconButton
              icon={ArrowUpToLineIcon}
              label={t("results.actions.scrollToSummary")}
              onPress={scroll.scrollToSummary}
            />
          )}
          <IconButton
            icon={PencilIcon}
            label={t("results.actions.editStudy")}
            onPress={navigation.openStudyEditor}
          />
        </ScreenHeader>
      }
      footer={<ResultsFooter navigation={navigation} />}
    >
      {countStudyReadings(studyTree) === 0 ? (
        <UntimedStudy studyTree={studyTree} onOpenOperations={() => navigation.openOperations()} />
      ) : (
        <ResultsList
          study={study}
          studyResult={studyResult}
          rows={rows}
          scroll={scroll}
          navigation={navigation}
        />
      )}
    </Screen>
  );
}

export function ResultsScreen({ route }: ScreenProps<"Results">): ReactElement {
  const { studyId, operationId } = route.params;
  const studyTree = useStudyTree(studyId);
  if (!studyTree) return <Screen>{null}</Screen>;
  // A finished timer can return to this screen with another `operationId`, which the key applies.
  return <StudyResults key={operationId} studyTree={studyTree} initialOperationId={operationId} />;
}
