import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Inline, Row, Sheet } from "../../components/Common";
import { useFormat } from "../../hooks/useFormat";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export default function HourRow({ hour, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const title = t("reminders.hour");
  const nameOf = (value) => format.time(new Date(2000, 0, 1, value));
  const choose = (value) => {
    setChoosing(false);
    return onChange(value);
  };

  return (
    <>
      <Row
        icon="clock-outline"
        title={title}
        subtitle={nameOf(hour)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={title} onClose={() => setChoosing(false)}>
          <Inline role="radiogroup" aria-label={title}>
            {HOURS.map((value) => (
              <Button
                key={value}
                role="radio"
                aria-checked={value === hour}
                size="small"
                kind={value === hour ? "filled" : "tonal"}
                label={nameOf(value)}
                style={styles.hour}
                onPress={() => choose(value)}
              />
            ))}
          </Inline>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hour: { flexBasis: "30%", flexGrow: 1, paddingHorizontal: 4 } });
