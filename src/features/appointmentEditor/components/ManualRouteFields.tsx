import type { TransitMode } from "@startklar/api-schema/public";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceTiles } from "../../../components/ChoiceTiles";
import { LEG_MODE_ICONS } from "../../../components/icons";
import { MinuteStepper } from "../../../components/MinuteStepper";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { TextField } from "../../../components/TextField";
import { ManualRides, type ManualRouteProps } from "./ManualRides";

const VEHICLES: TransitMode[] = ["bus", "tram", "regional", "ferry"];
const TEXT_FIELDS = [
  { name: "routeName", maxLength: 12 },
  { name: "fromStopName", maxLength: 60 },
  { name: "toStopName", maxLength: 60 },
] as const;

/** A line that the timetable lacks, such as a school bus. Only its times are required. */
export function ManualRouteFields({
  route,
  onChange,
}: ManualRouteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ManualRides route={route} onChange={onChange} />
      <RowGroup>
        <MinuteStepper
          label={t("editor.travel.origin.walk")}
          valueMin={route.walkToStopMin}
          onChange={(walkToStopMin) => onChange({ ...route, walkToStopMin })}
        />
        <MinuteStepper
          label={t("editor.travel.destination.walk")}
          valueMin={route.walkFromStopMin}
          onChange={(walkFromStopMin) =>
            onChange({ ...route, walkFromStopMin })
          }
        />
      </RowGroup>
      <SectionLabel>{t("editor.travel.vehicle")}</SectionLabel>
      <ChoiceTiles
        size="iconOnly"
        label={t("editor.travel.vehicle")}
        options={VEHICLES.map((value) => ({
          value,
          icon: LEG_MODE_ICONS[value],
          label: t(`legMode.${value}`),
        }))}
        value={route.vehicle}
        onChange={(vehicle) => onChange({ ...route, vehicle })}
      />
      {TEXT_FIELDS.map(({ name, maxLength }) => (
        <TextField
          key={name}
          label={t(`editor.travel.${name}`)}
          defaultValue={route[name]}
          maxLength={maxLength}
          returnKeyType="done"
          onChangeText={(text) => onChange({ ...route, [name]: text.trim() })}
        />
      ))}
    </>
  );
}
