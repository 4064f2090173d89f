import { CrossingRepository } from "@rodbook/client/crossings";
import {
  formatLength,
  formatLengthInput,
  getLabel,
  getUtilityColorHex,
  UTILITY_TYPE_LABELS,
  type DepthUnit,
  type Project,
  type Utility,
} from "@rodbook/domain";
import { Button, EmptyState, ScrollScreen, type Choice } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { FormScreen } from "../../forms/form-screen";
import { createStationInput } from "../../forms/station-input";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { useBoreLogs } from "../bores/use-bore-logs";
import { useStartBore } from "../bores/use-start-bore";
import { useProject } from "../projects/use-projects";
import { useSiteRecords } from "../site-records/use-site-records";
import { CrossingFields } from "./components/crossing-fields";
import { ParentField } from "./components/parent-field";
import { createCrossingFormSchema, type CrossingParents } from "./crossing-form";

const TITLE = "New Crossing";

/** The screen that opens the form names the bore or the utility; the user chooses the other. */
export type NewCrossingParams = { projectId: string; boreLogId?: string; utilityId?: string };

function createUtilityChoice(
  { id, type, owner, depthIn }: Utility,
  unit: DepthUnit,
): Choice<string> {
  const labelParts = [
    getLabel(UTILITY_TYPE_LABELS, type),
    owner,
    depthIn !== null && formatLength(depthIn, unit),
  ];
  return {
    value: id,
    label: labelParts.filter(Boolean).join(" · "),
    colorHex: getUtilityColorHex(type),
  };
}

/** Returns the id of the only record, or an empty string if there is a choice to make. */
function getDefaultId(records: readonly { id: string }[]): string {
  return records.length === 1 ? records[0].id : "";
}

function openNewUtility(projectId: string): void {
  router.navigate(`/utilities/new?projectId=${projectId}`);
}

interface NewCrossingFormProps extends CrossingParents {
  params: NewCrossingParams;
  project: Project;
}

function NewCrossingForm({
  params,
  project,
  boreLogs,
  utilities,
}: NewCrossingFormProps): ReactNode {
  const crossingRepository = useRepository(CrossingRepository);
  const unit = project.depthUnit;
  const form = useDraftForm({
    draftKey: `newCrossing:${params.boreLogId ?? params.utilityId ?? project.id}`,
    schema: createCrossingFormSchema({ boreLogs, utilities }, unit),
    initialValues: {
      boreLogId: params.boreLogId ?? getDefaultId(boreLogs),
      utilityId: params.utilityId ?? getDefaultId(utilities),
      distanceFt: createStationInput(null, unit),
      depthIn: formatLengthInput(null, unit),
      potholed: false,
    },
    volatileFields: ["boreLogId", "utilityId"],
    onSave: (fields) => crossingRepository.createCrossing({ ...fields, projectId: project.id }),
  });
  const { control } = form;
  return (
    <FormScreen title={TITLE} form={form}>
      {!params.boreLogId && (
        <ParentField
          control={control}
          name="boreLogId"
          label="Bore"
          choices={boreLogs.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {!params.utilityId && (
        <>
          <ParentField
            control={control}
            name="utilityId"
            label="Utility"
            choices={utilities.map((utility) => createUtilityChoice(utility, unit))}
          />
          <Button
            variant="plain"
            icon="plus"
            label="Add utility"
            className="-my-2 self-start"
            onPress={() => openNewUtility(project.id)}
          />
        </>
      )}
      <CrossingFields control={control} utilities={utilities} unit={unit} />
    </FormScreen>
  );
}

export function NewCrossingScreen(params: NewCrossingParams): ReactNode {
  const { projectId } = params;
  const project = useProject(projectId);
  const boreLogs = useBoreLogs(projectId);
  const utilities = useSiteRecords("utility", projectId);
  const startBore = useStartBore(projectId);
  if (!project) return <MissingRecordScreen noun="project" />;
  if (boreLogs.length > 0 && utilities.length > 0) {
    return (
      <NewCrossingForm
        params={params}
        project={project}
        boreLogs={boreLogs}
        utilities={utilities}
      />
    );
  }
  return (
    <ScrollScreen>
      <ScreenHeader title={TITLE} />
      {utilities.length === 0 ? (
        <EmptyState
          icon="pipe"
          title="No utilities yet"
          description="Record the utility first, then place it on this bore."
        >
          <Button label="Add utility" icon="plus" onPress={() => openNewUtility(projectId)} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="chart-timeline-variant"
          title="No bores yet"
          description="Add a bore to this project, then place the utility on it."
        >
          <Button label="Add bore" icon="plus" onPress={startBore} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
