import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@/constants/time";
import { type ReactElement, useState } from "react";

import { updateDevice, usePhoneState } from "@/dev/phone/phone-state";
import {
  changeSystemSetting,
  forceQuitApp,
  resetPhone,
  screenTime,
  setCallActive,
  skipTime,
  switchForeground,
} from "@/dev/phone/system";
import { writeSampleData } from "@/dev/sample-data";

/** The instructions and buttons beside the phone. In a narrow window they fold behind a button. */
export function ControlPanel(): ReactElement {
  const { isOnCall, shouldFailNextRegistration, uses24HourClock } =
    usePhoneState();
  const [isExpanded, setIsExpanded] = useState(false);

  function renderButton(
    label: string,
    action: () => void,
    isPressed?: boolean,
  ): ReactElement {
    return (
      <button
        aria-pressed={isPressed}
        onClick={() => {
          setIsExpanded(false);
          action();
        }}
      >
        {label}
      </button>
    );
  }

  return (
    <>
      <button
        className="controls-toggle"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        Controls
      </button>
      <section className="controls" aria-label="Preview controls">
        <h1>Doorsill preview</h1>
        <p>The real app on a pretend iPhone. Screen Time is simulated.</p>

        <h2>Try this</h2>
        <ol>
          <li>Load the sample data, or set the app up yourself.</li>
          <li>Go to the home screen and open a locked app.</li>
          <li>Press the shield’s button, then tap the notification.</li>
          <li>Sit with the sound on, or skip ahead three minutes.</li>
          <li>Quit Doorsill and skip 15 minutes. The shield is back.</li>
        </ol>
        <div className="buttons primary">
          {renderButton("Load sample data", () => resetPhone(writeSampleData))}
        </div>

        <h2>Use the phone</h2>
        <div className="buttons">
          {renderButton("Home screen", () => switchForeground("homeScreen"))}
          {renderButton("Force quit", forceQuitApp)}
          {renderButton("Phone call", () => setCallActive(!isOnCall), isOnCall)}
        </div>

        <h2>Skip time</h2>
        <div className="buttons">
          {renderButton("+1 min", () => skipTime(MS_PER_MINUTE))}
          {renderButton("+15 min", () => skipTime(15 * MS_PER_MINUTE))}
          {renderButton("+1 hour", () => skipTime(MS_PER_HOUR))}
          {renderButton("+1 day", () => skipTime(MS_PER_DAY))}
        </div>

        <h2>Change the system</h2>
        <div className="buttons two-columns">
          {renderButton("Revoke access", () =>
            changeSystemSetting(() => screenTime.simulateRevocation()),
          )}
          {renderButton(
            "Fail next registration",
            () => screenTime.failNextRegistration(),
            shouldFailNextRegistration,
          )}
          {renderButton(
            "12-hour clock",
            () =>
              changeSystemSetting(() =>
                updateDevice({ uses24HourClock: !uses24HourClock }),
              ),
            !uses24HourClock,
          )}
          {renderButton("Reset phone", resetPhone)}
        </div>
      </section>
    </>
  );
}
