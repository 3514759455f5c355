import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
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
  const [isPastedTextInvalid, setIsPastedTextInvalid] = useState(false);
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

  function openPastedLink(): void {
    if (parseInviteLink(pastedText)) {
      navigation.replace("Join", { link: pastedText });
    } else {
      setIsPastedTextInvalid(true);
    }
  }

  function handleChangeText(text: string): void {
    setPastedText(text);
    setIsPastedTextInvalid(false);
  }

  return (
    <Screen
      title={t("scan.title")}
      footer={
        pastedText !== "" && (
          <Button label={t("scan.submit")} onPress={openPastedLink} />
        )
      }
    >
      <CameraPane onScan={handleScan} />
      <TextField
        label={t("scan.linkLabel")}
        icon="link-variant"
        value={pastedText}
        errorMessage={isPastedTextInvalid ? t("scan.invalid") : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={handleChangeText}
        onSubmitEditing={openPastedLink}
      />
    </Screen>
  );
}
