import {
  DEFAULT_DEPTH_UNIT,
  DEPTH_RANGE,
  DEPTH_UNITS,
  formatLengthInput,
  formatNumberInput,
  parsePitchChange,
  type Project,
} from "@rodbook/domain";
import { z } from "zod";

import {
  createLengthFieldSchema,
  createParsedFieldSchema,
  nullableTextFieldSchema,
  textFieldSchema,
} from "../../forms/field-schemas";

export const projectFormSchema = z.object({
  name: textFieldSchema.min(1, "Enter a project name."),
  jobNumber: nullableTextFieldSchema,
  client: nullableTextFieldSchema,
  depthUnit: z.enum(DEPTH_UNITS),
  permitNumber: nullableTextFieldSchema,
  minDepthIn: createLengthFieldSchema({ ...DEPTH_RANGE, label: "Minimum depth" }),
  maxPitchChangePct: createParsedFieldSchema(parsePitchChange),
  minClearanceIn: createLengthFieldSchema({ ...DEPTH_RANGE, label: "Minimum clearance" }),
});

export type ProjectFormValues = z.input<typeof projectFormSchema>;
export type ProjectFormOutput = z.output<typeof projectFormSchema>;

export function getProjectFormValues(project: Project | null): ProjectFormValues {
  const depthUnit = project?.depthUnit ?? DEFAULT_DEPTH_UNIT;
  return {
    name: project?.name ?? "",
    jobNumber: project?.jobNumber ?? "",
    client: project?.client ?? "",
    depthUnit,
    permitNumber: project?.permitNumber ?? "",
    minDepthIn: formatLengthInput(project?.minDepthIn ?? null, depthUnit),
    maxPitchChangePct: formatNumberInput(project?.maxPitchChangePct ?? null),
    minClearanceIn: formatLengthInput(project?.minClearanceIn ?? null, depthUnit),
  };
}
