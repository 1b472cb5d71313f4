import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import HistoryIcon from "lucide-react-native/icons/history";
import { type ReactElement, useMemo, useState } from "react";

import { isResumableSession } from "../../domain/study/findUnfinishedSession";
import type { OperationTree } from "../../domain/study/studyTree";
import { Button } from "../common/Button";
import { Divider } from "../common/Divider";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { useI18n } from "../common/useI18n";
import { SessionRow } from "./SessionRow";

const PAGE_SIZE = 10;

function countReadingsBySession({ elementTrees }: OperationTree): Map<string, number> {
  const readingCounts = new Map<string, number>();
  for (const { readings } of elementTrees) {
    for (const { sessionId } of readings) {
      readingCounts.set(sessionId, (readingCounts.get(sessionId) ?? 0) + 1);
    }
  }
  return readingCounts;
}

/** Lists the sessions newest first. An unfinished session is shown even when the list is collapsed. */
export function SessionList({ operationTree }: { operationTree: OperationTree }): ReactElement {
  const { t } = useI18n();
  const [visibleCount, setVisibleCount] = useState(0);
  const readingCounts = useMemo(() => countReadingsBySession(operationTree), [operationTree]);
  const { operation, sessions } = operationTree;
  const isExpanded = visibleCount > 0;
  const visibleSessions = [...sessions]
    .reverse()
    .filter((session, index) => index < visibleCount || isResumableSession(session));

  return (
    <>
      <Divider />
      <ListRow
        icon={HistoryIcon}
        label={t("operations.sessions.title")}
        value={String(sessions.length)}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} tone="muted" />}
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
      />
      {visibleSessions.map((session) => (
        <SessionRow
          key={session.id}
          studyId={operation.studyId}
          session={session}
          readingCount={readingCounts.get(session.id) ?? 0}
        />
      ))}
      {isExpanded && visibleSessions.length < sessions.length && (
        <>
          <Divider />
          <Button
            variant="plain"
            label={t("operations.sessions.showOlder")}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        </>
      )}
    </>
  );
}
