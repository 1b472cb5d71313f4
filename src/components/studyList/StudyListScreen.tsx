import { useNavigation } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";
import SearchXIcon from "lucide-react-native/icons/search-x";
import TimerIcon from "lucide-react-native/icons/timer";
import { type ReactElement, useCallback, useRef } from "react";
import { FlatList, type ListRenderItem, View, type ViewStyle } from "react-native";

import type { StudyTree } from "../../domain/study/studyTree";
import { DamagedDataBanner } from "../appStatus/DamagedDataBanner";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { TabHeader } from "../common/TabHeader";
import { useI18n } from "../common/useI18n";
import { TrialBanner } from "../paywall/TrialBanner";
import { StudyCard } from "./StudyCard";
import { StudySearchBar } from "./StudySearchBar";
import { useStudyCommands } from "./useStudyCommands";
import { useStudyList } from "./useStudyList";

/** The bottom padding lets the last card scroll clear of the floating button. */
const LIST_STYLE: ViewStyle = { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 76 };
const FLOATING_BUTTON_STYLE: ViewStyle = { boxShadow: "0 6px 16px rgba(0, 0, 0, 0.25)" };

export function StudyListScreen(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const list = useStudyList();
  const commands = useStudyCommands();
  const listRef = useRef<FlatList<StudyTree>>(null);
  const renderCard = useCallback<ListRenderItem<StudyTree>>(
    ({ item }) => <StudyCard studyTree={item} commands={commands} />,
    [commands],
  );

  function scrollToTop(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const createButton = (
    <Button
      icon={PlusIcon}
      label={t("studyList.newStudy")}
      style={list.hasStudies ? FLOATING_BUTTON_STYLE : undefined}
      onPress={() => {
        // The query or the scroll position would hide the new study.
        list.setQuery("");
        scrollToTop();
        navigation.navigate("StudyEditor", {});
      }}
    />
  );

  return (
    <Screen
      hasTabBar
      header={<TabHeader title={t("common.tabs.studies")} />}
      floatingAction={list.hasStudies && createButton}
    >
      <View className="gap-3 px-4 pb-3 pt-1">
        <TrialBanner />
        {list.hasStudies && (
          <StudySearchBar
            query={list.query}
            sortOrder={list.sortOrder}
            onChangeQuery={(query) => {
              list.setQuery(query);
              scrollToTop();
            }}
            onChangeSortOrder={(sortOrder) => {
              list.setSortOrder(sortOrder);
              scrollToTop();
            }}
          />
        )}
      </View>
      <FlatList
        ref={listRef}
        data={list.matchingStudyTrees}
        keyExtractor={({ study }) => study.id}
        renderItem={renderCard}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LIST_STYLE}
        ListHeaderComponent={<DamagedDataBanner className="mb-3" />}
        ListEmptyComponent={
          list.hasStudies ? (
            // Not centered, because the keyboard covers the lower half of the screen.
            <View>
              <EmptyState
                icon={SearchXIcon}
                tone="neutral"
                title={t("studyList.noMatch.title")}
                message={t("studyList.noMatch.message")}
              />
            </View>
          ) : (
            <EmptyState
              icon={TimerIcon}
              title={t("studyList.empty.title")}
              message={t("studyList.empty.message")}
            >
              {createButton}
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
