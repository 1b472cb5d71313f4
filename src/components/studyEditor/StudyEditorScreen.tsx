import type { ReactElement } from "react";
import { View } from "react-native";

import { ALLOWANCE_PERCENT_RANGE, RATING_PERCENT_RANGE } from "../../domain/study/studyLimits";
import type { ScreenProps } from "../../navigation/routeParams";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Divider } from "../common/Divider";
import { FormStepper } from "../common/FormStepper";
import { FormTextField } from "../common/FormTextField";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { useI18n } from "../common/useI18n";
import { PhotoField } from "./PhotoField";
import { UnitField } from "./UnitField";
import { useStudyEditor } from "./useStudyEditor";

const RATING_STEP = 5;

export function StudyEditorScreen(props: ScreenProps<"StudyEditor">): ReactElement {
  const { t } = useI18n();
  const { form, photoPicker, isNewStudy, submitForm } = useStudyEditor(props);
  const { control, setFocus } = form;

  return (
    <Screen
      toastPlacement="top"
      header={
        <ScreenHeader
          exit="close"
          title={t(isNewStudy ? "studyEditor.newTitle" : "studyEditor.editTitle")}
        />
      }
      footer={
        <Button
          label={t(isNewStudy ? "studyEditor.saveAndContinue" : "common.save")}
          isBusy={form.formState.isSubmitting}
          disabled={photoPicker.activeSource !== null}
          onPress={() => submitForm()}
          className="flex-1"
        />
      }
    >
      <ScreenScrollView>
        <PhotoField control={control} picker={photoPicker} />
        <FormTextField
          control={control}
          name="title"
          label={t("studyEditor.title")}
          placeholder={t("studyEditor.titlePlaceholder")}
          autoFocus={isNewStudy}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("product")}
        />
        <View className="flex-row flex-wrap gap-x-2 gap-y-3">
          <FormTextField
            control={control}
            name="product"
            label={t("studyEditor.product")}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("station")}
            className="grow basis-40"
          />
          <FormTextField
            control={control}
            name="station"
            label={t("studyEditor.station")}
            enterKeyHint="done"
            className="grow basis-40"
          />
        </View>
        <UnitField control={control} />
        <Card>
          <FormStepper
            control={control}
            name="defaultRating"
            kind="percent"
            range={RATING_PERCENT_RANGE}
            step={RATING_STEP}
            label={t("studyEditor.defaultRating")}
            hint={t("studyEditor.defaultRatingHint")}
          />
          <Divider />
          <FormStepper
            control={control}
            name="defaultAllowance"
            kind="percent"
            range={ALLOWANCE_PERCENT_RANGE}
            label={t("studyEditor.defaultAllowance")}
            hint={t("studyEditor.defaultAllowanceHint")}
          />
        </Card>
        <FormTextField
          control={control}
          name="notes"
          label={t("studyEditor.notes")}
          placeholder={t("studyEditor.notesPlaceholder")}
          multiline
        />
      </ScreenScrollView>
    </Screen>
  );
}
