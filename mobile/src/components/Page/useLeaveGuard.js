import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useDiscardGuard } from "../Fields/useDiscardGuard";

/** Asks before the screen closes while `isDirty`, unless `mayLeaveRef.current` is true by then. */
export const useLeaveGuard = (isDirty, mayLeaveRef, discardDraft) => {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardGuard(isDirty, discardDraft);
  usePreventRemove(isDirty, async ({ data }) => {
    if (mayLeaveRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
};
