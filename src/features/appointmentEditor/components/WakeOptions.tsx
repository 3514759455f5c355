import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { MinuteStepper } from "../../../components/MinuteStepper";
import { RadioList } from "../../../components/RadioList";
import { SectionLabel } from "../../../components/SectionLabel";
import { formatDuration } from "../../../core/i18n/format";
import {
  getWakeLeadMin,
  sumStepDurationsMin,
} from "../../../core/planning/planFormulas";
import { wakeModeSchema } from "../../../models/Appointment";
import { WAKE_MODE_ICONS } from "../../plan/planIcons";
import { DEFAULT_WAKE_OFFSET_MIN } from "../appointmentForm";
import type { SectionProps } from "../SectionProps";

const MAX_WAKE_OFFSET_MIN = 240;

export function WakeOptions({
  draft,
  onChange,
  onOpenSheet,
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const stepsMin = sumStepDurationsMin(draft.steps);

  /** Back at the duration of the steps, the wake time follows them again. */
  function changeLead(leadMin: number): void {
    onChange({
      wakeOffsetMin:
        leadMin > stepsMin
          ? leadMin
          : Math.min(leadMin, DEFAULT_WAKE_OFFSET_MIN),
    });
  }

  return (
    <>
      <RadioList
        label={t("editor.wake.title")}
        options={wakeModeSchema.options.map((mode) => ({
          value: mode,
          icon: WAKE_MODE_ICONS[mode],
          label: t(`editor.wake.${mode}.option`),
          description: t(`editor.wake.${mode}.hint`),
        }))}
        value={draft.wakeMode}
        onChange={(wakeMode) => onChange({ wakeMode })}
      />
      <SectionLabel>{t("editor.wake.offset")}</SectionLabel>
      <Card>
        <MinuteStepper
          isLabelHidden
          label={t("editor.wake.offset")}
          valueMin={getWakeLeadMin(draft)}
          minimumMin={stepsMin}
          maximumMin={MAX_WAKE_OFFSET_MIN}
          incrementMin={5}
          onChange={changeLead}
        />
        {stepsMin > 0 && (
          <AppText variant="caption" isMuted isCentered>
            {t("editor.wake.stepsHint", {
              duration: formatDuration(t, stepsMin),
            })}
          </AppText>
        )}
      </Card>
      <Button label={t("common.done")} onPress={() => onOpenSheet(null)} />
    </>
  );
}
