import type { ProjectSummary } from "@rodbook/client/projects";
import { matchesSearchQuery } from "@rodbook/domain";
import { Card, Chip, Field, Icon, ListRow, RowGroup, SearchInput, Sheet, Text } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useProjects } from "../../projects/use-projects";
import { describeProject } from "../describe-entry";
import { useEntryProject } from "../use-time-entries";

const NO_PROJECT_LABEL = "No project";
const UNAVAILABLE_HINT =
  "This project was deleted, or you are no longer on it. Your hours still count.";
/** The sheet lists the most recently active projects; its search finds the others. */
const MAX_LISTED_PROJECT_COUNT = 12;

interface ProjectFieldProps {
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

/** Returns the projects that can take new hours, most recently active first. */
function useAssignedProjects(): ProjectSummary[] {
  return useProjects({ isActivityShown: false }).filter(({ role }) => role !== "unassigned");
}

function ProjectChoices({ projectId, onChange }: ProjectFieldProps): ReactNode {
  const [query, setQuery] = useState("");
  const projects = useAssignedProjects();
  const matchingProjects = projects.filter(({ name, jobNumber }) =>
    matchesSearchQuery([name, jobNumber].join(" "), query),
  );
  const choices = [
    { id: null, name: NO_PROJECT_LABEL, jobNumber: null },
    ...matchingProjects.slice(0, MAX_LISTED_PROJECT_COUNT),
  ];
  return (
    <>
      {projects.length > MAX_LISTED_PROJECT_COUNT && (
        <SearchInput
          placeholder="Search name or job number"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <RowGroup>
        {choices.map(({ id, name, jobNumber }) => (
          <ListRow
            key={id}
            title={name}
            description={jobNumber && `Job ${jobNumber}`}
            icon={id === projectId ? "radiobox-marked" : "radiobox-blank"}
            color={id === projectId ? "primary" : "foreground"}
            hasChevron={false}
            onPress={() => onChange(id)}
          />
        ))}
      </RowGroup>
      {matchingProjects.length > MAX_LISTED_PROJECT_COUNT && (
        <Text color="muted-foreground" className="px-1">
          Search to find older projects.
        </Text>
      )}
    </>
  );
}

export function ProjectField({ projectId, onChange }: ProjectFieldProps): ReactNode {
  const project = useEntryProject(projectId);
  const latestProject = useAssignedProjects().at(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const projectLabel = project ? describeProject(project) : NO_PROJECT_LABEL;

  function handleChange(selectedProjectId: string | null): void {
    setIsSheetOpen(false);
    onChange(selectedProjectId);
  }

  return (
    <>
      <Field label="Project" hint={project && !project.isAvailable ? UNAVAILABLE_HINT : undefined}>
        <Card>
          <Pressable
            role="button"
            aria-label={`Project, ${projectLabel}`}
            onPress={() => setIsSheetOpen(true)}
            className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-accent"
          >
            <Text className="flex-1">{projectLabel}</Text>
            <Icon name="chevron-down" color="muted-foreground" />
          </Pressable>
        </Card>
        {projectId === null && latestProject && (
          <View className="flex-row">
            <Chip
              role="button"
              label={latestProject.name}
              onPress={() => onChange(latestProject.id)}
            />
          </View>
        )}
      </Field>
      {isSheetOpen && (
        <Sheet title="Choose a project" onClose={() => setIsSheetOpen(false)}>
          <ProjectChoices projectId={projectId} onChange={handleChange} />
        </Sheet>
      )}
    </>
  );
}
