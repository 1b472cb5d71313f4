import CircleArrowUpIcon from "lucide-react-native/icons/circle-arrow-up";
import DatabaseXIcon from "lucide-react-native/icons/database-x";
import RotateCwIcon from "lucide-react-native/icons/rotate-cw";
import type { PropsWithChildren, ReactNode } from "react";

import { useAppActions, useAppState } from "../../store/appStoreContext";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { useI18n } from "../common/useI18n";
import { LoadingStatus } from "./LoadingStatus";
import { StatusPage } from "./StatusPage";

/** Renders `children` only once the stored data is loaded, so no screen can write over unread data. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useI18n();
  const { loadStoredData } = useAppActions();
  const loadStatus = useAppState((state) => state.loadStatus);

  switch (loadStatus) {
    case "ready":
      return children;
    case "loading":
      return <LoadingStatus />;
    case "unreadable":
      return (
        <StatusPage>
          <EmptyState
            icon={DatabaseXIcon}
            tone="danger"
            title={t("appStatus.unreadable.title")}
            message={t("appStatus.unreadable.message")}
          >
            <Button label={t("common.retry")} icon={RotateCwIcon} onPress={loadStoredData} />
          </EmptyState>
        </StatusPage>
      );
    case "newerFormat":
      return (
        <StatusPage>
          <EmptyState
            icon={CircleArrowUpIcon}
            title={t("appStatus.newerFormat.title")}
            message={t("appStatus.newerFormat.message")}
          />
        </StatusPage>
      );
  }
}
