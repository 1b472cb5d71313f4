import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { useI18n } from "../useI18n";
import type { DialogOptions } from "./modalRequests";
import { useModals } from "./useModals";

export function Dialog({ title, message, actions, cancelLabel }: DialogOptions): ReactElement {
  const { t } = useI18n();
  const { closeModal } = useModals();
  return (
    <Card role="alertdialog" aria-label={title} className="mb-3 w-[88%] max-w-[400px] shrink">
      <ScrollView
        contentContainerClassName="gap-2 p-5"
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        {message ? <AppText tone="muted">{message}</AppText> : null}
        <View className="mt-3 gap-2">
          {actions.map(({ label, variant, onPress }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => {
                closeModal();
                onPress();
              }}
            />
          ))}
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="secondary"
            onPress={closeModal}
          />
        </View>
      </ScrollView>
    </Card>
  );
}
