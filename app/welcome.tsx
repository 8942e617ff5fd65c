import type { ReactElement } from "react";

import { PillButton } from "@/components/atoms/pill-button";
import { Typography } from "@/components/atoms/typography";
import { CenteredMessage } from "@/components/molecules/centered-message";
import { Notice } from "@/components/molecules/notice";
import type { RouteProps } from "@/hooks/routes";
import { useAccessRequest } from "@/hooks/use-access-request";
import { useActionRunner } from "@/hooks/use-action-runner";

import { Page } from "./page";

/** The first run: the idea in one line, then the Screen Time prompt. */
export function WelcomeRoute({
  navigation,
}: RouteProps<"Welcome">): ReactElement {
  const { wasDenied, requestAccess } = useAccessRequest("setup");
  const { failure, runAction } = useActionRunner();

  return (
    <Page
      failure={failure}
      footer={
        wasDenied ? (
          <>
            <Notice message="Locking is off, because Doorsill has no Screen Time access. The timer and insights still work." />
            <PillButton
              label="Try again"
              onPress={() => runAction(requestAccess)}
            />
            <PillButton
              variant="plain"
              label="Continue without locking"
              onPress={() => navigation.replace("Home")}
            />
          </>
        ) : (
          <PillButton
            label="Continue"
            onPress={() => runAction(requestAccess)}
          />
        )
      }
    >
      <CenteredMessage
        title="Doorsill"
        body="A short pause on the way in. Your distracting apps open after you sit and breathe."
        isLarge
      />
      {!wasDenied && (
        <Typography color="muted" isCentered>
          Doorsill locks apps through Screen Time, so your iPhone will ask for
          access. There is no account, and nothing leaves your phone.
        </Typography>
      )}
    </Page>
  );
}
