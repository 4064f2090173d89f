import type { BoreLog } from "@rodbook/domain";
import { Button, EmptyState, IconButton, ListScreen } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { useProject } from "../projects/use-projects";
import { BoreRow } from "./components/bore-row";
import { DeleteBoreSheet } from "./components/delete-bore-sheet";
import { useBoreLogs } from "./use-bore-logs";
import { useStartBore } from "./use-start-bore";

export function BoreListScreen({ projectId }: { projectId: string }): ReactNode {
  const project = useProject(projectId);
  const boreLogs = useBoreLogs(projectId);
  const startBore = useStartBore(projectId);
  const [boreToDelete, setBoreToDelete] = useState<BoreLog | null>(null);
  if (!project) return <MissingRecordScreen noun="project" />;

  const isWritable = project.role !== "unassigned";
  return (
    <>
      <ScreenHeader title="Bores">
        {isWritable && <IconButton icon="plus" label="Add bore" onPress={startBore} />}
      </ScreenHeader>
      <ListScreen
        items={boreLogs}
        renderItem={(boreLog) => (
          <BoreRow
            boreLog={boreLog}
            unit={project.depthUnit}
            onDelete={isWritable ? () => setBoreToDelete(boreLog) : null}
          />
        )}
        emptyState={
          <EmptyState
            icon="chart-timeline-variant"
            title="No bores yet"
            description="Add a bore, then log each rod as it goes in."
          >
            {isWritable && <Button label="Add bore" icon="plus" onPress={startBore} />}
          </EmptyState>
        }
      />
      {boreToDelete && (
        <DeleteBoreSheet boreLog={boreToDelete} onClose={() => setBoreToDelete(null)} />
      )}
    </>
  );
}
