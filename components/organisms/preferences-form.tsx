import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ChoicePill } from "@/components/atoms/choice-pill";
import { GroupLabel } from "@/components/atoms/group-label";
import { Toggle } from "@/components/atoms/toggle";
import { WrappingRow } from "@/components/atoms/wrapping-row";
import { ControlRow } from "@/components/molecules/control-row";
import { Stepper } from "@/components/molecules/stepper";
import {
  BREATH_TARGET_RANGE,
  SIT_MINUTES_RANGE,
  UNLOCK_MINUTES_RANGE,
} from "@/constants/limits";
import { gaps } from "@/constants/theme";
import type { Preferences } from "@/lib/records";

interface PreferencesFormProps {
  preferences: Preferences;
  onChange(changes: Partial<Preferences>): void;
}

/** The rows of Settings that hold a value. */
export function PreferencesForm({
  preferences,
  onChange,
}: PreferencesFormProps): ReactElement {
  return (
    <>
      <GroupLabel text="Sitting" />
      <ControlRow title="Practice mode">
        <WrappingRow
          role="radiogroup"
          aria-label="Practice mode"
          style={styles.modes}
        >
          <ChoicePill
            role="radio"
            text="Timed"
            isSelected={preferences.practiceMode === "timed"}
            onPress={() => onChange({ practiceMode: "timed" })}
          />
          <ChoicePill
            role="radio"
            text="Breath"
            isSelected={preferences.practiceMode === "breath"}
            onPress={() => onChange({ practiceMode: "breath" })}
          />
        </WrappingRow>
      </ControlRow>
      <ControlRow title="Default sit length">
        <Stepper
          name="default sit length"
          value={preferences.sitMinutes}
          range={SIT_MINUTES_RANGE}
          suffix=" min"
          onChange={(sitMinutes) => onChange({ sitMinutes })}
        />
      </ControlRow>
      <ControlRow title="Breath target">
        <Stepper
          name="breath target"
          value={preferences.breathTarget}
          range={BREATH_TARGET_RANGE}
          onChange={(breathTarget) => onChange({ breathTarget })}
        />
      </ControlRow>
      <ControlRow title="Bowl sound">
        <Toggle
          label="Bowl sound"
          isOn={preferences.bowlSound}
          onChange={(bowlSound) => onChange({ bowlSound })}
        />
      </ControlRow>

      <GroupLabel text="Locking" />
      <ControlRow title="Unlock window">
        <Stepper
          name="unlock window"
          value={preferences.unlockMinutes}
          range={UNLOCK_MINUTES_RANGE}
          step={5}
          suffix=" min"
          onChange={(unlockMinutes) => onChange({ unlockMinutes })}
        />
      </ControlRow>
    </>
  );
}

const styles = StyleSheet.create({
  modes: { minWidth: 152, maxWidth: "100%", gap: gaps.xs },
});
