import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { placesAtom } from "../../../atoms/stateAtoms";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { RadioList } from "../../../components/RadioList";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { formatWeekday } from "../../../core/i18n/format";
import { findPlace } from "../../../core/places/placeSelectors";
import { useBackPress } from "../../../hooks/useBackPress";
import { toPlaceOption } from "../../places/toPlaceOption";
import {
  changeWeekdayOverride,
  findWeekdayOverride,
} from "../appointmentDraft";
import type { SectionProps } from "../SectionProps";
import { AlternatingOrigin } from "./AlternatingOrigin";

const NO_OVERRIDE = "";

/** Another origin in every second week or on single weekdays, as for a child with two homes. */
export function OriginRules({
  draft,
  onChange,
  onOpenSheet,
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origins = useAtomValue(placesAtom).filter(
    ({ id }) => id !== draft.destinationPlaceId,
  );
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);
  useBackPress(editedWeekday !== null, () => setEditedWeekday(null));
  const [otherOrigin, ...furtherOrigins] = origins
    .filter(({ id }) => id !== draft.originPlaceId)
    .sort(
      (first, second) =>
        Number(second.kind === "home") - Number(first.kind === "home"),
    );
  const addHomeButton = (
    <Button
      variant="tonal"
      size="compact"
      icon="plus"
      label={t("editor.originRules.addHome")}
      onPress={() => navigation.navigate("PlaceEditor", { kind: "home" })}
    />
  );

  if (!otherOrigin) {
    return (
      <>
        <Banner
          icon="home-switch-outline"
          message={t("editor.originRules.needsPlace")}
        />
        {addHomeButton}
      </>
    );
  }
  if (editedWeekday !== null) {
    return (
      <>
        <SectionLabel>{formatWeekday(t, editedWeekday)}</SectionLabel>
        <RadioList
          label={formatWeekday(t, editedWeekday)}
          options={[
            {
              value: NO_OVERRIDE,
              icon: "restore",
              label: t("editor.originRules.asUsual"),
            },
            ...origins.map(toPlaceOption),
          ]}
          value={
            findWeekdayOverride(draft, editedWeekday).originPlaceId ??
            NO_OVERRIDE
          }
          onChange={(placeId) => {
            const originPlaceId = placeId === NO_OVERRIDE ? null : placeId;
            onChange({
              weekdayOverrides: changeWeekdayOverride(draft, editedWeekday, {
                originPlaceId,
              }),
            });
            setEditedWeekday(null);
          }}
        />
      </>
    );
  }
  return (
    <>
      <AlternatingOrigin
        draft={draft}
        onChange={onChange}
        otherOrigins={[otherOrigin, ...furtherOrigins]}
      />
      <SectionLabel>{t("editor.originRules.weekdays")}</SectionLabel>
      <RowGroup>
        {draft.weekdays.map((weekday) => (
          <Row
            key={weekday}
            label={formatWeekday(t, weekday)}
            value={
              findPlace(
                origins,
                findWeekdayOverride(draft, weekday).originPlaceId,
              )?.name ?? t("editor.originRules.asUsual")
            }
            onPress={() => setEditedWeekday(weekday)}
          />
        ))}
      </RowGroup>
      {otherOrigin.kind !== "home" && addHomeButton}
      <Button label={t("common.done")} onPress={() => onOpenSheet(null)} />
    </>
  );
}
