import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../app/spacing";
import { type AppTheme, useAppTheme } from "../app/theme";
import { useLiveRegionFallback } from "../hooks/useLiveRegionFallback";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { CaptionIcon } from "./CaptionIcon";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";

type BannerTone = "neutral" | "info" | "success" | "warning" | "error";

interface BannerProps {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: BannerTone;
  /** The message changes with the clock, which a screen reader must not announce each time. */
  showsAge?: boolean;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

function getToneColors(
  tone: BannerTone,
  { colors, buffer }: AppTheme,
): { color: string; container: string } {
  return {
    neutral: {
      color: colors.onSurfaceVariant,
      container: colors.surfaceVariant,
    },
    info: {
      color: colors.onPrimaryContainer,
      container: colors.primaryContainer,
    },
    success: buffer.relaxed,
    warning: buffer.tight,
    error: buffer.hurry,
  }[tone];
}

export function Banner({
  icon,
  title,
  message,
  tone = "neutral",
  showsAge,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { color, container } = getToneColors(tone, useAppTheme());
  const isUrgent = tone === "warning" || tone === "error";
  const text = [title, message].filter(Boolean).join(". ");
  const [initialText] = useState(text);
  const announcement = showsAge ? initialText : text;
  useLiveRegionFallback(isUrgent ? announcement : undefined);

  return (
    <View
      aria-live={showsAge ? "off" : "polite"}
      style={[styles.banner, { backgroundColor: container }]}
    >
      <View style={styles.content}>
        <CaptionIcon name={icon} size={20} color={color} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="label" color={color}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="caption" color={color}>
              {message}
            </AppText>
          ) : null}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            iconSize={20}
            label={t("common.close")}
            color={color}
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        )}
      </View>
      {action && (
        <Button
          {...action}
          variant="text"
          size="compact"
          // Grey would read as disabled.
          color={tone === "neutral" ? undefined : color}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action stands beside a short text and below a long one.
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    rowGap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  content: {
    flexDirection: "row",
    gap: spacing.md,
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  dismissButton: {
    marginVertical: -14,
    marginRight: -14,
    marginLeft: -spacing.md,
  },
  action: { marginVertical: -spacing.md },
});
