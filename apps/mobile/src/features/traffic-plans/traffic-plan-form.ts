import type { TrafficPlan } from "@rodbook/domain";
import { z } from "zod";

import {
  createChoiceFieldSchema,
  notesFieldSchema,
  textFieldSchema,
} from "../../forms/field-schemas";
import { INITIAL_PHOTOS_VALUE, photosFieldSchema } from "../photos/photos-field-value";
import { devicesFieldSchema } from "./devices-input";

/** Two chips, because a switch would answer No for a user who skipped it. */
export const LANE_CLOSURE_LABELS = { true: "Yes", false: "No" };

export const trafficPlanFormSchema = z.object({
  planType: textFieldSchema,
  date: z.string(),
  laneClosure: createChoiceFieldSchema("Choose whether a lane is closed.").pipe(z.stringbool()),
  devices: devicesFieldSchema,
  photos: photosFieldSchema,
  notes: notesFieldSchema,
});

export function getTrafficPlanFormValues(
  plan: TrafficPlan | null,
  today: string,
): z.input<typeof trafficPlanFormSchema> {
  return {
    planType: plan?.planType ?? "",
    date: plan?.date ?? today,
    laneClosure: plan && String(plan.laneClosure),
    devices: { selectedDevices: plan?.devices ?? [], otherText: "" },
    photos: INITIAL_PHOTOS_VALUE,
    notes: plan?.notes ?? "",
  };
}
