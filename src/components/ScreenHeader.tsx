import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { AppText } from "./AppText";
import { type IconAction, IconButton } from "./IconButton";

const LEADING_ICONS = {
  back: "arrow-left",
  close: "close",
  collapse: "chevron-down",
} as const;

export type LeadingAction = keyof typeof LEADING_ICONS | "none";

interface ScreenHeaderProps {
  title: string;
  leading: LeadingAction;
  onLeadingPress?: () => void;
  actions?: IconAction[];
}

export function ScreenHeader({
  title,
  leading,
  onLeadingPress,
  actions = [],
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {leading !== "none" && (
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      )}
      <AppText
        role={title ? "heading" : undefined}
        variant="title"
        numberOfLines={2}
        style={[styles.title, leading === "none" && styles.titleAtEdge]}
      >
        {title}
      </AppText>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, marginHorizontal: spacing.xs, marginVertical: spacing.sm },
  titleAtEdge: { marginLeft: spacing.md },
});
