import { useWindowDimensions } from "react-native";

/**
 * `wide`: the tabs are a side rail. `split`: a list and its detail are side by side.
 * `largeText`: the system font scale leaves no room for two columns of text.
 */
export const useLayout = () => {
  const { width, fontScale } = useWindowDimensions();
  return { wide: width >= 768, split: width >= 1100, largeText: width / fontScale < 260 };
};
