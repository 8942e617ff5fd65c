import { MS_PER_MINUTE } from "@/constants/time";
import { formatMinuteOfDay } from "@/lib/format-time";
import type { TimePickerProps } from "@/lib/services";
import type { ReactElement } from "react";

/** Stands in for the iOS time picker. */
export function BrowserTimePicker({
  label,
  minuteOfDay,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      className="time-picker"
      aria-label={label}
      value={formatMinuteOfDay(minuteOfDay, true)}
      onChange={({ target }) => {
        if (target.value !== "") onChange(target.valueAsNumber / MS_PER_MINUTE);
      }}
    />
  );
}
