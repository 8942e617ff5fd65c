import { Root } from "@/app/root";
import { MS_PER_SECOND } from "@/constants/time";
import { formatMinuteOfDay } from "@/lib/format-time";
import { getMinuteOfDay } from "@/lib/local-time";
import { type ReactElement, useEffect, useState } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { usePhoneState } from "@/dev/phone/phone-state";
import { previewServices } from "@/dev/phone/preview-services";
import { screenTime } from "@/dev/phone/system";

import { Launcher } from "./launcher";
import { SampleAppView } from "./sample-app-view";
import { SystemOverlays } from "./system-overlays";

const SAFE_AREA_INSETS = { top: 54, right: 0, bottom: 34, left: 0 };

function PhoneStatusBar(): ReactElement {
  const { skippedMs, uses24HourClock } = usePhoneState();
  const [browserMs, setBrowserMs] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setBrowserMs(Date.now()), MS_PER_SECOND);
    return () => clearInterval(interval);
  }, []);

  return (
    <div className="layer status-bar">
      {formatMinuteOfDay(
        getMinuteOfDay(browserMs + skippedMs),
        uses24HourClock,
      )}
    </div>
  );
}

/** The simulated iPhone. Doorsill stays mounted in the background until it is force quit. */
export function Phone(): ReactElement {
  const { foreground, isAppRunning, isStatusBarHidden, prompt, picker } =
    usePhoneState();
  const isCovered = prompt !== null || picker !== null;

  // An open page counts as a phone in use, so monitors fire on time.
  useEffect(() => {
    const interval = setInterval(
      () => screenTime.simulateDeviceUse(),
      MS_PER_SECOND,
    );
    return () => clearInterval(interval);
  }, []);

  return (
    <section className="phone" aria-label="Phone">
      {isAppRunning && (
        <div
          className="layer app"
          hidden={foreground !== "doorsill"}
          inert={isCovered}
          aria-hidden={isCovered}
        >
          <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
            <Root services={previewServices} />
          </SafeAreaInsetsContext>
        </div>
      )}
      {foreground === "homeScreen" && <Launcher />}
      {typeof foreground === "object" && <SampleAppView app={foreground} />}
      <SystemOverlays />
      {!isStatusBarHidden && <PhoneStatusBar />}
    </section>
  );
}
