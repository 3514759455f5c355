import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

interface FlexiblePictureProps {
  minSize: number;
  maxSize: number;
  renderPicture: (size: number) => ReactNode;
}

/** A square picture that takes the height that the texts around it leave free. */
export function FlexiblePicture({
  minSize,
  maxSize,
  renderPicture,
}: FlexiblePictureProps): ReactElement {
  const [size, setSize] = useState(minSize);
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setSize(Math.round(nativeEvent.layout.height))
      }
      style={[styles.space, { minHeight: minSize, maxHeight: maxSize }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.picture]}>
        {renderPicture(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1 },
  picture: { alignItems: "center", justifyContent: "center" },
});
