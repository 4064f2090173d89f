import { WaypointRepository } from "@rodbook/client/waypoints";
import type { NumberedRod, NumberedWaypoint } from "@rodbook/domain";
import { Button } from "@rodbook/ui";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";

import { FormSheet } from "../../../forms/form-sheet";
import { TextField } from "../../../forms/text-field";
import { useDraftForm } from "../../../forms/use-draft-form";
import { useRepository } from "../../../state/account-context";
import { CoordinatesEditor } from "../../location/components/coordinates-editor";
import {
  coordinatesInputSchema,
  createCoordinatesInput,
  resolveTypedPosition,
} from "../../location/coordinates-input";
import { useDeleteWaypoint } from "../use-waypoints";
import { createWaypointDetailsSchema, getDefaultWaypointDetails } from "../waypoint-form";

interface WaypointSheetProps {
  boreLogId: string;
  rods: readonly NumberedRod[];
  /** The waypoint as it was when the sheet opened, or null to enter a new one. */
  waypoint: NumberedWaypoint | null;
  onClose: () => void;
}

export function WaypointSheet({
  boreLogId,
  rods,
  waypoint,
  onClose,
}: WaypointSheetProps): ReactNode {
  const waypointRepository = useRepository(WaypointRepository);
  const deleteWaypoint = useDeleteWaypoint();
  const initialDetails = waypoint
    ? { label: waypoint.label ?? "", rodId: String(waypoint.rodNumber ?? "") }
    : getDefaultWaypointDetails(rods);
  const form = useDraftForm({
    draftKey: waypoint ? `waypoint:${waypoint.id}` : `newWaypoint:${boreLogId}`,
    schema: createWaypointDetailsSchema(rods).extend({ coordinates: coordinatesInputSchema }),
    initialValues: { ...initialDetails, coordinates: createCoordinatesInput(waypoint) },
    onSave: ({ coordinates, ...details }, { label, rodId }) => {
      if (waypoint) {
        const position = resolveTypedPosition(coordinates, waypoint);
        waypointRepository.updateWaypoint(waypoint.id, { position, label, rodId });
      } else {
        waypointRepository.appendWaypoint(boreLogId, { ...coordinates, accuracyM: null }, details);
      }
    },
  });
  const { control } = form;

  function handleDelete(): void {
    if (!waypoint || !deleteWaypoint(waypoint)) return;
    form.discardDraft();
    onClose();
  }

  return (
    <FormSheet
      title={waypoint ? `Point ${waypoint.seq}` : "New point"}
      form={form}
      saveLabel="Save point"
      onClose={onClose}
    >
      <Controller
        control={control}
        name="coordinates"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <CoordinatesEditor
            ref={ref}
            value={value}
            onChange={onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      />
      <TextField control={control} name="label" label="Label" placeholder="Optional" />
      <TextField
        control={control}
        name="rodId"
        label="Rod"
        placeholder="Optional"
        keyboardType="number-pad"
      />
      {waypoint && (
        <Button
          label="Delete point"
          icon="trash-can-outline"
          variant="destructive"
          onPress={handleDelete}
        />
      )}
    </FormSheet>
  );
}
