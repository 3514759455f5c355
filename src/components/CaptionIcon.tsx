import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getMaxFontScale, typeScale } from "../app/typography";
import { Icon } from "./Icon";

/** Stays centred on the first line of the caption beside it at every font size. */
export function CaptionIcon(props: ComponentProps<typeof Icon>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = typeScale.caption;
  const height = lineHeight * Math.min(fontScale, getMaxFontScale(fontSize));
  return (
    <View style={[styles.line, { height }]}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "center" },
});
