import CheckIcon from "lucide-react-native/icons/check";
import type { ReactElement } from "react";

import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import type { SheetAction } from "./modalRequests";
import { useModals } from "./useModals";

export function ActionList({ actions }: { actions: SheetAction[] }): ReactElement[] {
  const { closeModal } = useModals();
  return actions.map(({ isSelected, onPress, ...rowProps }, index) => (
    <ListRow
      // biome-ignore lint/suspicious/noArrayIndexKey: the list is fixed while the sheet is open, and labels can repeat.
      key={index}
      aria-selected={isSelected}
      trailing={isSelected ? <Icon icon={CheckIcon} /> : null}
      onPress={() => {
        closeModal();
        onPress();
      }}
      {...rowProps}
    />
  ));
}
