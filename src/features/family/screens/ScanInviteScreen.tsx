import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Screen } from "../../../components/Screen";
import { TextField } from "../../../components/TextField";
import { parseInviteLink } from "../../../core/account/inviteLink";
import { useShowMessage } from "../../../hooks/useShowMessage";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { CameraPane } from "../components/CameraPane";

export function ScanInviteScreen({
  navigation,
}: ScreenProps<"ScanInvite">): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useRuntime().dependencies;
  const showMessage = useShowMessage();
  const [pastedText, setPastedText] = useState("");

  const scannedText = useRef<string | null>(null);

  function handleScan(text: string): void {
    // The camera reports a code again for every frame.
    if (text === scannedText.current) {
      return;
    }
    scannedText.current = text;
    if (parseInviteLink(text)) {
      haptics.playFeedback("success");
      navigation.replace("Join", { link: text });
    } else {
      showMessage({ text: t("scan.invalid") });
    }
  }

  function handlePaste(text: string): void {
    setPastedText(text);
    if (parseInviteLink(text)) {
      navigation.replace("Join", { link: text });
    }
  }

  return (
    <Screen title={t("scan.title")}>
      <CameraPane onScan={handleScan} />
      <TextField
        label={t("scan.linkLabel")}
        icon="link-variant"
        value={pastedText}
        errorMessage={
          pastedText && !parseInviteLink(pastedText)
            ? t("scan.invalid")
            : undefined
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={handlePaste}
      />
    </Screen>
  );
}
