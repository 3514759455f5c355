import { type ReactElement, type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Screen } from "../../../components/Screen";
import { useBackPress } from "../../../hooks/useBackPress";

interface AlarmLayoutProps {
  title: string;
  /** What a screen reader says after the title when the alarm appears. */
  announcement: string;
  titleVariant: "display" | "headline";
  color: string;
  backgroundColor: string;
  header?: ReactNode;
  emblem: ReactNode;
  /** Below the title. */
  children: ReactNode;
  /** Above the footer; it scrolls with the content. */
  details?: ReactNode;
  footer: ReactNode;
}

function ignoreBackPress(): void {}

/** A full screen without a way back. */
export function AlarmLayout({
  title,
  announcement,
  titleVariant,
  color,
  backgroundColor,
  header,
  emblem,
  children,
  details,
  footer,
}: AlarmLayoutProps): ReactElement {
  useBackPress(true, ignoreBackPress);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title} ${announcement}`);
  }, [announcement, title]);

  return (
    <Screen
      backgroundColor={backgroundColor}
      footer={footer}
      contentStyle={styles.content}
    >
      {header}
      <View style={styles.main}>
        {emblem}
        <AppText
          role="heading"
          variant={titleVariant}
          color={color}
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
        {children}
      </View>
      {details}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: 0 },
  main: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { marginTop: spacing.sm },
});
