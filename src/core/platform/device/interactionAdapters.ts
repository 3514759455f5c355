import SpeechEngine from "@mhpdev/react-native-speech";
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from "@react-native-documents/picker";
import { Base64, Utf8 } from "crypto-es";
import { trigger } from "react-native-haptic-feedback";
import Share from "react-native-share";

import type { Haptics, Sharing, Speech } from "../interactionInterfaces";

export const deviceSpeech: Speech = {
  async speakText(text, languageCode) {
    await SpeechEngine.stop();
    await SpeechEngine.speak(text, {
      language: languageCode,
      silentMode: "ignore",
    });
  },
  stopSpeaking: () => SpeechEngine.stop(),
};

const HAPTIC_TYPES = {
  selection: "selection",
  success: "notificationSuccess",
  warning: "notificationWarning",
} as const;

export const deviceHaptics: Haptics = {
  playFeedback: (kind) => trigger(HAPTIC_TYPES[kind]),
};

/** `fetch` reads `content:` and `file:` URIs, so the app keeps no copy of the user's data. */
async function readDocument(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareJsonFile(fileName, json) {
    await Share.open({
      urls: [
        `data:application/json;base64,${Base64.stringify(Utf8.parse(json))}`,
      ],
      filenames: [fileName],
      type: "application/json",
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
  async pickFile() {
    try {
      const [{ uri, size }] = await pick();
      return { sizeBytes: size, readText: () => readDocument(uri) };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
