import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "../../../components/Sheet";
import type { EditorSheetName, SectionProps } from "../SectionProps";
import { OriginChoice } from "./OriginChoice";
import { OriginRules } from "./OriginRules";
import { StepsEditor } from "./StepsEditor";
import { TravelOptions } from "./TravelOptions";
import { WakeOptions } from "./WakeOptions";
import { WeekdayTimes } from "./WeekdayTimes";

const SHEET_CONTENTS: Record<EditorSheetName, ComponentType<SectionProps>> = {
  weekdayTimes: WeekdayTimes,
  origin: OriginChoice,
  originRules: OriginRules,
  steps: StepsEditor,
  wake: WakeOptions,
  travel: TravelOptions,
};

interface EditorSheetProps extends SectionProps {
  name: EditorSheetName;
}

/** Every sheet writes straight into the form, so closing one loses nothing. */
export function EditorSheet({
  name,
  ...sectionProps
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const Content = SHEET_CONTENTS[name];
  return (
    <Sheet
      isVisible
      title={t(`editor.${name}.title`)}
      onClose={() => sectionProps.onOpenSheet(null)}
    >
      <Content {...sectionProps} />
    </Sheet>
  );
}
