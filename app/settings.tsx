import type { ReactElement } from "react";

import { PillButton } from "@/components/atoms/pill-button";
import { ControlRow } from "@/components/molecules/control-row";
import { TitleBar } from "@/components/molecules/title-bar";
import { PreferencesForm } from "@/components/organisms/preferences-form";
import type { RouteProps } from "@/hooks/routes";
import { useActionRunner } from "@/hooks/use-action-runner";
import { useStoreDispatch, useStoreSelector } from "@/hooks/use-store";
import { canShield } from "@/lib/lock-state";
import {
  selectManualLockDescription,
  selectSettings,
  selectShieldStatus,
} from "@/store/selectors";
import { eraseAllData } from "@/store/thunks/erase";
import { startManualLock } from "@/store/thunks/lock-changes";
import { savePreferences } from "@/store/thunks/preferences";

import { Page } from "./page";

const ERASE_CONFIRMATION = {
  title: "Erase all data?",
  message:
    "This removes your sits, schedules, lock list and settings, and unlocks your apps. It cannot be undone.",
  confirmLabel: "Erase",
};

/** The preferences, the manual lock and "Erase all data". */
export function SettingsRoute({
  navigation,
}: RouteProps<"Settings">): ReactElement {
  const dispatch = useStoreDispatch();
  const settings = useStoreSelector(selectSettings);
  const status = useStoreSelector(selectShieldStatus);
  const manualLockDescription = useStoreSelector(selectManualLockDescription);
  const { failure, runAction } = useActionRunner();

  async function eraseData(): Promise<void> {
    await dispatch(eraseAllData());
    navigation.reset({ index: 0, routes: [{ name: "Welcome" }] });
  }

  return (
    <Page
      header={<TitleBar title="Settings" onBack={navigation.goBack} />}
      failure={failure}
      footer={
        <PillButton
          variant="secondary"
          label="Erase all data"
          onPress={() => runAction(eraseData, ERASE_CONFIRMATION)}
        />
      }
    >
      <PreferencesForm
        preferences={settings}
        onChange={(changes) => dispatch(savePreferences(changes))}
      />
      <ControlRow title="Lock for 1 hour" subtitle={manualLockDescription}>
        <PillButton
          variant="compact"
          label="Lock now"
          disabled={!canShield(status)}
          onPress={() => runAction(() => dispatch(startManualLock()))}
        />
      </ControlRow>
    </Page>
  );
}
