import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactElement, useRef } from "react";
import { type TextInput, View } from "react-native";

import { AppTextInput } from "../common/AppTextInput";
import { Button } from "../common/Button";
import { FieldError } from "../common/FieldError";
import { Icon } from "../common/Icon";
import { useDelayedFocus } from "../common/useDelayedFocus";
import { useI18n } from "../common/useI18n";
import type { ElementEntry } from "./useElementEntry";

interface ElementEntryRowProps {
  entry: ElementEntry;
  isAutoFocused: boolean;
  /** Called when a new element pushes the focused field down. */
  onFocusedLayout: () => void;
}

export function ElementEntryRow({
  entry,
  isAutoFocused,
  onFocusedLayout,
}: ElementEntryRowProps): ReactElement {
  const { t } = useI18n();
  const inputRef = useRef<TextInput>(null);
  const hasText = entry.text.trim() !== "";
  useDelayedFocus(() => inputRef.current?.focus(), isAutoFocused);

  return (
    <View
      className="border-t border-border"
      onLayout={() => {
        if (inputRef.current?.isFocused()) onFocusedLayout();
      }}
    >
      <View className="min-h-[52px] flex-row items-center pl-4 pr-1">
        <Icon icon={PlusIcon} tone="muted" />
        <AppTextInput
          ref={inputRef}
          aria-label={t("operations.elements.add")}
          placeholder={t("operations.elements.add")}
          value={entry.text}
          onChangeText={entry.setText}
          enterKeyHint="next"
          submitBehavior="submit"
          // react-native-web has no submitBehavior.
          blurOnSubmit={false}
          onSubmitEditing={() => (hasText ? entry.submitText() : inputRef.current?.blur())}
          className="flex-1 self-stretch py-0 pl-3.5 pr-2"
        />
        {hasText && (
          <Button
            variant="plain"
            size="compact"
            label={t("operations.add")}
            onPress={entry.submitText}
          />
        )}
      </View>
      {entry.error && (
        <View className="px-4 pb-3">
          <FieldError message={entry.error} />
        </View>
      )}
    </View>
  );
}
