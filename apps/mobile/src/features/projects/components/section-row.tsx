import type { ProjectWithRole } from "@rodbook/client/projects";
import { formatNumber } from "@rodbook/domain";
import { Button, ListRow, type IconName } from "@rodbook/ui";
import type { ReactNode } from "react";

interface SectionRowProps {
  project: ProjectWithRole;
  icon: IconName;
  title: string;
  count: number;
  description?: string | null;
  /** The accessible name of the Add button, for example "Add bore". */
  addLabel: string;
  onOpen: () => void;
  onAdd: () => void;
}

/** One kind of record on Project Home, with its count and its Add button. */
export function SectionRow({
  project,
  icon,
  title,
  count,
  description,
  addLabel,
  onOpen,
  onAdd,
}: SectionRowProps): ReactNode {
  return (
    <ListRow
      icon={icon}
      title={title}
      titleSuffix={formatNumber(count)}
      description={description}
      onPress={onOpen}
      action={
        project.role !== "unassigned" && (
          <Button
            variant="plain"
            icon="plus"
            label="Add"
            accessibilityLabel={addLabel}
            isDense
            onPress={onAdd}
          />
        )
      }
    />
  );
}
