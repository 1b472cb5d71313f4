import { useNavigation } from "@react-navigation/native";
import ChartBarIcon from "lucide-react-native/icons/chart-bar";
import ListOrderedIcon from "lucide-react-native/icons/list-ordered";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { FlatList, type ScrollViewProps, View, type ViewStyle } from "react-native";

import { calculateOperationResult } from "../../domain/standardTime/calculateOperationResult";
import type { StudyTree } from "../../domain/study/studyTree";
import { countStudyReadings } from "../../domain/study/studyTreeQueries";
import type { ScreenProps, StackParamList } from "../../navigation/routeParams";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { SCREEN_CONTENT_STYLE, ScreenScrollView } from "../common/ScreenScrollView";
import { useI18n } from "../common/useI18n";
import { useStudyTree } from "../common/useStudyTree";
import { OperationCard } from "./OperationCard";
import { useOperationList } from "./useOperationList";

/** The cards carry their own margin, because a virtualized list does not measure a gap. */
const LIST_STYLE: ViewStyle = { ...SCREEN_CONTENT_STYLE, gap: 0 };

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScreenScrollView {...props} />;
}

export function OperationsScreen({ route }: ScreenProps<"Operations">): ReactElement | null {
  const studyTree = useStudyTree(route.params.studyId);
  if (!studyTree) return null;
  return <OperationsContent studyTree={studyTree} params={route.params} />;
}

interface OperationsContentProps {
  studyTree: StudyTree;
  params: StackParamList["Operations"];
}

function OperationsContent({ studyTree, params }: OperationsContentProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { expansion, scroller, toggleOperation, showAddSheet } = useOperationList(
    studyTree,
    params,
  );
  const { study, operationTrees } = studyTree;

  return (
    <Screen
      header={
        <ScreenHeader title={t("operations.title")} subtitle={study.title}>
          {operationTrees.length > 0 && (
            <IconButton
              icon={PlusIcon}
              label={t("operations.addOperation")}
              onPress={showAddSheet}
            />
          )}
        </ScreenHeader>
      }
      footer={
        countStudyReadings(studyTree) > 0 && (
          <Button
            icon={ChartBarIcon}
            label={t("operations.seeResults")}
            className="flex-1"
            onPress={() => navigation.navigate("Results", { studyId: study.id }, { pop: true })}
          />
        )
      }
    >
      <View ref={scroller.viewportRef} collapsable={false} className="flex-1">
        <FlatList
          ref={scroller.listRef}
          {...scroller.listProps}
          data={operationTrees}
          keyExtractor={({ operation }) => operation.id}
          renderScrollComponent={renderScrollView}
          scrollEventThrottle={16}
          // On Android, clipping detaches a focused field that scrolls out of view.
          removeClippedSubviews={false}
          contentContainerStyle={LIST_STYLE}
          renderItem={({ item, index }) => {
            const isExpanded = item.operation.id === expansion?.operationId;
            return (
              <OperationCard
                operationTree={item}
                operationResult={calculateOperationResult(item, study)}
                unit={study.unit}
                index={index}
                itemCount={operationTrees.length}
                isExpanded={isExpanded}
                isEntryAutoFocused={isExpanded && expansion.isNew === true}
                scroller={scroller}
                onToggle={toggleOperation}
              />
            );
          }}
          ListEmptyComponent={
            <EmptyState
              icon={ListOrderedIcon}
              title={t("operations.empty.title")}
              message={t("operations.empty.message")}
            >
              <Button icon={PlusIcon} label={t("operations.addOperation")} onPress={showAddSheet} />
            </EmptyState>
          }
        />
      </View>
    </Screen>
  );
}
