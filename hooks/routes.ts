import type { NavigationProp } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { SitPurpose } from "@/lib/records";

/** "setup" adds a button that continues to Home. "picker" opens the system picker at once. */
export type LockListEntry = "setup" | "picker";

export type RouteParams = {
  Welcome: undefined;
  NotificationAccess: { entry: LockListEntry };
  Home: undefined;
  Timer: { purpose: SitPurpose };
  LockList: { entry: LockListEntry } | undefined;
  Schedules: undefined;
  ScheduleEditor: { scheduleId: string } | undefined;
  Insights: undefined;
  Settings: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;
export type RouteNavigation = NavigationProp<RouteParams>;
