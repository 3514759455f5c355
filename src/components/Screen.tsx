import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useScrollToTop } from "@react-navigation/native";
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useRef,
  useState,
} from "react";
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { FAB } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { ContrastingStatusBar } from "./ContrastingStatusBar";
import type { IconAction } from "./IconButton";
import { type LeadingAction, ScreenHeader } from "./ScreenHeader";

/** Shows on every background colour. */
const FOOTER_DIVIDER_COLOR = "rgba(128, 128, 128, 0.3)";

interface ScreenProps {
  children: ReactNode;
  /** Without a title there is no header. */
  title?: string;
  /** `none` on a tab and `back` elsewhere, unless given. */
  leading?: LeadingAction;
  /** Goes back, unless given. */
  onLeadingPress?: () => void;
  actions?: IconAction[];
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Sets the footer off on a card. */
  isFooterRaised?: boolean;
  floatingAction?: IconAction;
  /** False if the content is a list or a map, which then fills the screen without padding. */
  isScrollable?: boolean;
  backgroundColor?: string;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A component of its own, because the hook throws on a screen outside the navigator. */
function ScrollToTopOnTabPress({
  scrollViewRef,
}: {
  scrollViewRef: RefObject<ScrollView | null>;
}): null {
  useScrollToTop(scrollViewRef);
  return null;
}

/** The frame of every screen, which keeps its content inside the safe area. */
export function Screen({
  children,
  title,
  leading,
  onLeadingPress,
  actions,
  footer,
  isFooterRaised,
  floatingAction,
  isScrollable = true,
  backgroundColor,
  contentStyle,
}: ScreenProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isContentCutOff = contentHeight > viewportHeight + spacing.lg;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: backgroundColor ?? colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isTab && <ScrollToTopOnTabPress scrollViewRef={scrollViewRef} />}
      {backgroundColor && (
        <ContrastingStatusBar backgroundColor={backgroundColor} />
      )}
      {title !== undefined && (
        <ScreenHeader
          title={title}
          leading={leading ?? (isTab ? "none" : "back")}
          onLeadingPress={onLeadingPress}
          actions={actions}
        />
      )}
      <View style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) =>
              setViewportHeight(nativeEvent.layout.height)
            }
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[
              styles.scrollContent,
              {
                paddingBottom:
                  contentBottomInset +
                  (floatingAction ? sizes.floatingActionClearance : spacing.lg),
              },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View
            style={[
              styles.fill,
              { paddingBottom: contentBottomInset },
              contentStyle,
            ]}
          >
            {children}
          </View>
        )}
        {footer && !isFooterRaised && isScrollable && isContentCutOff ? (
          <View style={styles.footerDivider} />
        ) : null}
        {floatingAction && (
          <FAB
            icon={floatingAction.icon}
            // The dark theme's default is the colour of the main card.
            color={dark ? colors.onPrimary : undefined}
            accessibilityLabel={floatingAction.label}
            onPress={() => floatingAction.onPress()}
            style={[
              styles.floatingAction,
              { bottom: contentBottomInset + spacing.lg },
              dark && { backgroundColor: colors.primary },
            ]}
          />
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(bottomInset, spacing.sm) + spacing.sm },
            isFooterRaised && {
              backgroundColor: colors.surface,
              // Sets it off from a card that scrolls beneath it.
              boxShadow: `0 -1px 0 ${colors.outlineVariant}, 0 -4px 12px rgba(0, 0, 0, 0.06)`,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  floatingAction: { position: "absolute", right: spacing.lg },
  footerDivider: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    height: 1,
    backgroundColor: FOOTER_DIVIDER_COLOR,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
