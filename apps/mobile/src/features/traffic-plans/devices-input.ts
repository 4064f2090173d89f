import { cleanText, trafficPlanSchema, type ParseResult } from "@rodbook/domain";

import { createParsedFieldSchema, textFieldSchema } from "../../forms/field-schemas";
import { listDistinctTexts } from "../../forms/suggestions";

/** The form value of a `DevicesField`. */
export interface DevicesInput {
  selectedDevices: string[];
  /** Devices that have no chip, separated by commas. */
  otherText: string;
}

function parseDevicesInput({ selectedDevices, otherText }: DevicesInput): ParseResult<string[]> {
  const typedDevices = textFieldSchema.array().safeParse(cleanText(otherText).split(","));
  if (!typedDevices.success) return { ok: false, message: typedDevices.error.issues[0].message };

  const devices = listDistinctTexts([...selectedDevices, ...typedDevices.data]);
  return trafficPlanSchema.shape.devices.safeParse(devices).success
    ? { ok: true, value: devices }
    : { ok: false, message: "That is too many devices for one plan. Put the rest in the notes." };
}

export const devicesFieldSchema = createParsedFieldSchema(parseDevicesInput);
