import { type ComponentType, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import type { QrScannerProps } from "../../src/core/platform/interactionInterfaces";
import { createEmitter } from "../../src/core/state/createEmitter";

export interface FakeCamera {
  QrScanner: ComponentType<QrScannerProps>;
  /** Holds a QR code in front of the camera. Only an open scanner sees it. */
  showQrCode(text: string): void;
}

export function createFakeCamera(): FakeCamera {
  const codes = createEmitter<string>();

  function QrScanner({ onScan }: QrScannerProps): ReactElement {
    useEffect(() => codes.subscribe(onScan), [onScan]);
    return <View style={styles.cameraImage} />;
  }

  return { QrScanner, showQrCode: codes.emit };
}

const styles = StyleSheet.create({
  cameraImage: { flex: 1, backgroundColor: "#3A3A44" },
});
