import { AppState, Linking } from "react-native";

import { version } from "../../../package.json";
import type { SystemService } from "../SystemService";

export function createNativeSystem(): SystemService {
  return {
    appVersion: version,
    openAppSettings: () => Linking.openSettings(),
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener("change", (status) => {
        // "inactive" is a brief iOS state, such as an open Control Center or a purchase sheet.
        if (status !== "inactive") listener(status === "active");
      });
      return () => subscription.remove();
    },
  };
}
