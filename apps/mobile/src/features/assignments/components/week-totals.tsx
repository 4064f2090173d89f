import { formatHours, getWeekRange, sumHoursByType } from "@rodbook/domain";
import { StatCard } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useTimeEntries } from "../use-time-entries";

/** Shows the totals of the week that contains `date`. */
export function WeekTotals({ date, today }: { date: string; today: string }): ReactNode {
  const week = getWeekRange(date);
  const totals = sumHoursByType(useTimeEntries(week));
  const isCurrentWeek = week.firstDate === getWeekRange(today).firstDate;
  return (
    <StatCard
      stats={[
        {
          label: isCurrentWeek ? "Work this week" : "Work that week",
          value: formatHours(totals.work),
        },
        { label: "PTO", value: formatHours(totals.pto) },
        { label: "Sick", value: formatHours(totals.sick) },
      ]}
    />
  );
}
