import { type PropsWithChildren, type ReactElement, useCallback, useState } from "react";

import { DoubleTapGuard } from "../DoubleTapGuard";
import { ModalWindow } from "./ModalWindow";
import type { ModalRequest } from "./modalRequests";
import { SetModalContext } from "./useModals";

/** Shows every dialog and sheet in one window, because iOS cannot present a second while the first closes. */
export function ModalProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ModalRequest | null>(null);
  const [hasOpened, setHasOpened] = useState(false);
  const changeRequest = useCallback((nextRequest: ModalRequest | null) => {
    setRequest(nextRequest);
    if (nextRequest) setHasOpened(true);
  }, []);

  return (
    <SetModalContext value={changeRequest}>
      {children}
      {request && <ModalWindow request={request} />}
      {!request && hasOpened && <DoubleTapGuard />}
    </SetModalContext>
  );
}
