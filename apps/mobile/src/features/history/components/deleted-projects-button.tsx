import { IconButton } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useDeletedProjects } from "../use-deleted-records";

/** Renders nothing unless the user owns a deleted project. */
export function DeletedProjectsButton(): ReactNode {
  return (
    useDeletedProjects().length > 0 && (
      <IconButton
        icon="delete-restore"
        label="Recently deleted projects"
        onPress={() => router.navigate("/projects/deleted")}
      />
    )
  );
}
