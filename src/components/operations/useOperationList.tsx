import { useCallback, useEffect, useState } from "react";

import { findUnfinishedSession } from "../../domain/study/findUnfinishedSession";
import { MAX_OPERATIONS_PER_STUDY } from "../../domain/study/studyLimits";
import type { StudyTree } from "../../domain/study/studyTree";
import type { StackParamList } from "../../navigation/routeParams";
import { useAppActions } from "../../store/appStoreContext";
import { useModals } from "../common/modal/useModals";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import { OperationNameForm } from "./OperationNameForm";
import { type ListScroller, useListScroller } from "./useListScroller";

interface Expansion {
  operationId: string;
  /** True for an operation that was just added, whose first element is typed next. */
  isNew?: boolean;
}

interface OperationList {
  expansion: Expansion | null;
  scroller: ListScroller;
  toggleOperation(operationId: string): void;
  showAddSheet(): void;
}

function findInitialExpansion(studyTree: StudyTree): Expansion | null {
  const { operation } = findUnfinishedSession(studyTree) ?? studyTree.operationTrees[0] ?? {};
  return operation ? { operationId: operation.id } : null;
}

/** One operation is expanded at a time, which bounds the number of mounted element rows. */
export function useOperationList(
  studyTree: StudyTree,
  params: StackParamList["Operations"],
): OperationList {
  const { t } = useI18n();
  const { showSheet } = useModals();
  const { showToast } = useToast();
  const { addOperation } = useAppActions();
  const scroller = useListScroller();
  const { study, operationTrees } = studyTree;
  const [expansion, setExpansion] = useState(() => findInitialExpansion(studyTree));

  // Each navigation to the mounted screen brings a new `params` object, even with the same id.
  const [handledParams, setHandledParams] = useState<typeof params>();
  if (params !== handledParams) {
    setHandledParams(params);
    if (params.operationId) setExpansion({ operationId: params.operationId });
  }

  const expandedIndex = operationTrees.findIndex(
    ({ operation }) => operation.id === expansion?.operationId,
  );
  useEffect(() => {
    if (expandedIndex >= 0) scroller.scrollToIndex(expandedIndex);
  }, [scroller, expandedIndex]);

  const toggleOperation = useCallback((operationId: string) => {
    setExpansion((current) => (current?.operationId === operationId ? null : { operationId }));
  }, []);

  function showAddSheet(): void {
    if (operationTrees.length >= MAX_OPERATIONS_PER_STUDY) {
      showToast({
        tone: "danger",
        message: t("operations.limit", { max: MAX_OPERATIONS_PER_STUDY }),
      });
      return;
    }
    showSheet({
      title: t("operations.newOperation"),
      content: (
        <OperationNameForm
          submitLabel={t("operations.add")}
          onSubmit={(name) =>
            setExpansion({ operationId: addOperation(study.id, name).id, isNew: true })
          }
        />
      ),
    });
  }

  return { expansion, scroller, toggleOperation, showAddSheet };
}
