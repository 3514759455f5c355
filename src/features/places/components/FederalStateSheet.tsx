import { FEDERAL_STATES } from "@startklar/api-schema/public";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RadioList } from "../../../components/RadioList";
import { Sheet } from "../../../components/Sheet";
import {
  type HolidayRegion,
  restrictHolidayRegion,
} from "../../../core/holidays/holidayRegion";

interface FederalStateSheetProps {
  value: HolidayRegion;
  onChange: (region: HolidayRegion) => void;
  onClose: () => void;
}

export function FederalStateSheet({
  value,
  onChange,
  onClose,
}: FederalStateSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t("holidayRegion.federalState");
  const options = FEDERAL_STATES.map((code) => ({
    value: code,
    label: t(`federalState.${code}`),
  })).sort((first, second) => first.label.localeCompare(second.label));

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <RadioList
        label={title}
        options={options}
        value={value.federalState}
        onChange={(federalState) => {
          onClose();
          onChange(restrictHolidayRegion({ ...value, federalState }));
        }}
      />
    </Sheet>
  );
}
