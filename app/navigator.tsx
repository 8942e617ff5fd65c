import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect, useState } from "react";

import { palette } from "@/constants/theme";
import type { RouteParams } from "@/hooks/routes";
import { useStoreDispatch, useStoreSelector } from "@/hooks/use-store";
import { selectIsFirstRun } from "@/store/selectors";
import { patchStatus } from "@/store/slices/status-slice";

import { HomeRoute } from "./home";
import { InsightsRoute } from "./insights";
import { LockListRoute } from "./lock-list";
import { NotificationAccessRoute } from "./notification-access";
import { ScheduleEditorRoute } from "./schedule-editor";
import { SchedulesRoute } from "./schedules";
import { SettingsRoute } from "./settings";
import { TimerRoute } from "./timer";
import { WelcomeRoute } from "./welcome";

const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.base },
};

/** The stack of screens. It also opens the Timer for an unlock request. */
export function Navigator(): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useNavigationContainerRef<RouteParams>();
  const isFirstRun = useStoreSelector(selectIsFirstRun);
  const hasUnlockRequest = useStoreSelector(
    (state) => state.status.hasUnlockRequest,
  );
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !hasUnlockRequest) return;
    dispatch(patchStatus({ hasUnlockRequest: false }));
    // An open Timer is always the top screen, so this updates it instead of adding another.
    navigation.navigate("Timer", { purpose: "unlock" });
  }, [dispatch, hasUnlockRequest, isReady, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={isFirstRun ? "Welcome" : "Home"}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Welcome" component={WelcomeRoute} />
        <Stack.Screen
          name="NotificationAccess"
          component={NotificationAccessRoute}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Home" component={HomeRoute} />
        <Stack.Screen
          name="Timer"
          component={TimerRoute}
          options={{ animation: "fade" }}
        />
        <Stack.Screen name="LockList" component={LockListRoute} />
        <Stack.Screen name="Schedules" component={SchedulesRoute} />
        <Stack.Screen name="ScheduleEditor" component={ScheduleEditorRoute} />
        {/* A full-screen back swipe would capture slides across the chart. */}
        <Stack.Screen
          name="Insights"
          component={InsightsRoute}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsRoute} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
