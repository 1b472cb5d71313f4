import RotateCwIcon from "lucide-react-native/icons/rotate-cw";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";

import { useAppState } from "../../store/appStoreContext";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { useI18n } from "../common/useI18n";
import { StatusPage } from "./StatusPage";

export function UnexpectedErrorStatus({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useI18n();
  const hasWriteFailure = useAppState((state) => state.hasWriteFailure);
  return (
    <StatusPage>
      <EmptyState
        icon={TriangleAlertIcon}
        tone="danger"
        title={t("appStatus.unexpectedError.title")}
        message={t(
          hasWriteFailure
            ? "appStatus.unexpectedError.unsavedMessage"
            : "appStatus.unexpectedError.message",
        )}
      >
        <Button
          label={t("appStatus.unexpectedError.restart")}
          icon={RotateCwIcon}
          onPress={onRestart}
        />
      </EmptyState>
    </StatusPage>
  );
}
