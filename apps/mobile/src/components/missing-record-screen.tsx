import { Button, EmptyState, ScrollScreen } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ScreenHeader } from "./screen-header";

/** Shown in place of a screen whose record is deleted or absent. `noun` names its kind. */
export function MissingRecordScreen({ noun }: { noun: string }): ReactNode {
  return (
    <ScrollScreen>
      <ScreenHeader title="" />
      <EmptyState
        icon="file-hidden"
        title={`This ${noun} is not here`}
        description="It was deleted, or it has not reached this phone yet."
      >
        <Button label="Go back" onPress={router.back} />
      </EmptyState>
    </ScrollScreen>
  );
}
