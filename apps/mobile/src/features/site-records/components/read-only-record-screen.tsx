import { SITE_PARENT_TYPES, type SiteEntity } from "@rodbook/client/site-records";
import { Card, ScrollScreen, Section, Text } from "@rodbook/ui";
import type { ReactNode } from "react";

import { ScreenHeader } from "../../../components/screen-header";
import { LocationCard } from "../../location/components/location-card";
import { RecordPhotos } from "../../photos/record-photos";
import { ReadOnlyMessage } from "../../projects/components/read-only-message";
import type { SiteRecordFormProps } from "../use-site-record-form";

/** Shows `children`, then the record's location, photos and notes. */
export function ReadOnlyRecordScreen<E extends SiteEntity>({
  kind,
  project,
  record,
  location,
  children,
}: SiteRecordFormProps<E> & { children: ReactNode }): ReactNode {
  const parentType = SITE_PARENT_TYPES[kind.entity];
  return (
    <ScrollScreen>
      <ScreenHeader title={kind.formTitle} />
      <ReadOnlyMessage project={project} />
      {children}
      {location && (
        <Section title="Location">
          <LocationCard position={location} />
        </Section>
      )}
      {record && (
        <RecordPhotos
          parent={{ projectId: project.id, parentType, parentId: record.id }}
          isReadOnly
        />
      )}
      {record && record.notes !== "" && (
        <Section title="Notes">
          <Card className="px-4 py-3">
            <Text>{record.notes}</Text>
          </Card>
        </Section>
      )}
    </ScrollScreen>
  );
}
