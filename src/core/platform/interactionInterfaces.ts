import type { Coordinate } from "@startklar/api-schema/public";

import type { Unsubscribe } from "./systemInterfaces";

export interface Speech {
  /** Interrupts what is being spoken. */
  speakText(text: string, languageCode: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: "selection" | "success" | "warning"): void;
}

/** Links from outside the app: invites, notifications and widgets. */
export interface Links {
  getInitialLink(): Promise<string | null>;
  onLink(listener: (link: string) => void): Unsubscribe;
  openExternalLink(link: string): Promise<void>;
}

export interface PickedFile {
  /** Null if the provider does not tell. */
  sizeBytes: number | null;
  readText(): Promise<string>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface MapLine {
  coordinates: Coordinate[];
  color: string;
  isDotted: boolean;
}

export interface MapMarker extends Coordinate {
  id: string;
  /** A stop is a ring with its label beside it, a person a disc with the label inside. */
  kind: "stop" | "pin" | "person";
  label: string;
  color: string;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** The camera shows all of these; a single one at street level. */
  visibleCoordinates: Coordinate[];
  lines: MapLine[];
  markers: MapMarker[];
  isInteractive: boolean;
  isDark: boolean;
  accessibilityLabel: string;
  onPressCoordinate?: (coordinate: Coordinate) => void;
}

/** The camera image fills its parent. */
export interface QrScannerProps {
  onScan: (text: string) => void;
}
