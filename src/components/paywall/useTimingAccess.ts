import { useEffect, useReducer } from "react";

import { getTimingAccess, type TimingAccess } from "../../domain/entitlement/getTimingAccess";
import { useAppState } from "../../store/appStoreContext";
import { useServices } from "../common/useServices";

export function useTimingAccess(): TimingAccess {
  const { clock, system } = useServices();
  const entitlement = useAppState((state) => state.entitlement);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  // Days can pass in the background without any change in the store.
  useEffect(() => system.addForegroundListener(() => forceRender()), [system]);

  return getTimingAccess(entitlement, clock.getDate());
}
