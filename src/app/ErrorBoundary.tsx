import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "../components/ErrorState";
import { Screen } from "../components/Screen";

interface ErrorBoundaryProps {
  children: ReactNode;
}

function RenderFailureScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState message={t("app.renderFailed")} onRetry={onRetry} />
    </Screen>
  );
}

/** Replaces screens that throw. The runtime, and with it every alarm, goes on. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (this.state.hasFailed) {
      return (
        <RenderFailureScreen
          onRetry={() => this.setState({ hasFailed: false })}
        />
      );
    }
    return this.props.children;
  }
}
