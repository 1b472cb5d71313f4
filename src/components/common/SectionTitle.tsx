import { clsx } from "clsx";
import type { ReactElement } from "react";

import { AppText } from "./AppText";

interface SectionTitleProps {
  title: string;
  className?: string;
}

export function SectionTitle({ title, className = "mt-2 px-1" }: SectionTitleProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="caption"
      tone="muted"
      weight="semibold"
      className={clsx("uppercase tracking-[0.5px]", className)}
    >
      {title}
    </AppText>
  );
}
