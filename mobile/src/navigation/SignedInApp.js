import { useEffect } from "react";
import { useLook } from "../context/LookContext";
import { useClient, useRow } from "../context/RecordsContext";
import { RecordsProvider } from "../context/RecordsProvider";
import { useSession } from "../context/SessionContext";
import { SpellingProvider } from "../context/SpellingProvider";
import { useWorkspace, WorkspaceProvider } from "../context/WorkspaceContext";
import { deviceTimeZone } from "../device/timeZone";
import { useStored } from "../hooks/useStored";
import DeletionWatcher from "../screens/accounts/DeletionWatcher";
import FirstSync from "../screens/accounts/FirstSync";
import GetStarted from "../screens/accounts/GetStarted";
import RootStack from "./RootStack";

/** The server words mail and times reminders by the device that was opened last. */
const useProfileOfDevice = (ready) => {
  const client = useClient();
  const { language } = useLook();
  useEffect(() => {
    const user = client.view.get("users", client.user.id);
    const timeZone = deviceTimeZone();
    if (!user || (user.language === language && user.timeZone === timeZone)) return;
    client.run("editProfile", { language, timeZone }).catch(() => {});
  }, [client, language, ready]);
};

function Screens() {
  const { id } = useClient().user;
  const user = useRow("users", id);
  const { workspaces } = useWorkspace();
  const [postponed, setPostponed] = useStored(`postponedStart/${id}`);
  useProfileOfDevice(Boolean(user));

  if (!user || postponed === undefined) return <FirstSync />;
  const isNew = !user.displayName && !workspaces.length && !postponed;
  return isNew ? <GetStarted onPostpone={() => setPostponed(true)} /> : <RootStack />;
}

/** Opens the user's records, and chooses between getting started and the app itself. */
export default function SignedInApp() {
  const { session } = useSession();
  return (
    <RecordsProvider key={session.token}>
      <DeletionWatcher />
      <WorkspaceProvider>
        <SpellingProvider>
          <Screens />
        </SpellingProvider>
      </WorkspaceProvider>
    </RecordsProvider>
  );
}
