import { Suspense, useEffect } from "react";
import Loading from "../components/Common/Loading";
import { useSession } from "../context/SessionContext";
import SignIn from "../screens/accounts/SignIn";
import { preloadScreens, SignedInApp } from "./startup";

export default function Entrance() {
  const { session } = useSession();
  useEffect(() => {
    preloadScreens();
  }, []);

  if (!session) return <SignIn />;
  return (
    <Suspense fallback={<Loading />}>
      <SignedInApp />
    </Suspense>
  );
}
