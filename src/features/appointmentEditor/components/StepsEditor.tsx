import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { AppText } from "../../../components/AppText";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { formatDuration } from "../../../core/i18n/format";
import { sumStepDurationsMin } from "../../../core/planning/planFormulas";
import { createId } from "../../../core/platform/createId";
import { useBackPress } from "../../../hooks/useBackPress";
import { type StepKind, stepKindSchema } from "../../../models/Step";
import type { SectionProps } from "../SectionProps";
import { buildTemplateStep, insertStep, moveStep } from "../stepTemplates";
import { StepFields } from "./StepFields";
import { StepListRow } from "./StepListRow";
import { StepTemplateChips } from "./StepTemplateChips";

const MAX_STEP_COUNT = 15;

export function StepsEditor({
  draft: { steps },
  onChange,
  onOpenSheet,
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { random } = useRuntime().dependencies;
  const [editedStepId, setEditedStepId] = useState<string | null>(null);
  const editedStep = steps.find(({ id }) => id === editedStepId);
  const offeredKinds = stepKindSchema.options.filter(
    (kind) => kind === "other" || steps.every((step) => step.kind !== kind),
  );
  useBackPress(editedStep !== undefined, () => setEditedStepId(null));

  function addStep(kind: StepKind): void {
    const step = buildTemplateStep(t, kind, createId(random));
    onChange({ steps: insertStep(steps, step) });
    setEditedStepId(kind === "other" ? step.id : null);
  }

  if (editedStep) {
    return (
      <>
        <StepFields
          step={editedStep}
          onChange={(changed) =>
            onChange({
              steps: steps.map((step) =>
                step.id === changed.id ? changed : step,
              ),
            })
          }
        />
        <Button
          variant="destructive"
          size="compact"
          icon="delete-outline"
          label={t("editor.steps.remove")}
          onPress={() =>
            onChange({ steps: steps.filter(({ id }) => id !== editedStep.id) })
          }
        />
        <Button
          label={t("common.done")}
          onPress={() => setEditedStepId(null)}
        />
      </>
    );
  }
  return (
    <>
      {steps.length === 0 ? (
        <Banner icon="format-list-checks" message={t("editor.steps.empty")} />
      ) : (
        <>
          <AppText variant="caption" isMuted style={styles.summary}>
            {t("editor.steps.total", {
              duration: formatDuration(t, sumStepDurationsMin(steps)),
            })}
          </AppText>
          <RowGroup>
            {steps.map((step, index) => (
              <StepListRow
                key={step.id}
                step={step}
                index={index}
                stepCount={steps.length}
                onEdit={() => setEditedStepId(step.id)}
                onMove={(toIndex) =>
                  onChange({ steps: moveStep(steps, step, toIndex) })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {steps.length < MAX_STEP_COUNT ? (
        <>
          <SectionLabel>{t("common.add")}</SectionLabel>
          <StepTemplateChips kinds={offeredKinds} onAdd={addStep} />
        </>
      ) : (
        <Banner
          icon="information-outline"
          message={t("editor.steps.limit", { limit: MAX_STEP_COUNT })}
        />
      )}
      <Button label={t("common.done")} onPress={() => onOpenSheet(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -spacing.sm, marginHorizontal: spacing.sm },
});
