import { Button, EmptyState } from "@rodbook/ui";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { useSession } from "../../state/app-context";
import { describeStorageError } from "../../state/describe-error";

export function StartupErrorScreen({ error }: { error: unknown }): ReactNode {
  const session = useSession();
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow">
      <EmptyState
        icon="database-alert-outline"
        title="Rodbook can't open your work"
        description={
          describeStorageError(error) ?? "Nothing was changed. Unlock the phone and try again."
        }
      >
        <Button label="Try again" onPress={() => void session.restoreSession()} />
      </EmptyState>
    </ScrollView>
  );
}
