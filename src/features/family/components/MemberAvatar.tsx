import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { radii } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { fontFamilies } from "../../../app/typography";
import { membersAtom } from "../../../atoms/accountAtoms";

interface MemberAvatarProps {
  member: { id: string; displayName: string };
  size?: number;
}

export function getInitial(displayName: string): string {
  return ([...displayName][0] ?? "").toUpperCase();
}

/** The colour follows the order of joining, so it is the same on every phone. */
export function MemberAvatar({
  member,
  size = 44,
}: MemberAvatarProps): ReactElement {
  const { colors, buffer } = useAppTheme();
  const memberIndex = useAtomValue(membersAtom).findIndex(
    ({ id }) => id === member.id,
  );
  const primary = {
    container: colors.primaryContainer,
    color: colors.onPrimaryContainer,
  };
  const tertiary = {
    container: colors.tertiaryContainer,
    color: colors.onTertiaryContainer,
  };
  const palette = [primary, tertiary, buffer.tight, buffer.relaxed];
  const { container, color } = palette[memberIndex % palette.length] ?? primary;

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: container },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color, fontSize: size * 0.4 }]}
      >
        {getInitial(member.displayName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  initial: { fontFamily: fontFamilies.bold },
});
