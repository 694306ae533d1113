/** A phone has no page around the app. Its views follow the root view's `direction`. */
export const describePage = () => {};

export const directionProps = (direction) => ({ style: { flex: 1, direction } });

/** React Native mirrors "left" in a right-to-left view. */
export const textStart = () => "left";
