import { useNavigation } from "@react-navigation/native";
import { useContext } from "react";
import { PlaceContext } from "./Frame";

/** Closes a record's screen, whether it stands on its own or beside a list. */
export const useClose = () => {
  const navigation = useNavigation();
  const inPane = useContext(PlaceContext) === "pane";
  return () => (inPane ? navigation.setParams({ open: undefined }) : navigation.goBack());
};
