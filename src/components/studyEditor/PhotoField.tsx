import CameraIcon from "lucide-react-native/icons/camera";
import CameraOffIcon from "lucide-react-native/icons/camera-off";
import ImageIcon from "lucide-react-native/icons/image";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { Pressable, View } from "react-native";

import type { StudyFields } from "../../store/appStoreTypes";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { useAnnouncement } from "../common/useAnnouncement";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";
import { StudyPhoto } from "../studyList/StudyPhoto";
import type { StudyFormValues } from "./studyForm";
import type { PhotoPicker } from "./usePhotoPicker";

const PHOTO_SIZE = 76;
const SOURCE_BUTTONS = [
  { source: "camera", icon: CameraIcon },
  { source: "gallery", icon: ImageIcon },
] as const;

interface PhotoFieldProps {
  control: Control<StudyFormValues, unknown, StudyFields>;
  picker: PhotoPicker;
}

export function PhotoField({ control, picker }: PhotoFieldProps): ReactElement {
  const { t } = useI18n();
  const { system } = useServices();
  const photoUri = useWatch({ control, name: "photoUri" });
  const { activeSource, error } = picker;
  const errorMessage = error ? t(`studyEditor.photo.${error}`) : undefined;
  useAnnouncement(errorMessage);

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View>
          <StudyPhoto photoUri={photoUri || undefined} size={PHOTO_SIZE} />
          {photoUri !== "" && (
            <Pressable
              role="button"
              aria-label={t("studyEditor.photo.remove")}
              onPress={picker.removePhoto}
              className="absolute -right-1 -top-1 h-11 w-11 items-end active:opacity-60"
            >
              <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-background bg-text">
                <Icon icon={XIcon} size={13} tone="inverse" />
              </View>
            </Pressable>
          )}
        </View>
        <View className="flex-1 flex-row flex-wrap gap-2">
          {SOURCE_BUTTONS.map(({ source, icon }) => (
            <Button
              key={source}
              variant="secondary"
              size="compact"
              icon={icon}
              label={t(`studyEditor.photo.${source}`)}
              isBusy={activeSource === source}
              disabled={activeSource !== null && activeSource !== source}
              onPress={() => picker.pickPhoto(source)}
              className="grow"
            />
          ))}
        </View>
      </View>
      {errorMessage && (
        <View className="gap-2">
          <Banner icon={CameraOffIcon} message={errorMessage} />
          {error !== "pickFailed" && (
            <Button
              variant="secondary"
              size="compact"
              label={t("common.openSettings")}
              onPress={() => void system.openAppSettings()}
            />
          )}
        </View>
      )}
    </View>
  );
}
