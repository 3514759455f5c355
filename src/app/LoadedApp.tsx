import { Provider, useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { createAtomStore } from "../atoms/runtimeAtoms";
import { settingsAtom } from "../atoms/stateAtoms";
import { MessageSnackbar } from "../components/MessageSnackbar";
import type { Runtime } from "../core/state/createRuntime";
import { AppNavigation, type NavigationRef } from "../navigation/AppNavigation";
import { AppThemeProvider } from "./AppThemeProvider";
import { ErrorBoundary } from "./ErrorBoundary";

interface LoadedAppProps {
  runtime: Runtime;
  navigationRef: NavigationRef;
}

export function LoadedApp({
  runtime,
  navigationRef,
}: LoadedAppProps): ReactElement {
  const [store] = useState(() => createAtomStore(runtime));
  const settings = useAtomValue(settingsAtom, { store });

  return (
    <Provider store={store}>
      <I18nextProvider i18n={runtime.i18n}>
        <AppThemeProvider setting={settings.theme}>
          <ErrorBoundary>
            <AppNavigation navigationRef={navigationRef} />
            <MessageSnackbar />
          </ErrorBoundary>
        </AppThemeProvider>
      </I18nextProvider>
    </Provider>
  );
}
