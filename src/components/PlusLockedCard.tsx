import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { Button } from "./Button";
import { Card } from "./Card";
import { IconTile } from "./IconTile";
import { Row } from "./Row";

interface PlusLockedCardProps {
  title: string;
  message: string;
  onShowPlus: () => void;
}

/** Stands where a Plus feature would be. */
export function PlusLockedCard({
  title,
  message,
  onShowPlus,
}: PlusLockedCardProps): ReactElement {
  const { t } = useTranslation();
  const { tight } = useAppTheme().buffer;
  return (
    <Card style={styles.card}>
      <Row
        leading={
          <IconTile
            icon="star-four-points"
            color={tight.color}
            backgroundColor={tight.container}
          />
        }
        label={title}
        description={message}
      />
      <Button
        variant="tonal"
        size="compact"
        label={t("common.seePlus")}
        onPress={onShowPlus}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.xs },
});
