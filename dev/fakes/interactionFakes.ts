import type { Widgets } from "../../src/core/platform/alarmInterfaces";
import type {
  Haptics,
  Links,
  PickedFile,
  Sharing,
  Speech,
} from "../../src/core/platform/interactionInterfaces";
import { createEmitter } from "../../src/core/state/createEmitter";
import type { WidgetSnapshot } from "../../src/models/WidgetSnapshot";

export interface FakeWidgets extends Widgets {
  getSnapshot(): WidgetSnapshot | null;
}

export function createFakeWidgets(): FakeWidgets {
  let currentSnapshot: WidgetSnapshot | null = null;
  return {
    getSnapshot: () => currentSnapshot,
    async setSnapshot(snapshot) {
      currentSnapshot = snapshot;
    },
  };
}

export interface FakeSpeech extends Speech {
  readonly spokenTexts: string[];
}

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  return {
    spokenTexts,
    speakText: async (text) => {
      spokenTexts.push(text);
    },
    stopSpeaking: () => Promise.resolve(),
  };
}

export interface FakeHaptics extends Haptics {
  readonly playedKinds: string[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: string[] = [];
  return {
    playedKinds,
    playFeedback: (kind) => {
      playedKinds.push(kind);
    },
  };
}

export interface FakeLinks extends Links {
  initialLink: string | null;
  readonly externalLinks: string[];
  /** Opens the running app by a link. */
  deliverLink(link: string): void;
}

export function createFakeLinks(): FakeLinks {
  const incomingLinks = createEmitter<string>();
  const links: FakeLinks = {
    initialLink: null,
    externalLinks: [],
    getInitialLink: async () => links.initialLink,
    onLink: incomingLinks.subscribe,
    deliverLink: incomingLinks.emit,
    openExternalLink: async (link) => {
      links.externalLinks.push(link);
    },
  };
  return links;
}

export interface FakeSharing extends Sharing {
  readonly sharedTexts: string[];
  readonly sharedFiles: { fileName: string; json: string }[];
  /** What the user picks next; null cancels. */
  fileToPick: PickedFile | null;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedFiles: [],
    fileToPick: null,
    shareText: async (text) => {
      sharing.sharedTexts.push(text);
    },
    shareJsonFile: async (fileName, json) => {
      sharing.sharedFiles.push({ fileName, json });
    },
    pickFile: async () => sharing.fileToPick,
  };
  return sharing;
}
