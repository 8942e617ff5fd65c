import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { Root } from "@/app/root";
import { createDeviceServices } from "@/services/device-services";
import { SystemTimePicker } from "@/services/system-time-picker";

void preventAutoHideAsync();

const services = { ...createDeviceServices(), TimePicker: SystemTimePicker };

registerRootComponent(() => createElement(Root, { services }));
