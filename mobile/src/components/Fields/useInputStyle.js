import { StyleSheet } from "react-native";
import { useLook } from "../../context/LookContext";
import { CONTROL_HEIGHT, RADIUS } from "../../styles/theme";
import { TYPE } from "../Common/Text";

export const useInputStyle = (error) => {
  const { colors, direction } = useLook();
  const look = {
    color: colors.text,
    backgroundColor: colors.card,
    borderColor: error ? colors.danger : colors.inputEdge,
    outlineColor: error ? colors.danger : colors.link,
    textAlign: direction === "rtl" ? "right" : "left",
  };
  return [styles.input, look];
};

const styles = StyleSheet.create({
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontFamily: TYPE.body.fontFamily,
    fontSize: 17,
  },
});
