import ArrowUpDownIcon from "lucide-react-native/icons/arrow-up-down";
import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { StudySortOrder } from "../../domain/studySearch/studyIndex";
import { AppTextInput } from "../common/AppTextInput";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { useModals } from "../common/modal/useModals";
import { useI18n } from "../common/useI18n";

const SORT_ORDERS: StudySortOrder[] = ["date", "title"];

interface StudySearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  sortOrder: StudySortOrder;
  onChangeSortOrder: (sortOrder: StudySortOrder) => void;
}

export function StudySearchBar({
  query,
  onChangeQuery,
  sortOrder,
  onChangeSortOrder,
}: StudySearchBarProps): ReactElement {
  const { t } = useI18n();
  const { showActionSheet } = useModals();
  const sortLabel = t(`studyList.sort.${sortOrder}.label`);

  function showSortOptions(): void {
    showActionSheet({
      title: t("studyList.sort.heading"),
      actions: SORT_ORDERS.map((option) => ({
        label: t(`studyList.sort.${option}.label`),
        hint: t(`studyList.sort.${option}.hint`),
        isSelected: option === sortOrder,
        onPress: () => onChangeSortOrder(option),
      })),
    });
  }

  return (
    <View className="flex-row gap-2">
      <View className="min-h-12 flex-1 flex-row items-center rounded-input border border-border bg-surface pl-3.5">
        <Icon icon={SearchIcon} size={18} tone="muted" />
        <AppTextInput
          role="searchbox"
          aria-label={t("studyList.search.label")}
          placeholder={t("studyList.search.placeholder")}
          value={query}
          onChangeText={onChangeQuery}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          className="flex-1 self-stretch px-2 py-0"
        />
        {query !== "" && (
          <IconButton
            icon={XIcon}
            tone="muted"
            label={t("studyList.search.clear")}
            onPress={() => onChangeQuery("")}
          />
        )}
      </View>
      <Button
        variant="secondary"
        size="compact"
        icon={ArrowUpDownIcon}
        label={sortLabel}
        aria-label={`${t("studyList.sort.heading")}: ${sortLabel}`}
        onPress={showSortOptions}
      />
    </View>
  );
}
