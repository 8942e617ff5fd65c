import { palette } from "@/constants/theme";
import { registerRootComponent } from "expo";
import type { CSSProperties, ReactElement } from "react";

import { ControlPanel } from "./views/control-panel";
import { Phone } from "./views/phone";
import "./views/page.css";
import "./views/phone.css";

const COLOR_VARIABLES: CSSProperties = Object.fromEntries(
  Object.entries(palette).map(([name, color]) => [`--${name}`, color]),
);

/** The browser preview: the simulated phone beside its controls. */
function Preview(): ReactElement {
  return (
    <main className="preview" style={COLOR_VARIABLES}>
      <Phone />
      <ControlPanel />
    </main>
  );
}

registerRootComponent(Preview);
