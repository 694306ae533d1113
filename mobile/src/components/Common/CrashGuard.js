import { Component } from "react";
import { useTranslation } from "react-i18next";
import { errorLog, shareErrorLog } from "../../services/errorLog";
import EmptyState from "./EmptyState";
import Lobby from "./Lobby";

function OutdatedApp() {
  const { t } = useTranslation();
  return (
    <Lobby>
      <EmptyState icon="update" title={t("sync.updateApp")} message={t("errors.app_outdated")} />
    </Lobby>
  );
}

function Apology({ onRetry }) {
  const { t } = useTranslation();
  const actions = [
    { label: t("common.retry"), onPress: onRetry },
    { label: t("errorLog.share"), onPress: shareErrorLog },
  ];
  return (
    <Lobby>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t("crash.title")}
        message={t("crash.message")}
        actions={actions}
      />
    </Lobby>
  );
}

/** Shows a way back in when a screen throws, instead of a blank page. */
export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError(error) {
    return { crashed: true, isAppOutdated: error?.code === "app_outdated" };
  }

  componentDidCatch(error) {
    errorLog.record("crash", error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    if (this.state.isAppOutdated) return <OutdatedApp />;
    return <Apology onRetry={() => this.setState({ crashed: false })} />;
  }
}
