import { BowlIcon } from "@/components/atoms/bowl-icon";
import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";

import { SAMPLE_APPS } from "@/dev/phone/catalog";
import { switchForeground } from "@/dev/phone/system";

/** The phone's home screen. */
export function Launcher(): ReactElement {
  return (
    <div className="layer launcher">
      <button onClick={() => switchForeground("doorsill")}>
        <span className="app-icon doorsill-icon">
          <BowlIcon />
        </span>
        Doorsill
      </button>
      {SAMPLE_APPS.map((app) => (
        <button key={app.name} onClick={() => switchForeground(app)}>
          <span
            className="app-icon"
            style={{ backgroundColor: app.color }}
            aria-hidden
          >
            <Feather name={app.icon} size={30} color="white" />
          </span>
          {app.name}
        </button>
      ))}
    </div>
  );
}
