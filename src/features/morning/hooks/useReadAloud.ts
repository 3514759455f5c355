import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { settingsAtom } from "../../../atoms/stateAtoms";
import { useAsyncAction } from "../../../hooks/useAsyncAction";

/** Returns a function that speaks the current text. With the setting on, each new `topic` does so by itself. */
export function useReadAloud(
  topic: string,
  getText: (nowMs: number) => string,
): () => void {
  const { i18n } = useTranslation();
  const { clock, speech } = useRuntime().dependencies;
  const { readsStepsAloud } = useAtomValue(settingsAtom);
  const { runAction } = useAsyncAction();
  const readAloud = () =>
    runAction(() => speech.speakText(getText(clock.getNowMs()), i18n.language));
  const announceTopic = useEffectEvent(readAloud);
  const stopSpeaking = useEffectEvent(() =>
    runAction(() => speech.stopSpeaking()),
  );

  useEffect(() => {
    if (readsStepsAloud) {
      void announceTopic();
    }
    return () => {
      void stopSpeaking();
    };
  }, [readsStepsAloud, topic]);

  return readAloud;
}
