import { CommonActions, StackRouter } from "@react-navigation/native";
import { getScreenId, popToOpenRecord } from "../src/navigation/stackRouter";

const routeNames = ["Task", "Item"];
const options = { routeNames, routeParamList: {}, routeGetIdList: { Task: getScreenId } };
const routes = [
  { key: "task", name: "Task", params: { id: "filter" } },
  { key: "item", name: "Item", params: { id: "furnace" } },
];

const navigateToTask = (id) => {
  const state = { routeNames, routes, index: 1, preloadedRoutes: [] };
  const action = CommonActions.navigate("Task", { id });
  const nextState = popToOpenRecord(StackRouter({})).getStateForAction(state, action, options);
  return nextState.routes.map(getScreenId);
};

test("navigating to an open record pops back to it", () => {
  expect(navigateToTask("filter")).toEqual(["filter"]);
});

test("navigating to another record pushes it", () => {
  expect(navigateToTask("flush")).toEqual(["filter", "furnace", "flush"]);
});
