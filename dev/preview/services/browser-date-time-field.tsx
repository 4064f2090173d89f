import type { DateTimeFieldProps } from "@rodbook/mobile/src/platform/core/core-services";
import type { ReactNode } from "react";

export function BrowserDateTimeField({
  mode,
  label,
  value,
  onChange,
}: DateTimeFieldProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      className="min-h-14 w-full rounded-2xl bg-card px-4 font-body text-base text-foreground dark:scheme-dark"
    />
  );
}
