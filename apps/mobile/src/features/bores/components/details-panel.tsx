import { ScrollScreen } from "@rodbook/ui";
import type { ReactNode } from "react";

import { HistoryButton } from "../../history/components/history-button";
import { RecordPhotos } from "../../photos/record-photos";
import { SignOffSection } from "../../sign-offs/components/sign-off-section";
import type { BoreWithProject } from "../use-bore-logs";
import { AutomaticGpsSwitch } from "./automatic-gps-switch";
import { BoreSummary } from "./bore-summary";

export function DetailsPanel({ boreLog, project }: BoreWithProject): ReactNode {
  const isReadOnly = project.role === "unassigned";
  return (
    <ScrollScreen>
      <RecordPhotos
        parent={{ projectId: project.id, parentType: "bore", parentId: boreLog.id }}
        isReadOnly={isReadOnly}
      />
      <BoreSummary boreLog={boreLog} project={project} />
      {!isReadOnly && <AutomaticGpsSwitch boreLogId={boreLog.id} />}
      <SignOffSection boreLog={boreLog} project={project} />
      {!isReadOnly && (
        <HistoryButton entity="boreLog" recordId={boreLog.id} unit={project.depthUnit} />
      )}
    </ScrollScreen>
  );
}
