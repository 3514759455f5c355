import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { RadioList } from "../../../components/RadioList";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { SwitchRow } from "../../../components/SwitchRow";
import {
  type HolidayRegion,
  MUNICIPAL_HOLIDAYS_BY_STATE,
  restrictHolidayRegion,
  SCHOOL_GROUPS_BY_STATE,
} from "../../../core/holidays/holidayRegion";
import {
  formatHolidayName,
  MUNICIPAL_HOLIDAY_NAMES,
} from "../../../core/holidays/publicHolidays";
import type { MunicipalHoliday } from "../../../models/Place";
import { FederalStateSheet } from "./FederalStateSheet";

interface HolidayRegionFieldsProps {
  value: HolidayRegion;
  onChange: (region: HolidayRegion) => void;
}

/** The federal state, with municipal holidays and school groups only where the state has them. */
export function HolidayRegionFields({
  value,
  onChange,
}: HolidayRegionFieldsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [isChoosingState, setIsChoosingState] = useState(false);
  const { federalState, municipalHolidays, schoolGroup } =
    restrictHolidayRegion(value);
  const offeredHolidays =
    federalState && MUNICIPAL_HOLIDAYS_BY_STATE[federalState];
  const offeredGroups = federalState && SCHOOL_GROUPS_BY_STATE[federalState];

  function changeRegion(changes: Partial<HolidayRegion>): void {
    onChange(restrictHolidayRegion({ ...value, ...changes }));
  }

  function changeHoliday(holiday: MunicipalHoliday, isSilent: boolean): void {
    const otherHolidays = municipalHolidays.filter(
      (other) => other !== holiday,
    );
    changeRegion({
      municipalHolidays: isSilent ? [...otherHolidays, holiday] : otherHolidays,
    });
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="map-outline"
          label={t("holidayRegion.federalState")}
          value={
            federalState
              ? t(`federalState.${federalState}`)
              : t("holidayRegion.choose")
          }
          description={t("holidayRegion.federalStateHint")}
          onPress={() => setIsChoosingState(true)}
        />
        {offeredHolidays?.map((holiday) => (
          <SwitchRow
            key={holiday}
            icon="bell-off-outline"
            label={formatHolidayName(
              MUNICIPAL_HOLIDAY_NAMES[holiday],
              i18n.language,
            )}
            description={t("holidayRegion.municipalHolidayHint")}
            value={municipalHolidays.includes(holiday)}
            onChange={(isSilent) => changeHoliday(holiday, isSilent)}
          />
        ))}
      </RowGroup>
      {offeredGroups && (
        <>
          <SectionLabel>{t("holidayRegion.schoolHolidays")}</SectionLabel>
          <RadioList
            label={t("holidayRegion.schoolHolidays")}
            options={offeredGroups.map((group) => ({
              value: group,
              label: t(`holidayRegion.schoolGroup.${group}`),
            }))}
            value={schoolGroup}
            onChange={(group) => changeRegion({ schoolGroup: group })}
          />
        </>
      )}
      {isChoosingState && (
        <FederalStateSheet
          value={value}
          onChange={onChange}
          onClose={() => setIsChoosingState(false)}
        />
      )}
    </>
  );
}
