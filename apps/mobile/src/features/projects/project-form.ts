import { DEFAULT_DEPTH_UNIT, DEPTH_UNITS, type Project } from "@rodbook/domain";
import { z } from "zod";

import { nullableTextFieldSchema, textFieldSchema } from "../../forms/field-schemas";

export const projectFormSchema = z.object({
  name: textFieldSchema.min(1, "Enter a project name."),
  jobNumber: nullableTextFieldSchema,
  client: nullableTextFieldSchema,
  depthUnit: z.enum(DEPTH_UNITS),
});

export type ProjectFormValues = z.input<typeof projectFormSchema>;
export type ProjectFormOutput = z.output<typeof projectFormSchema>;

export function getProjectFormValues(project: Project | null): ProjectFormValues {
  return {
    name: project?.name ?? "",
    jobNumber: project?.jobNumber ?? "",
    client: project?.client ?? "",
    depthUnit: project?.depthUnit ?? DEFAULT_DEPTH_UNIT,
  };
}
