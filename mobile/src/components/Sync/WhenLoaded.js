import { Suspense, use } from "react";
import { useClient, useSyncStatus } from "../../context/RecordsContext";

function AllRows({ children }) {
  const { load } = useClient();
  if (!useSyncStatus(({ isLoaded }) => isLoaded)) use(load());
  return children;
}

/** Mounts `children` once every row is loaded, so that they may read `client.view` directly. */
export default function WhenLoaded({ fallback, children }) {
  return (
    <Suspense fallback={fallback}>
      <AllRows>{children}</AllRows>
    </Suspense>
  );
}
