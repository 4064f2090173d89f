import { DeletedRecordRepository } from "@rodbook/client/history";
import { ENTITIES, formatNumber, getProjectId } from "@rodbook/domain";
import { Button, Message } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useAccount, useRepository } from "../../../state/account-context";
import { useFocusedQuery } from "../../../state/use-focused-query";
import { describeHiddenWork } from "../describe-deletion";
import { useConflicts } from "../use-conflicts";
import { HiddenWorkMessage } from "./hidden-work-message";

/** Later messages appear as these are resolved. */
const MAX_HIDDEN_WORK_MESSAGE_COUNT = 3;

/** Reports this device's work that another device replaced or deleted, in one project or in all. */
export function LostWorkMessages({ projectId }: { projectId?: string }): ReactNode {
  const { store } = useAccount();
  const repository = useRepository(DeletedRecordRepository);
  const conflictCount = useConflicts(projectId).length;
  const hiddenWork = useFocusedQuery({
    queryKey: ["hiddenWork", projectId],
    topics: [...ENTITIES, "preferences"],
    readData: () =>
      repository
        .listHiddenWork()
        .filter((work) => !projectId || getProjectId(work) === projectId)
        .slice(0, MAX_HIDDEN_WORK_MESSAGE_COUNT)
        .map((work) => describeHiddenWork(store, work, { isProjectNamed: !projectId })),
  });

  function openConflicts(): void {
    router.navigate(projectId ? `/replaced-changes?projectId=${projectId}` : "/replaced-changes");
  }

  return (
    <>
      {hiddenWork.map((description) => (
        <HiddenWorkMessage key={description.recordId} {...description} />
      ))}
      {conflictCount > 0 && (
        <Message
          tone="warning"
          icon="swap-horizontal"
          text={`Another phone replaced ${formatNumber(conflictCount)} of your changes.`}
        >
          <Button variant="plain" label="Compare" onPress={openConflicts} />
        </Message>
      )}
    </>
  );
}
