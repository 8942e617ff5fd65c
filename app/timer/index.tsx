import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";

import { gradients } from "@/constants/theme";
import type { RouteProps } from "@/hooks/routes";
import { useStoreDispatch, useStoreSelector } from "@/hooks/use-store";
import { selectSitSummary } from "@/store/selectors";
import { clearEndedSit } from "@/store/slices/sit-slice";
import { sendSitEvent } from "@/store/thunks/sit";

import { RunningSit } from "./running-sit";
import { SitSetup } from "./sit-setup";
import { SitSummary } from "./sit-summary";

/** Shows the current phase of a sit: set-up, running or summary. */
export function TimerRoute({
  navigation,
  route,
}: RouteProps<"Timer">): ReactElement {
  const dispatch = useStoreDispatch();
  const hasBegun = useStoreSelector((state) => state.sit.state !== null);
  const summary = useStoreSelector(selectSitSummary);
  const isRunning = hasBegun && summary === null;

  useEffect(() => {
    navigation.setOptions({
      gestureEnabled: !isRunning,
      autoHideHomeIndicator: isRunning,
    });
  }, [isRunning, navigation]);

  // A sit never continues without its screen.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () =>
        dispatch(sendSitEvent({ type: "endEarly" })),
      ),
    [dispatch, navigation],
  );

  useEffect(() => {
    return () => {
      dispatch(clearEndedSit());
    };
  }, [dispatch]);

  return (
    <LinearGradient colors={gradients.sit} style={styles.background}>
      {!hasBegun && (
        <SitSetup purpose={route.params.purpose} onCancel={navigation.goBack} />
      )}
      {isRunning && <RunningSit />}
      {summary && <SitSummary {...summary} onDone={navigation.popToTop} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
