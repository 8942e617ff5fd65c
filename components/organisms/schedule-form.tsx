import type { ComponentType, ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";

import { AnnouncedText } from "@/components/atoms/announced-text";
import { ChoicePill } from "@/components/atoms/choice-pill";
import { GroupLabel } from "@/components/atoms/group-label";
import { WrappingRow } from "@/components/atoms/wrapping-row";
import { ControlRow } from "@/components/molecules/control-row";
import { fonts, palette, radii, gaps } from "@/constants/theme";
import { ISO_WEEKDAYS } from "@/lib/format-time";
import type { Schedule } from "@/lib/records";
import type { ScheduleErrors } from "@/lib/schedules";
import type { TimePickerProps } from "@/lib/services";

interface ScheduleFormProps {
  draft: Schedule;
  errors: ScheduleErrors;
  TimePicker: ComponentType<TimePickerProps>;
  onChange(changes: Partial<Schedule>): void;
}

/** The schedule editor's fields, each followed by its error. */
export function ScheduleForm({
  draft,
  errors,
  TimePicker,
  onChange,
}: ScheduleFormProps): ReactElement {
  function toggleWeekday(day: number): void {
    const days = draft.days.includes(day)
      ? draft.days.filter((other) => other !== day)
      : [...draft.days, day].sort();
    onChange({ days });
  }

  return (
    <>
      <GroupLabel text="Name" />
      <TextInput
        aria-label="Name"
        placeholder="e.g. Deep work"
        placeholderTextColor={palette.muted}
        selectionColor={palette.locked}
        keyboardAppearance="dark"
        returnKeyType="done"
        value={draft.name}
        onChangeText={(name) => onChange({ name })}
        style={styles.nameInput}
      />
      {errors.name !== undefined && <AnnouncedText text={errors.name} />}

      <GroupLabel text="Days" />
      <WrappingRow role="group" aria-label="Days" style={styles.days}>
        {ISO_WEEKDAYS.map(({ day, name, shortName }) => (
          <ChoicePill
            key={day}
            role="checkbox"
            text={shortName}
            label={name}
            isSelected={draft.days.includes(day)}
            onPress={() => toggleWeekday(day)}
          />
        ))}
      </WrappingRow>
      {errors.days !== undefined && <AnnouncedText text={errors.days} />}

      <GroupLabel text="Locked hours" />
      <ControlRow title="Start">
        <TimePicker
          label="Start"
          minuteOfDay={draft.startMinute}
          onChange={(startMinute) => onChange({ startMinute })}
        />
      </ControlRow>
      <ControlRow
        title="End"
        subtitle={draft.endMinute < draft.startMinute ? "next day" : undefined}
      >
        <TimePicker
          label="End"
          minuteOfDay={draft.endMinute}
          onChange={(endMinute) => onChange({ endMinute })}
        />
      </ControlRow>
      {errors.endMinute !== undefined && (
        <AnnouncedText text={errors.endMinute} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nameInput: {
    minHeight: 56,
    padding: gaps.lg,
    borderRadius: radii.row,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  days: { gap: gaps.xs },
});
