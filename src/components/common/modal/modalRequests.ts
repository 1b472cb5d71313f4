import type { ReactNode } from "react";

import type { ColorScheme } from "../../../theme/colorTokens";
import type { ButtonVariant } from "../Button";
import type { IconComponent } from "../Icon";

export interface DialogOptions {
  title: string;
  message?: string;
  /** Each closes the dialog before its `onPress` runs. */
  actions: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  /** The label of the last button, which only closes the dialog. Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface SheetAction {
  label: string;
  hint?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export interface ActionSheetOptions {
  title: string;
  /** Each closes the sheet before its `onPress` runs. */
  actions: SheetAction[];
}

export interface SheetOptions {
  title: string;
  /** Rendered outside the screen, with its props fixed: it holds its own state and reads the store itself. */
  content: ReactNode;
}

export type ModalContent =
  | ({ kind: "dialog" } & DialogOptions)
  | ({ kind: "actionSheet" } & ActionSheetOptions)
  | ({ kind: "sheet" } & SheetOptions);

export type ModalRequest = ModalContent & { colorScheme: ColorScheme };
