import { createContext, useContext, useEffect, useEffectEvent, useState } from "react";
import Loading from "../components/Common/Loading";
import { storage } from "../device/storage";
import { useFeedback } from "../hooks/useFeedback";
import { createDraftStore } from "../services/drafts/draftStore";
import { recoverPendingPhotos } from "../services/drafts/recoverPendingPhotos";
import { useClient } from "./RecordsContext";

const DraftsContext = createContext(null);

const openStore = async (store) => {
  await store.open();
  await recoverPendingPhotos(store);
  store.releaseUnusedFiles();
};

/** Loads the drafts before `children` mount, so that a form starts from its draft. */
export function DraftsProvider({ children }) {
  const client = useClient();
  const showError = useEffectEvent(useFeedback().showError);
  const [store] = useState(() => createDraftStore({ client, storage }));
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    openStore(store)
      .catch((error) => showError(error))
      .then(() => setIsOpen(true));
    return store.watchOtherTabs();
  }, [store]);

  return isOpen ? <DraftsContext value={store}>{children}</DraftsContext> : <Loading />;
}

/** The draft store, or null outside the signed-in screens. */
export const useDraftStore = () => useContext(DraftsContext);
