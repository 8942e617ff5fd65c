import Feather from "@expo/vector-icons/Feather";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, View } from "react-native";
import { Provider } from "react-redux";

import { fonts, palette } from "@/constants/theme";
import { ServicesContext, type UiServices } from "@/contexts/services-context";
import { useStoreDispatch, useStoreSelector } from "@/hooks/use-store";
import { createDoorsillStore } from "@/store/create-store";
import { clearEndedSit } from "@/store/slices/sit-slice";
import { startStore } from "@/store/thunks/lifecycle";
import { sendSitEvent } from "@/store/thunks/sit";

import { Navigator } from "./navigator";
import { RenderErrorScreen } from "./render-error-screen";

const FONT_SOURCES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semibold]: Inter_600SemiBold,
  ...Feather.font,
};

function RootContent(): ReactElement | null {
  const dispatch = useStoreDispatch();
  const isStoreLoaded = useStoreSelector((state) => state.status.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = isStoreLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => dispatch(startStore()), [dispatch]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ErrorBoundary
      FallbackComponent={RenderErrorScreen}
      onError={() => dispatch(sendSitEvent({ type: "endEarly" }))}
      onReset={() => dispatch(clearEndedSit())}
    >
      <Navigator />
    </ErrorBoundary>
  );
}

/** The whole app. Each mount is one launch, with its own store. */
export function Root({ services }: { services: UiServices }): ReactElement {
  const [reduxStore] = useState(() => createDoorsillStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={reduxStore}>
        <View style={styles.root}>
          <StatusBar style="light" />
          <RootContent />
        </View>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.base },
});
