import { Pressable, StyleSheet } from "react-native";
import { playHaptic } from "../../device/haptics";
import { useAction } from "../../hooks/useAction";

const CHECKABLE_ROLES = ["checkbox", "radio", "switch"];
const SPACE_KEY_ROLES = [...CHECKABLE_ROLES, "tab"];

let lastPressed;

/** In a browser, a double tap's second half can land on the screen that its first half opened. */
const isStray = (event) => {
  const stray = event?.detail > 1 && event.currentTarget !== lastPressed;
  lastPressed = event?.currentTarget;
  return stray;
};

/**
 * Anything that can be tapped. `onPress` may be async: a double tap runs it once, a failure is
 * shown, and `children` may be a function of whether it is still running.
 */
export default function Touchable({
  onPress,
  style,
  disabled,
  tintsOnHover = true,
  children,
  ...props
}) {
  const { run, busy } = useAction(onPress);
  const look = ({ pressed, hovered }) => [
    style,
    hovered && tintsOnHover && styles.hovered,
    pressed && styles.pressed,
    disabled && styles.disabled,
  ];
  const handlePress = (event) => {
    if (isStray(event)) return undefined;
    if (CHECKABLE_ROLES.includes(props.role)) playHaptic("selection");
    return run();
  };
  // react-native-web activates only the "button" role with the space key.
  const handleKeyDown = (event) => {
    if (event.key !== " " || disabled || !SPACE_KEY_ROLES.includes(props.role)) return;
    event.preventDefault();
    if (!event.repeat) run();
  };
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      onKeyDown={handleKeyDown}
      disabled={disabled}
      style={look}
      {...props}
    >
      {typeof children === "function" ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  hovered: { boxShadow: "inset 0 0 0 999px rgba(124, 58, 237, 0.05)" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
