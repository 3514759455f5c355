import type { ReactElement } from "react";
import { type HexColor, TextWidget } from "react-native-android-widget";

import { fontFamilies } from "../../app/typography";

interface WidgetTextProps {
  text: string;
  color: string;
  weight?: keyof typeof fontFamilies;
  fontSize?: number;
  maxLineCount?: number;
}

/** Ignores the system's font size, which would push the time out of a widget. */
export function WidgetText({
  text,
  color,
  weight = "medium",
  fontSize = 14,
  maxLineCount = 1,
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      allowFontScaling={false}
      maxLines={maxLineCount}
      truncate="END"
      style={{
        color: color as HexColor,
        fontFamily: fontFamilies[weight],
        fontSize,
      }}
    />
  );
}
