import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { Platform, StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import Text from "../Common/Text";
import Touchable from "../Common/Touchable";

/** An HH:mm time of day. */
export default function TimeInput({ label, value, onChange, style }) {
  const { scheme } = useLook();
  const moment = new Date(`${useToday()}T${value}:00`);
  const shown = useFormat().time(moment);
  const picker = {
    mode: "time",
    value: moment,
    onValueChange: (event, picked) => onChange(lightFormat(picked, "HH:mm")),
  };

  return Platform.OS === "ios" ? (
    <View style={[style, styles.box]}>
      <DateTimePicker {...picker} display="compact" themeVariant={scheme} aria-label={label} />
    </View>
  ) : (
    <Touchable
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={[style, styles.box]}
    >
      <Text>{shown}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ box: { flexDirection: "row", alignItems: "center" } });
