import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";

interface CardHeadingProps {
  title: string;
  detail: string | null;
  /** For a card that is a button. */
  hasChevron?: boolean;
}

export function CardHeading({
  title,
  detail,
  hasChevron,
}: CardHeadingProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      {detail !== null && (
        <AppText variant="caption" isMuted>
          {detail}
        </AppText>
      )}
      {hasChevron && (
        <Icon name="chevron-right" size={22} color={colors.onSurfaceVariant} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1 },
});
