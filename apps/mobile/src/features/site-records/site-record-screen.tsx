import type { ProjectWithRole } from "@rodbook/client/projects";
import type { SiteEntity, SiteRecord } from "@rodbook/client/site-records";
import { useState, type ComponentType, type ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { HistoryButton } from "../history/components/history-button";
import { useProject } from "../projects/use-projects";
import { ReadOnlyRecordScreen } from "./components/read-only-record-screen";
import { HistorySlotContext } from "./history-slot-context";
import type { SiteRecordKind } from "./site-record-kind";
import type { SiteRecordFormProps } from "./use-site-record-form";
import { useSiteRecord } from "./use-site-records";

/** A stored record, or the project of a new one. */
export type SiteRecordTarget =
  { recordId: string; projectId?: undefined } | { recordId?: undefined; projectId: string };

export interface SiteRecordDetailsProps<E extends SiteEntity> {
  project: ProjectWithRole;
  record: SiteRecord<E>;
}

interface SiteRecordScreenProps<E extends SiteEntity> {
  kind: SiteRecordKind<E>;
  target: SiteRecordTarget;
  Form: ComponentType<SiteRecordFormProps<E>>;
  /** The record's own fields, shown instead of `Form` in a read-only project. */
  Details: ComponentType<SiteRecordDetailsProps<E>>;
}

/** Loads `target`, and shows its form, its read-only details, or that it is missing. */
export function SiteRecordScreen<E extends SiteEntity>({
  kind,
  target: { recordId = "", projectId = "" },
  Form,
  Details,
}: SiteRecordScreenProps<E>): ReactNode {
  // A form reads its record once, so a restore mounts it again. Its draft carries over.
  const [reloadCount, setReloadCount] = useState(0);
  const { record, location } = useSiteRecord(kind.entity, recordId, reloadCount);
  const project = useProject(record?.projectId ?? projectId);
  // A teammate's delete must not close a form that is already open.
  const [wasDeletedOnMount] = useState(record?.deleted);
  if (!project || (wasDeletedOnMount && record?.deleted)) {
    return <MissingRecordScreen noun={recordId ? kind.noun : "project"} />;
  }

  const formProps = { kind, project, record, location };
  if (project.role === "unassigned") {
    return (
      <ReadOnlyRecordScreen {...formProps}>
        {record && <Details project={project} record={record} />}
      </ReadOnlyRecordScreen>
    );
  }

  const historyButton = record && (
    <HistoryButton
      entity={kind.entity}
      recordId={record.id}
      unit={project.depthUnit}
      onRecordChanged={() => setReloadCount((count) => count + 1)}
    />
  );
  return (
    <HistorySlotContext value={historyButton}>
      <Form key={`${recordId || projectId}:${reloadCount}`} {...formProps} />
    </HistorySlotContext>
  );
}
