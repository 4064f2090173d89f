import { PhotoRepository } from "@rodbook/client/photos";
import type { ProjectWithRole } from "@rodbook/client/projects";
import {
  SiteRecordRepository,
  type SiteEntity,
  type SiteRecord,
  type SiteRecordInput,
} from "@rodbook/client/site-records";
import type { WaypointPosition } from "@rodbook/client/waypoints";

import { useDraftForm, type DraftForm, type DraftFormOptions } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import type { PhotosFieldValue } from "../photos/photos-field-value";
import type { SiteRecordKind } from "./site-record-kind";

export interface SiteRecordFormProps<E extends SiteEntity> {
  kind: SiteRecordKind<E>;
  project: ProjectWithRole;
  /** Null for a new record. */
  record: SiteRecord<E> | null;
  location: WaypointPosition | null;
}

type SiteRecordFormOptions<E extends SiteEntity, Values, Output> = Omit<
  SiteRecordFormProps<E>,
  "location"
> &
  Omit<DraftFormOptions<Values, Output>, "draftKey" | "onSave">;

export type SiteRecordForm<Values extends object, Output> = DraftForm<Values, Output> & {
  draftKey: string;
};

/** A draft form that creates or updates a site record. Discarding it deletes its staged photos. */
export function useSiteRecordForm<
  E extends SiteEntity,
  Values extends { photos: PhotosFieldValue },
  Output extends SiteRecordInput<E>,
>({
  kind: { entity },
  project,
  record,
  ...formOptions
}: SiteRecordFormOptions<E, Values, Output>): SiteRecordForm<Values, Output> {
  const repository = useRepository(SiteRecordRepository);
  const photoRepository = useRepository(PhotoRepository);
  const draftKey = record ? `${entity}:${record.id}` : `${entity}:new:${project.id}`;
  const form = useDraftForm<Values, Output>({
    ...formOptions,
    draftKey,
    onSave: (output, changes) => {
      if (record) repository.updateRecord(entity, record.id, changes);
      else repository.createRecord(entity, project.id, output);
    },
  });

  function discardDraft(): void {
    form.discardDraft();
    void photoRepository.discardPhotoDraft(form.getValues().photos);
  }

  return { ...form, draftKey, discardDraft };
}
