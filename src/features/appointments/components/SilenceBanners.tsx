import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { imminentSilentOccurrencesAtom } from "../../../atoms/planningAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { formatRelativeDate } from "../../../core/i18n/format";
import { formatSilence } from "../../../core/planning/planTexts";
import { useRingAnyway } from "../../plan/hooks/useRingAnyway";
import { SILENCE_ICONS } from "../../plan/planIcons";

/** Says that an alarm of today or tomorrow stays silent, while that can still be changed. */
export function SilenceBanners(): ReactElement {
  const { t, i18n } = useTranslation();
  const ringAnyway = useRingAnyway();
  const today = useAtomValue(todayAtom);
  const occurrences = useAtomValue(imminentSilentOccurrencesAtom);
  return (
    <>
      {occurrences.map(
        (occurrence) =>
          occurrence.silence && (
            <Banner
              key={occurrence.id}
              tone="info"
              icon={SILENCE_ICONS[occurrence.silence.reason]}
              title={t("silence.title", {
                date: formatRelativeDate(t, occurrence.date, today),
              })}
              message={t("silence.message", {
                reason: formatSilence(i18n, occurrence.silence),
                title: occurrence.title,
              })}
              action={{
                label: t("silence.ringAnyway"),
                onPress: () => ringAnyway(occurrence),
              }}
            />
          ),
      )}
    </>
  );
}
