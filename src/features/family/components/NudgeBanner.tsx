import { atom, useAtom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { getReceivedNudges } from "../../../core/account/accountSelectors";
import { NUDGE_ICONS } from "./NudgeButtons";

/** Not stored, since a nudge expires within minutes. */
const dismissedNudgeIdAtom = atom<string | null>(null);

/** The latest nudge, until it is closed or expires. */
export function NudgeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const nudge = getReceivedNudges(
    useAtomValue(accountAtom),
    useAtomValue(currentMinuteMsAtom),
  ).at(-1);
  const [dismissedId, setDismissedId] = useAtom(dismissedNudgeIdAtom);

  if (!nudge || nudge.id === dismissedId) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={NUDGE_ICONS[nudge.kind]}
      title={t(`nudge.received.${nudge.kind}`, { name: nudge.senderName })}
      onDismiss={() => setDismissedId(nudge.id)}
    />
  );
}
