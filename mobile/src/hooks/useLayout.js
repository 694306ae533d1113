import { useWindowDimensions } from "react-native";

/** `wide`: the tabs are a side rail. `split`: a list and its detail stand side by side. */
export const useLayout = () => {
  const { width } = useWindowDimensions();
  return { wide: width >= 768, split: width >= 1100 };
};
