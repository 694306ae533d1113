import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import WhenLoaded from "../components/Sync/WhenLoaded";
import { DraftsProvider } from "../context/DraftsContext";
import { useIncomingLink } from "../context/IncomingLinkContext";
import { useLook } from "../context/LookContext";
import { Slot, SlotContext } from "../context/SlotContext";
import { useLayout } from "../hooks/useLayout";
import { SCREENS, SLOTS, TABS } from "../screens";
import NavBar from "./NavBar";
import { getScreenId, popToOpenRecord } from "./stackRouter";
import Stage from "./Stage";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

const pathsOf = (screens) =>
  Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

const LINKING = {
  // The system hands the app only the https links of the host that the build claims.
  prefixes: ["tendbook://", "https://*"],
  config: {
    path: "app",
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
  },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // In a browser, this keeps covered screens laid out. A list without a layout loses its rows.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
};

const TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Tendbook` : "Tendbook"),
};

/** Stands around the whole stack, so the side rail stays while screens open over the tabs. */
function Shell({ state, navigation, children }) {
  const { colors } = useLook();
  const { wide } = useLayout();
  const tabs = state.routes[0].state;
  return (
    <SafeAreaView
      edges={["left", "right"]}
      style={[styles.shell, { backgroundColor: colors.page }]}
    >
      {wide && (
        <NavBar
          rail
          navigation={navigation}
          current={tabs?.routes[tabs.index ?? 0].name ?? "Home"}
        />
      )}
      <View role="main" style={styles.main}>
        {children}
      </View>
      <WhenLoaded>
        <Slot name="background" navigation={navigation} />
      </WhenLoaded>
    </SafeAreaView>
  );
}

export default function RootStack() {
  const { navigator, direction } = useLook();
  const { url } = useIncomingLink();
  const [linking] = useState({ ...LINKING, getInitialURL: () => url });
  return (
    <DraftsProvider>
      <SlotContext value={SLOTS}>
        <NavigationContainer
          theme={navigator}
          direction={direction}
          linking={linking}
          documentTitle={TITLE}
        >
          <Stack.Navigator
            UNSTABLE_router={popToOpenRecord}
            screenOptions={SCREEN_OPTIONS}
            screenLayout={({ children }) => <Stage>{children}</Stage>}
            layout={(props) => <Shell {...props} />}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {Object.entries(SCREENS).map(([name, { component }]) => (
              <Stack.Screen key={name} name={name} component={component} getId={getScreenId} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </SlotContext>
    </DraftsProvider>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: "row" },
  main: { flex: 1 },
});
