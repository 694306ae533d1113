import { createContext, useContext, useEffect, useId, useState } from "react";

const OverlayContext = createContext({ hostIds: [], setHostIds: () => {} });

/**
 * Renders `overlay` in the most recently mounted OverlayHost, or after `children` if there is none.
 * A Modal covers every view outside it.
 */
export function OverlayProvider({ overlay, children }) {
  const [hostIds, setHostIds] = useState([]);
  return (
    <OverlayContext value={{ overlay, hostIds, setHostIds }}>
      {children}
      {hostIds.length === 0 && overlay}
    </OverlayContext>
  );
}

export function OverlayHost() {
  const { overlay, hostIds, setHostIds } = useContext(OverlayContext);
  const hostId = useId();
  useEffect(() => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, setHostIds]);
  return hostIds.at(-1) === hostId ? overlay : null;
}
