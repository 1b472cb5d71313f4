import { memo, type ReactElement } from "react";

import type { OperationResult } from "../../domain/standardTime/resultTypes";
import { isResumableSession } from "../../domain/study/findUnfinishedSession";
import type { OperationTree } from "../../domain/study/studyTree";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { useI18n } from "../common/useI18n";
import { ElementEntryRow } from "./ElementEntryRow";
import { ElementList } from "./ElementList";
import type { ListPosition } from "./listMoveActions";
import { OpenTimerButtons } from "./OpenTimerButtons";
import { OperationHeader } from "./OperationHeader";
import { SessionList } from "./SessionList";
import { useElementEntry } from "./useElementEntry";
import type { ListScroller } from "./useListScroller";
import { useOperationMenuActions } from "./useOperationMenuActions";

interface OperationCardProps extends ListPosition {
  operationTree: OperationTree;
  operationResult: OperationResult;
  unit: string;
  isExpanded: boolean;
  isEntryAutoFocused: boolean;
  scroller: ListScroller;
  onToggle: (operationId: string) => void;
}

export const OperationCard = memo(function OperationCard({
  operationTree,
  operationResult,
  unit,
  isExpanded,
  isEntryAutoFocused,
  scroller,
  onToggle,
  ...position
}: OperationCardProps): ReactElement {
  const { t } = useI18n();
  const menuActions = useOperationMenuActions(operationTree, position);
  const entry = useElementEntry(operationTree);
  const { operation, elementTrees, sessions } = operationTree;

  return (
    <Card className="mb-3">
      <OperationHeader
        operationResult={operationResult}
        unit={unit}
        isExpanded={isExpanded}
        hasUnfinishedSession={sessions.some(isResumableSession)}
        menuActions={menuActions}
        onToggle={() => onToggle(operation.id)}
      />
      {isExpanded && (
        <>
          {elementTrees.length === 0 && (
            <AppText variant="secondary" tone="muted" className="px-4 pb-3">
              {t("operations.elements.empty")}
            </AppText>
          )}
          <ElementList
            studyId={operation.studyId}
            elementResults={operationResult.elementResults}
            scroller={scroller}
          />
          <ElementEntryRow
            entry={entry}
            isAutoFocused={isEntryAutoFocused}
            onFocusedLayout={scroller.scrollToFocusedInput}
          />
          <OpenTimerButtons operation={operation} onBeforeOpen={entry.submitText} />
          {sessions.length > 0 && <SessionList operationTree={operationTree} />}
        </>
      )}
    </Card>
  );
});
