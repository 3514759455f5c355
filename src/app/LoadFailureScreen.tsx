import { type ReactElement, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { FieldError } from "../components/FieldError";
import { Screen } from "../components/Screen";
import { createI18n, selectLanguage } from "../core/i18n/createI18n";
import type { AppDependencies } from "../core/platform/AppDependencies";
import { StoredDataError } from "../core/storage/stateStorage";
import { AppThemeProvider } from "./AppThemeProvider";

interface LoadFailureScreenProps {
  dependencies: AppDependencies;
  error: unknown;
  onRetry: () => void;
}

/** Stands in for the whole app while the stored data is unusable, and writes nothing to it. */
export function LoadFailureScreen({
  dependencies,
  error,
  onRetry,
}: LoadFailureScreenProps): ReactElement {
  const { sharing, storage, systemSettings } = dependencies;
  const [i18n] = useState(() =>
    createI18n(selectLanguage("system", systemSettings.getLanguageCodes())),
  );
  const [exportErrorMessage, setExportErrorMessage] = useState<string>();
  const { t } = i18n;
  const reason = error instanceof StoredDataError ? error.reason : "unreadable";

  async function exportStoredData(): Promise<void> {
    try {
      const entries = await storage.readEntries(await storage.readKeys());
      await sharing.shareJsonFile(
        "startklar-data.json",
        JSON.stringify(entries),
      );
      setExportErrorMessage(undefined);
    } catch {
      setExportErrorMessage(t("common.actionFailed"));
    }
  }

  return (
    <I18nextProvider i18n={i18n}>
      <AppThemeProvider setting="system">
        <Screen>
          <EmptyState
            icon={reason === "newerVersion" ? "update" : "folder-alert"}
            title={t(`app.loadFailure.${reason}.title`)}
            message={t(`app.loadFailure.${reason}.message`)}
            action={{ label: t("common.retry"), onPress: onRetry }}
          >
            {reason === "damaged" && (
              <Button
                variant="text"
                label={t("app.loadFailure.export")}
                onPress={exportStoredData}
              />
            )}
            <FieldError message={exportErrorMessage} />
          </EmptyState>
        </Screen>
      </AppThemeProvider>
    </I18nextProvider>
  );
}
