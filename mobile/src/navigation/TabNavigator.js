import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { PlaceContext } from "../components/Page/Frame";
import { TabHeader } from "../components/Page/Header";
import { useWorkspace } from "../context/WorkspaceContext";
import { useLayout } from "../hooks/useLayout";
import { TABS } from "../screens";
import NavBar from "./NavBar";
import Stage from "./Stage";
import { openTab, TABS_BY_KIND } from "./tabs";

const Tab = createBottomTabNavigator();

// A browser's Back retraces every tab. Android's returns to Home, and then leaves the app.
const BACK_BEHAVIOR = Platform.OS === "web" ? "fullHistory" : "initialRoute";

/** A link may name a tab that this workspace lacks: open one that has it, or else Home. */
function TabPage({ route, navigation, children }) {
  const { workspace, workspaces, switchTo } = useWorkspace();
  const focused = useIsFocused();
  const hasTab = ({ kind }) => TABS_BY_KIND[kind].includes(route.name);
  const belongs = hasTab(workspace);
  const otherId = workspaces.find(hasTab)?.id;

  useEffect(() => {
    if (belongs || !navigation.isFocused()) return;
    if (otherId) switchTo(otherId);
    else openTab(navigation, "Home");
  }, [belongs, focused, otherId, switchTo, navigation]);

  return (
    <Stage key={workspace.id}>
      <PlaceContext value="tab">{belongs && children}</PlaceContext>
    </Stage>
  );
}

export default function TabNavigator({ navigation }) {
  const { wide } = useLayout();
  const tabBar = ({ state }) =>
    !wide && <NavBar navigation={navigation} current={state.routeNames[state.index]} />;
  return (
    <SafeAreaView edges={wide ? ["top", "bottom"] : ["top"]} style={styles.fill}>
      <TabHeader />
      <Tab.Navigator
        initialRouteName="Home"
        backBehavior={BACK_BEHAVIOR}
        tabBar={tabBar}
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <TabPage {...props} />}
      >
        {Object.entries(TABS).map(([name, { component }]) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
