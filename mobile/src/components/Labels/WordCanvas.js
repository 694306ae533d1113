import { areaAround, offset } from "@tendbook/domain/features/labels/layout.js";
import { Image, StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { Touchable } from "../Common";

/** The share of the height that has no words, since the zoom buttons would cover them. */
const BOTTOM_MARGIN = 0.22;

/** The area that holds all `words`, turned as the widest of them is. */
const findTextArea = (words) => {
  const boxes = words.map(({ box }) => box);
  const widestBox = boxes.reduce((a, b) => (b.width > a.width ? b : a));
  return areaAround(boxes, widestBox.angle, widestBox.height / 2);
};

/** The part of a photo that holds its `words`, upright in `size`, with a checkbox over each word. */
export default function WordCanvas({ uri, imageSize, words, size, selectedWords, onToggle }) {
  const { colors } = useLook();
  const area = findTextArea(words);
  const bottomMargin = BOTTOM_MARGIN * size.height;
  const scale = Math.min(size.width / area.width, (size.height - bottomMargin) / area.height);
  const imageBox = { ...imageSize, x: imageSize.width / 2, y: imageSize.height / 2, angle: 0 };

  // Translated from the centre, since a right-to-left layout would mirror `left`.
  const getPlacement = (box) => {
    const { along, down } = offset(area, box);
    return {
      position: "absolute",
      width: box.width * scale,
      height: box.height * scale,
      transform: [
        { translateX: along * scale },
        { translateY: down * scale - bottomMargin / 2 },
        { rotate: `${box.angle - area.angle}rad` },
      ],
    };
  };

  return (
    <View style={[styles.canvas, size]}>
      <Image aria-hidden source={{ uri }} resizeMethod="scale" style={getPlacement(imageBox)} />
      {words.map((word, index) => {
        const isSelected = selectedWords.includes(word);
        const selectedStyle = { borderWidth: 2, backgroundColor: `${colors.fill}55` };
        return (
          <Touchable
            key={index}
            role="checkbox"
            aria-label={word.text}
            aria-checked={isSelected}
            onPress={() => onToggle(word)}
            style={[
              styles.word,
              { borderColor: colors.fill },
              isSelected && selectedStyle,
              getPlacement(word.box),
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  word: { borderWidth: 1, borderRadius: 3, backgroundColor: "rgba(255, 255, 255, 0.15)" },
});
