import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Modal, Pressable, View } from "react-native";
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ThemeScope } from "../../../theme/ThemeScope";
import { DoubleTapGuard } from "../DoubleTapGuard";
import { ActionList } from "./ActionList";
import { Dialog } from "./Dialog";
import type { ModalRequest } from "./modalRequests";
import { Sheet } from "./Sheet";
import { useModals } from "./useModals";

function ModalBody({ request }: { request: ModalRequest }): ReactElement {
  if (request.kind === "dialog") return <Dialog {...request} />;
  return (
    <Sheet title={request.title}>
      {request.kind === "sheet" ? (
        <View className="gap-3 px-4 pt-1">{request.content}</View>
      ) : (
        <ActionList actions={request.actions} />
      )}
    </Sheet>
  );
}

export function ModalWindow({ request }: { request: ModalRequest }): ReactElement {
  const { closeModal } = useModals();
  const insets = useSafeAreaInsets();

  // A press beside a form closes the keyboard first, so that it does not discard typed text.
  // React Native's own Keyboard module does not observe a modal's window on Android.
  function handleBackdropPress(): void {
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    else closeModal();
  }

  return (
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
            key={request.title}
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
            <ModalBody request={request} />
            <DoubleTapGuard />
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
