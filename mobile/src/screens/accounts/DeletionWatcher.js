import { useEffect, useEffectEvent } from "react";
import { useAccountStatus } from "../../hooks/useAccountStatus";
import { useEraseDevice } from "./useEraseDevice";

/** Erases this device when the account has been deleted on another. It draws nothing. */
export default function DeletionWatcher() {
  const { deleted } = useAccountStatus();
  const eraseDevice = useEffectEvent(useEraseDevice());
  useEffect(() => {
    if (deleted) eraseDevice();
  }, [deleted]);
  return null;
}
