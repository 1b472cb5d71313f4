import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps
  extends Pick<ListRowProps, "label" | "hint" | "icon" | "disabled" | "className"> {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onToggle, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      trailing={
        <View
          className={clsx(
            "h-[30px] w-[50px] justify-center rounded-full px-[3px]",
            isOn ? "items-end bg-text" : "items-start bg-outline",
          )}
        >
          <View className={clsx("h-6 w-6 rounded-full", isOn ? "bg-inverse" : "bg-white")} />
        </View>
      }
      {...rowProps}
    />
  );
}
