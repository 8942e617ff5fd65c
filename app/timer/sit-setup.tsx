import { type ReactElement, useState } from "react";

import { Page } from "@/app/page";
import { PillButton } from "@/components/atoms/pill-button";
import { Typography } from "@/components/atoms/typography";
import { TitleBar } from "@/components/molecules/title-bar";
import { TargetPicker } from "@/components/organisms/target-picker";
import { useStoreDispatch, useStoreSelector } from "@/hooks/use-store";
import type { ShieldStatus } from "@/lib/lock-state";
import type { SitPurpose } from "@/lib/records";
import { selectSettings, selectShieldStatus } from "@/store/selectors";
import { beginSit } from "@/store/thunks/sit";

interface SitSetupProps {
  purpose: SitPurpose;
  onCancel(): void;
}

const INSTRUCTIONS = {
  timed:
    "Leave the screen on, and notice your breath. When your mind wanders, come back to it.",
  breath:
    "Leave the screen on, and breathe slowly. Tap anywhere each time you breathe out.",
} as const;

function describeUnlock(status: ShieldStatus, unlockMinutes: number): string {
  if (status === "locked")
    return `Afterwards your apps open for ${unlockMinutes} min.`;
  if (status === "unlocked")
    return `Your apps are already open. Afterwards they stay open for at least ${unlockMinutes} min.`;
  return "Nothing is locked right now. You can still sit.";
}

/** Chooses the sit's target and explains what to do. */
export function SitSetup({ purpose, onCancel }: SitSetupProps): ReactElement {
  const dispatch = useStoreDispatch();
  const {
    practiceMode: mode,
    sitMinutes,
    breathTarget,
    unlockMinutes,
  } = useStoreSelector(selectSettings);
  const status = useStoreSelector(selectShieldStatus);
  const [target, setTarget] = useState(
    mode === "timed" ? sitMinutes : breathTarget,
  );
  const isUnlock = purpose === "unlock";
  const unlockTitle = status === "unlocked" ? "Sit to extend" : "Sit to unlock";

  return (
    <Page
      header={
        <TitleBar title={isUnlock ? unlockTitle : "Sit"} onBack={onCancel} />
      }
      footer={
        <>
          <PillButton
            label="Begin"
            onPress={() => dispatch(beginSit({ purpose, mode, target }))}
          />
          <PillButton variant="plain" label="Not now" onPress={onCancel} />
        </>
      }
    >
      <TargetPicker mode={mode} target={target} onChange={setTarget} />
      <Typography color="muted" isCentered>
        {INSTRUCTIONS[mode]}
      </Typography>
      {isUnlock && (
        <Typography isCentered>
          {describeUnlock(status, unlockMinutes)}
        </Typography>
      )}
    </Page>
  );
}
