import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from "react";

import { createI18n, type I18n } from "../../i18n/createI18n";
import { useAppState } from "../../store/appStoreContext";
import { useRequiredContext } from "./useRequiredContext";
import { useServices } from "./useServices";

const I18nContext = createContext<I18n | null>(null);

export function I18nProvider({ children }: PropsWithChildren): ReactElement {
  const { locale, system } = useServices();
  const preferences = useAppState((state) => state.preferences);
  const [systemLocale, setSystemLocale] = useState(() => locale.getSystemLocale());

  // Android does not restart the app when the system language changes.
  useEffect(
    () =>
      system.addForegroundListener(() => {
        const currentLocale = locale.getSystemLocale();
        if (JSON.stringify(currentLocale) !== JSON.stringify(systemLocale))
          setSystemLocale(currentLocale);
      }),
    [locale, system, systemLocale],
  );

  const i18n = useMemo(() => createI18n(preferences, systemLocale), [preferences, systemLocale]);
  return <I18nContext value={i18n}>{children}</I18nContext>;
}

export function useI18n(): I18n {
  return useRequiredContext(I18nContext, "I18nContext");
}
