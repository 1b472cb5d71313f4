import { clsx } from "clsx";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { Keyboard, Modal, Pressable, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ThemeScope } from "../../../theme/ThemeScope";
import { ActionList } from "./ActionList";
import { Dialog } from "./Dialog";
import type { ModalRequest } from "./modalRequests";
import { Sheet } from "./Sheet";
import { SetModalContext } from "./useModals";

/** Shows every dialog and sheet in one `Modal`, because iOS cannot present a second while the first closes. */
export function ModalProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ModalRequest | null>(null);
  const insets = useSafeAreaInsets();

  function closeModal(): void {
    setRequest(null);
  }

  // A press beside a form closes the keyboard first, so that it does not discard typed text.
  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else closeModal();
  }

  return (
    <SetModalContext value={setRequest}>
      {children}
      {request && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={["portrait", "landscape"]}
          onRequestClose={closeModal}
        >
          <ThemeScope
            colorScheme={request.colorScheme}
            className="flex-1 bg-black/60"
            onAccessibilityEscape={closeModal}
          >
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
              <View
                className={clsx(
                  "flex-1 items-center",
                  request.kind === "dialog" ? "justify-center" : "justify-end",
                )}
                style={{ paddingTop: insets.top + 12 }}
              >
                <Pressable
                  aria-hidden
                  tabIndex={-1}
                  className="absolute inset-0"
                  onPress={handleBackdropPress}
                />
                {request.kind === "dialog" ? (
                  <Dialog {...request} />
                ) : (
                  <Sheet key={request.title} title={request.title}>
                    {request.kind === "sheet" ? (
                      <View className="gap-3 px-4 pt-1">{request.content}</View>
                    ) : (
                      <ActionList actions={request.actions} />
                    )}
                  </Sheet>
                )}
              </View>
            </KeyboardAvoidingView>
          </ThemeScope>
        </Modal>
      )}
    </SetModalContext>
  );
}
