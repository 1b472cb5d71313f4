import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { MAX_ELEMENTS_PER_OPERATION, MAX_NAME_LENGTH } from "../../domain/study/studyLimits";
import type { OperationTree } from "../../domain/study/studyTree";
import { useAppActions } from "../../store/appStoreContext";
import { createOptionalTextSchema } from "../common/fieldSchemas";
import { useI18n } from "../common/useI18n";

export interface ElementEntry {
  text: string;
  setText(text: string): void;
  error: string | undefined;
  /** Adds the typed element, if any. Returns false, and keeps the text, when it is invalid. */
  submitText(): boolean;
}

/** The state of an operation's "Add element" field. */
export function useElementEntry({ operation, elementTrees }: OperationTree): ElementEntry {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { addElement } = useAppActions();
  const [text, setText] = useState("");

  const result = text === "" ? null : createOptionalTextSchema(MAX_NAME_LENGTH, t).safeParse(text);
  const name = result?.data;
  const error =
    name && elementTrees.length >= MAX_ELEMENTS_PER_OPERATION
      ? t("timer.addElement.limit", { max: MAX_ELEMENTS_PER_OPERATION })
      : result?.error?.issues[0]?.message;

  function submitText(): boolean {
    if (error) return false;
    if (name) addElement(operation.studyId, operation.id, { name, frequencyN: 1, excluded: false });
    setText("");
    return true;
  }

  // Leaving the screen adds the typed element instead of losing it.
  useEffect(() => (name ? navigation.addListener("beforeRemove", submitText) : undefined));

  return { text, setText, error, submitText };
}
