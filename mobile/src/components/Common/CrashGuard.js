import { Component } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "./EmptyState";
import Lobby from "./Lobby";

function Apology({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Lobby>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t("crash.title")}
        message={t("crash.message")}
        actions={[{ label: t("common.retry"), onPress: onRetry }]}
      />
    </Lobby>
  );
}

/** Shows a way back in when a screen throws, instead of a blank page. */
export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <Apology onRetry={() => this.setState({ crashed: false })} />;
  }
}
