import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";

import { palette } from "@/constants/theme";
import { getMinuteOfDay } from "@/lib/local-time";
import type { TimePickerProps } from "@/lib/services";

/** The iOS time picker. It follows the device's 12- or 24-hour setting. */
export function SystemTimePicker({
  label,
  minuteOfDay,
  onChange,
}: TimePickerProps): ReactElement {
  // A fixed date without a daylight saving change, so that every minute of it exists.
  const value = new Date(2025, 0, 15, 0, minuteOfDay);
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="compact"
      themeVariant="dark"
      accentColor={palette.locked}
      value={value}
      onValueChange={(_event, date) => onChange(getMinuteOfDay(date.getTime()))}
    />
  );
}
