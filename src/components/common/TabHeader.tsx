import type { ReactElement } from "react";

import { AppText } from "./AppText";

export function TabHeader({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="title" className="px-4 pb-2 pt-4">
      {title}
    </AppText>
  );
}
