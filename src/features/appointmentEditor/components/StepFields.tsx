import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceTiles } from "../../../components/ChoiceTiles";
import { STEP_KIND_ICONS } from "../../../components/icons";
import { MinuteStepper } from "../../../components/MinuteStepper";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { SwitchRow } from "../../../components/SwitchRow";
import { TextField } from "../../../components/TextField";
import { type Step, stepKindSchema } from "../../../models/Step";

const MAX_LABEL_LENGTH = 40;
const MAX_DURATION_MIN = 90;

interface StepFieldsProps {
  step: Step;
  onChange: (step: Step) => void;
}

export function StepFields({ step, onChange }: StepFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t("editor.steps.name")}
        // A sheet renders through a portal, too late to control a text input.
        defaultValue={step.label}
        placeholder={t(`stepKind.${step.kind}`)}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        onChangeText={(label) => onChange({ ...step, label })}
      />
      <RowGroup>
        <MinuteStepper
          label={t("editor.steps.duration")}
          valueMin={step.durationMin}
          minimumMin={1}
          maximumMin={MAX_DURATION_MIN}
          onChange={(durationMin) => onChange({ ...step, durationMin })}
        />
        <SwitchRow
          label={t("editor.steps.optional")}
          description={t("editor.steps.optionalHint")}
          value={step.isOptional}
          onChange={(isOptional) => onChange({ ...step, isOptional })}
        />
      </RowGroup>
      <SectionLabel>{t("editor.steps.picture")}</SectionLabel>
      <ChoiceTiles
        size="iconOnly"
        label={t("editor.steps.picture")}
        options={stepKindSchema.options.map((kind) => ({
          value: kind,
          icon: STEP_KIND_ICONS[kind],
          label: t(`stepKind.${kind}`),
        }))}
        value={step.kind}
        onChange={(kind) => onChange({ ...step, kind })}
      />
    </>
  );
}
