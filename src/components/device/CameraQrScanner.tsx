import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Camera, CameraType } from "react-native-camera-kit-no-google";

import type { QrScannerProps } from "../../core/platform/interactionInterfaces";

export function CameraQrScanner({ onScan }: QrScannerProps): ReactElement {
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={["qr"]}
      onReadCode={({ nativeEvent }) => onScan(nativeEvent.codeStringValue)}
    />
  );
}
