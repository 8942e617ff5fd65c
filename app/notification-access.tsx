import type { ReactElement } from "react";

import { PillButton } from "@/components/atoms/pill-button";
import { CenteredMessage } from "@/components/molecules/centered-message";
import { useServices } from "@/contexts/services-context";
import type { RouteProps } from "@/hooks/routes";
import { useActionRunner } from "@/hooks/use-action-runner";

import { Page } from "./page";

/** Explains the unlock notification before iOS asks for permission. */
export function NotificationAccessRoute({
  navigation,
  route,
}: RouteProps<"NotificationAccess">): ReactElement {
  const { notifications } = useServices();
  const { failure, runAction } = useActionRunner();

  function openLockList(): void {
    navigation.replace("LockList", route.params);
  }

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    openLockList();
  }

  return (
    <Page
      failure={failure}
      footer={
        <>
          <PillButton
            label="Continue"
            onPress={() => runAction(requestPermission)}
          />
          {failure && (
            <PillButton variant="plain" label="Skip" onPress={openLockList} />
          )}
        </>
      }
    >
      <CenteredMessage
        title="One tap to your sit"
        body="When you ask to unlock an app, a notification brings you straight here. It is the only one Doorsill ever sends."
      />
    </Page>
  );
}
