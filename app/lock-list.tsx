import Feather from "@expo/vector-icons/Feather";
import { type ReactElement, useEffect, useEffectEvent } from "react";

import { PillButton } from "@/components/atoms/pill-button";
import { Typography } from "@/components/atoms/typography";
import { CenteredMessage } from "@/components/molecules/centered-message";
import { ControlRow } from "@/components/molecules/control-row";
import { TitleBar } from "@/components/molecules/title-bar";
import { palette } from "@/constants/theme";
import { useServices } from "@/contexts/services-context";
import type { RouteProps } from "@/hooks/routes";
import { useAccessRequest } from "@/hooks/use-access-request";
import { useActionRunner } from "@/hooks/use-action-runner";
import { useStoreDispatch, useStoreSelector } from "@/hooks/use-store";
import { getSelectionData, listSelectionCounts } from "@/lib/selection";
import { selectLockSelection, selectShieldStatus } from "@/store/selectors";
import { saveSelection } from "@/store/thunks/lock-changes";

import { Page } from "./page";

const COUNT_ICONS = {
  appCount: "grid",
  categoryCount: "layers",
  domainCount: "globe",
} as const;

/** The counts of locked apps, categories and websites, and the button for the system picker. */
export function LockListRoute({
  navigation,
  route,
}: RouteProps<"LockList">): ReactElement {
  const dispatch = useStoreDispatch();
  const { screenTime } = useServices();
  const selection = useStoreSelector(selectLockSelection);
  const isAuthorized = useStoreSelector(selectShieldStatus) !== "unauthorized";
  const { requestAccess } = useAccessRequest("picker");
  // Saving has its own runner, so that a retry keeps the picked apps.
  const picking = useActionRunner();
  const saving = useActionRunner();

  const entry = route.params?.entry;
  const selectionData = getSelectionData(selection);
  const isEmpty = selectionData === null;

  function editSelection(): void {
    saving.clearFailure();
    void picking.runAction(async () => {
      const result = await screenTime.presentPicker(selectionData);
      if (result) await saving.runAction(() => dispatch(saveSelection(result)));
    });
  }

  const editSelectionOnEntry = useEffectEvent(editSelection);
  useEffect(() => {
    if (entry === "picker") editSelectionOnEntry();
  }, [entry]);

  function renderActions(): ReactElement {
    if (!isAuthorized) {
      return (
        <>
          <Typography color="muted" isCentered>
            Choosing apps needs Screen Time access.
          </Typography>
          <PillButton
            label="Re-enable"
            onPress={() => picking.runAction(requestAccess)}
          />
        </>
      );
    }
    return isEmpty ? (
      <>
        <PillButton label="Add apps" onPress={editSelection} />
        {entry === "setup" && (
          <PillButton
            variant="plain"
            label="Not now"
            onPress={navigation.goBack}
          />
        )}
      </>
    ) : (
      <>
        <PillButton
          variant={entry ? "secondary" : "primary"}
          label="Edit"
          onPress={editSelection}
        />
        {entry !== undefined && (
          <PillButton label="Continue" onPress={navigation.goBack} />
        )}
      </>
    );
  }

  return (
    <Page
      header={<TitleBar title="Lock list" onBack={navigation.goBack} />}
      failure={picking.failure ?? saving.failure}
      footer={renderActions()}
    >
      {isEmpty ? (
        <CenteredMessage
          title="No apps locked yet"
          body="Choose the apps, categories and websites that you open without thinking."
        />
      ) : (
        <>
          {listSelectionCounts(selection).map(({ field, text }) => (
            <ControlRow key={field} title={text}>
              <Feather
                name={COUNT_ICONS[field]}
                size={20}
                color={palette.locked}
                aria-hidden
              />
            </ControlRow>
          ))}
          <Typography color="muted">
            Screen Time keeps the names private, so Doorsill sees only how many
            you chose.
          </Typography>
        </>
      )}
    </Page>
  );
}
