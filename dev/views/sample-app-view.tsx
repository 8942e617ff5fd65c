import { BowlIcon } from "@/components/atoms/bowl-icon";
import type { ReactElement } from "react";

import type { SampleApp } from "@/dev/phone/catalog";
import { usePhoneState } from "@/dev/phone/phone-state";
import { requestUnlock, switchForeground } from "@/dev/phone/system";

/** Mirrors ShieldConfigurationExtension.swift. */
function Shield(): ReactElement {
  return (
    <div className="layer shield">
      <div className="shield-message">
        <BowlIcon />
        <h2>A short pause first</h2>
        <p>
          This opens after a short sit. If no notification appears, open
          Doorsill.
        </p>
      </div>
      <button className="shield-primary" onClick={requestUnlock}>
        Sit to unlock
      </button>
      <button onClick={() => switchForeground("homeScreen")}>Not now</button>
    </div>
  );
}

/** An invented app, or the shield if the Screen Time fake is shielding it. */
export function SampleAppView({ app }: { app: SampleApp }): ReactElement {
  const { authorization, shieldedNames } = usePhoneState();
  const isSelected =
    shieldedNames.includes(app.name) || shieldedNames.includes(app.category);
  if (authorization === "approved" && isSelected) return <Shield />;
  return (
    <div className="layer sample-app" style={{ color: app.color }}>
      <h2>{app.name}</h2>
      <div className="sample-post" />
      <div className="sample-post" />
      <div className="sample-post" />
    </div>
  );
}
