import { type ComponentType, createContext, use } from "react";

import type { Services, TimePickerProps } from "@/lib/services";

/** The services, plus the one platform component that the entry point supplies. */
export interface UiServices extends Services {
  TimePicker: ComponentType<TimePickerProps>;
}

export const ServicesContext = createContext<UiServices | null>(null);

export function useServices(): UiServices {
  const services = use(ServicesContext);
  if (!services)
    throw new Error("useServices was called outside ServicesContext.");
  return services;
}
