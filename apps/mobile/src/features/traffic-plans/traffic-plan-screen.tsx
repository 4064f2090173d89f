import { formatCalendarDate, NO_VALUE } from "@rodbook/domain";
import { formatBoolean } from "@rodbook/reports";
import { listChoices, RowGroup, ValueRow } from "@rodbook/ui";
import type { ReactNode } from "react";

import { ChoiceField } from "../../forms/choice-field";
import { DateField } from "../../forms/date-field";
import { TextField } from "../../forms/text-field";
import { useToday } from "../../state/use-today";
import { PhotosField } from "../photos/photos-field";
import { SiteFormScreen } from "../site-records/components/site-form-screen";
import {
  SiteRecordScreen,
  type SiteRecordDetailsProps,
  type SiteRecordTarget,
} from "../site-records/site-record-screen";
import { useSiteRecordForm, type SiteRecordFormProps } from "../site-records/use-site-record-form";
import { useSiteRecords } from "../site-records/use-site-records";
import { DevicesField } from "./components/devices-field";
import {
  getTrafficPlanFormValues,
  LANE_CLOSURE_LABELS,
  trafficPlanFormSchema,
} from "./traffic-plan-form";
import { TRAFFIC_PLAN_KIND } from "./traffic-plan-kind";

const COMMON_PLAN_TYPES = ["Shoulder work", "Flagging", "Lane shift", "Sidewalk closure", "Detour"];

function TrafficPlanForm({ kind, project, record }: SiteRecordFormProps<"trafficPlan">): ReactNode {
  const plans = useSiteRecords("trafficPlan", project.id);
  const today = useToday();
  const form = useSiteRecordForm({
    kind,
    project,
    record,
    schema: trafficPlanFormSchema,
    initialValues: getTrafficPlanFormValues(record, today),
    volatileFields: record ? [] : ["date"],
  });
  const { control, draftKey } = form;
  return (
    <SiteFormScreen kind={kind} record={record} form={form}>
      <TextField
        control={control}
        name="planType"
        label="Plan type"
        suggestions={[...plans.map(({ planType }) => planType), ...COMMON_PLAN_TYPES]}
      />
      <DateField control={control} name="date" label="Date" />
      <ChoiceField
        control={control}
        name="laneClosure"
        label="Lane closure"
        choices={listChoices(LANE_CLOSURE_LABELS)}
      />
      <DevicesField
        control={control}
        name="devices"
        label="Devices used"
        usedDevices={plans.flatMap(({ devices }) => devices)}
      />
      <PhotosField control={control} name="photos" draftKey={draftKey} parentId={record?.id} />
      <TextField control={control} name="notes" label="Notes" multiline />
    </SiteFormScreen>
  );
}

function TrafficPlanDetails({ record }: SiteRecordDetailsProps<"trafficPlan">): ReactNode {
  return (
    <RowGroup>
      <ValueRow label="Plan type" value={record.planType || NO_VALUE} />
      <ValueRow label="Date" value={formatCalendarDate(record.date)} />
      <ValueRow label="Lane closure" value={formatBoolean(record.laneClosure)} />
      <ValueRow label="Devices used" value={record.devices.join(", ") || NO_VALUE} />
    </RowGroup>
  );
}

export function TrafficPlanScreen(target: SiteRecordTarget): ReactNode {
  return (
    <SiteRecordScreen
      kind={TRAFFIC_PLAN_KIND}
      target={target}
      Form={TrafficPlanForm}
      Details={TrafficPlanDetails}
    />
  );
}
