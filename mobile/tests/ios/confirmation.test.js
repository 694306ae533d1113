import { fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { openApp, tours } from "../openApp";

const [{ session }] = tours;

test("a confirmation over a sheet presents no second Modal", async () => {
  await openApp(session, "settings");
  fireEvent.press(screen.getByText(session.user.email));
  fireEvent.changeText(screen.getByLabelText("Your name"), "Sam");
  fireEvent.press(screen.getByLabelText("Close"));
  await screen.findByText("Keep editing");
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
