import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { newBadgesAtom } from "../../../atoms/progressAtoms";
import { Button } from "../../../components/Button";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import { BadgeCelebration } from "./BadgeCelebration";

/** Stays until it is acknowledged, since a badge can be earned with the phone in a bag. */
export function NewBadgesCard(): ReactElement | null {
  const { t } = useTranslation();
  const badges = useAtomValue(newBadgesAtom);
  const dispatchEvent = useDispatchEvent();
  if (badges.length === 0) {
    return null;
  }
  const codes = badges.map(({ code }) => code);
  return (
    <BadgeCelebration badges={badges}>
      <Button
        variant="surface"
        size="compact"
        label={t("badges.acknowledge")}
        onPress={() => dispatchEvent({ type: "badgesCelebrated", codes })}
      />
    </BadgeCelebration>
  );
}
