import ImageIcon from "lucide-react-native/icons/image";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import { type ReactElement, useMemo, useState } from "react";
import { Image, View } from "react-native";

import { Icon } from "../common/Icon";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";

interface StudyPhotoProps {
  photoUri: string | undefined;
  size: number;
}

/** A square thumbnail, or a placeholder when the study has no photo or its file is missing. */
export function StudyPhoto({ photoUri, size }: StudyPhotoProps): ReactElement {
  const { t } = useI18n();
  const { photos } = useServices();
  const [failedPhotoUri, setFailedPhotoUri] = useState<string | null>(null);
  const source = useMemo(
    () => (photoUri ? { uri: photos.resolvePhotoUri(photoUri) } : null),
    [photos, photoUri],
  );
  const isMissing = photoUri === failedPhotoUri;
  const photoState = isMissing ? "missing" : source ? "present" : "absent";
  const frameStyle = { width: size, height: size };

  return (
    <View
      accessible
      role="img"
      aria-label={t(`studyList.photo.${photoState}`)}
      className="items-center justify-center overflow-hidden rounded-input bg-inset"
      style={frameStyle}
    >
      {source && !isMissing ? (
        <Image
          testID="study-photo"
          source={source}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setFailedPhotoUri(photoUri ?? null)}
          style={frameStyle}
        />
      ) : (
        <Icon
          icon={isMissing ? ImageOffIcon : ImageIcon}
          size={Math.round(size / 3)}
          tone="muted"
        />
      )}
    </View>
  );
}
