import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Footnote } from "../../../components/Footnote";
import { QrCode } from "./QrCode";

/** With its quiet zone it fits into a card on a 320 dp screen. */
const QR_CODE_SIZE = 216;

interface InviteCodeProps {
  link: string;
}

export function InviteCode({ link }: InviteCodeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card isMain style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={t("invite.qrCode")}
          style={styles.quietZone}
        >
          <QrCode text={link} size={QR_CODE_SIZE} />
        </View>
        <AppText isCentered>{t("invite.instruction")}</AppText>
      </Card>
      <Footnote icon="shield-check-outline">{t("invite.validity")}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.md },
  // Scanners expect dark on white, also in the dark theme.
  quietZone: {
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: "white",
  },
});
