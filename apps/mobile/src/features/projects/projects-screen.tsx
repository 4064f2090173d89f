import { matchesSearchQuery } from "@rodbook/domain";
import { Button, EmptyState, IconButton, ListScreen, SearchInput } from "@rodbook/ui";
import { router, useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";

import { ScreenHeader } from "../../components/screen-header";
import { DeletedProjectsButton } from "../history/components/deleted-projects-button";
import { OpenLinkSheet } from "../shares/components/open-link-sheet";
import { SyncMessages } from "../sync/components/sync-messages";
import { useSyncStatus } from "../sync/use-sync-status";
import { ProjectRow } from "./components/project-row";
import { useProjects } from "./use-projects";

function openNewProject(): void {
  router.navigate("/projects/new");
}

function NoProjects({ onOpenLink }: { onOpenLink: () => void }): ReactNode {
  const { isSyncing, lastSyncedAt } = useSyncStatus();
  const isFirstSync = isSyncing && lastSyncedAt === null;
  return (
    <EmptyState
      icon={isFirstSync ? "cloud-download-outline" : "hard-hat"}
      title={isFirstSync ? "Getting your projects" : "Start your first job"}
      description={
        isFirstSync
          ? "They appear here as they arrive."
          : "No projects yet — create one or open a share link."
      }
    >
      <Button label="New project" icon="plus" onPress={openNewProject} />
      <Button label="Open a share link" icon="link-variant" variant="card" onPress={onOpenLink} />
    </EmptyState>
  );
}

export function ProjectsScreen(): ReactNode {
  const projects = useProjects({ isActivityShown: useIsFocused() });
  const [query, setQuery] = useState("");
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const openLinkSheet = (): void => setIsLinkSheetOpen(true);
  const hasProjects = projects.length > 0;
  const matchingProjects = projects.filter(({ name, jobNumber, client }) =>
    matchesSearchQuery([name, jobNumber, client].join(" "), query),
  );

  return (
    <>
      <ScreenHeader title="Projects">
        <DeletedProjectsButton />
        {hasProjects && (
          <IconButton icon="link-variant" label="Open a share link" onPress={openLinkSheet} />
        )}
        {hasProjects && <IconButton icon="plus" label="New project" onPress={openNewProject} />}
      </ScreenHeader>
      <ListScreen
        items={matchingProjects}
        renderItem={(project) => <ProjectRow project={project} />}
        header={
          <>
            <SyncMessages />
            {hasProjects && (
              <SearchInput
                placeholder="Search name, job number or client"
                value={query}
                onChangeText={setQuery}
              />
            )}
          </>
        }
        emptyState={
          hasProjects ? (
            <EmptyState
              icon="magnify"
              title="No matching projects"
              description="Try another name, job number or client."
            />
          ) : (
            <NoProjects onOpenLink={openLinkSheet} />
          )
        }
      />
      {isLinkSheetOpen && <OpenLinkSheet onClose={() => setIsLinkSheetOpen(false)} />}
    </>
  );
}
