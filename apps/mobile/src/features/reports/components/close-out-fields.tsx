import type { DateRange } from "@rodbook/domain";
import {
  CLOSE_OUT_SECTION_LABELS,
  CLOSE_OUT_SECTIONS,
  formatDateRange,
  getCloseOutName,
  type CloseOutSection,
} from "@rodbook/reports";
import { Chip, ChoiceChips, Field, listChoices } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useServices } from "../../../state/app-context";
import {
  getDateRange,
  hasContent,
  hasReversedDates,
  PERIOD_LABELS,
  type CloseOutOptions,
} from "../close-out-options";

interface CloseOutFieldsProps {
  options: CloseOutOptions;
  today: string;
  onChange: (options: CloseOutOptions) => void;
}

function describeReport(dateRange: DateRange | null): string {
  return `${getCloseOutName(dateRange)} for ${dateRange ? formatDateRange(dateRange) : "all work so far"}`;
}

export function CloseOutFields({ options, today, onChange }: CloseOutFieldsProps): ReactNode {
  const { DateTimeField } = useServices();
  const { period, customRange, sections } = options;
  const isReversed = hasReversedDates(options);

  function updateRange(changes: Partial<DateRange>): void {
    onChange({ ...options, customRange: { ...customRange, ...changes } });
  }

  function toggleSection(section: CloseOutSection): void {
    const otherSections = sections.filter((other) => other !== section);
    onChange({
      ...options,
      sections: sections.includes(section) ? otherSections : [...sections, section],
    });
  }

  return (
    <>
      <Field
        label="Dates"
        hint={isReversed ? undefined : describeReport(getDateRange(options, today))}
      >
        <ChoiceChips
          label="Dates"
          choices={listChoices(PERIOD_LABELS)}
          value={period}
          onChange={(value) => onChange({ ...options, period: value })}
        />
      </Field>
      {period === "custom" && (
        <>
          <Field label="First day">
            <DateTimeField
              mode="date"
              label="First day"
              value={customRange.firstDate}
              onChange={(firstDate) => updateRange({ firstDate })}
            />
          </Field>
          <Field
            label="Last day"
            errorMessage={isReversed ? "Pick a day on or after the first day." : undefined}
          >
            <DateTimeField
              mode="date"
              label="Last day"
              value={customRange.lastDate}
              onChange={(lastDate) => updateRange({ lastDate })}
            />
          </Field>
        </>
      )}
      <Field
        label="Include"
        errorMessage={hasContent(options) ? undefined : "Pick at least one section besides Photos."}
      >
        <View className="flex-row flex-wrap gap-2">
          {CLOSE_OUT_SECTIONS.map((section) => (
            <Chip
              key={section}
              role="checkbox"
              label={CLOSE_OUT_SECTION_LABELS[section]}
              isSelected={sections.includes(section)}
              onPress={() => toggleSection(section)}
            />
          ))}
        </View>
      </Field>
    </>
  );
}
