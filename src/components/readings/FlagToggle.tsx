import FlagIcon from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";

import type { NumberedReading } from "../../domain/readings/groupReadingsBySession";
import type { Reading } from "../../domain/study/studySchemas";
import { IconButton } from "../common/IconButton";
import { useI18n } from "../common/useI18n";

interface FlagToggleProps extends NumberedReading {
  onToggle: (reading: Reading) => void;
}

export function FlagToggle({ reading, readingNumber, onToggle }: FlagToggleProps): ReactElement {
  const { t } = useI18n();
  return (
    <IconButton
      role="checkbox"
      aria-checked={reading.flagged}
      label={t("readings.flagReading", { number: readingNumber })}
      icon={FlagIcon}
      tone={reading.flagged ? "danger" : "muted"}
      isFilled={reading.flagged}
      onPress={() => onToggle(reading)}
    />
  );
}
