import {
  LOCATION_MAX_AGE_MS,
  type Member,
  type SharedTrip,
} from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../../../app/theme";
import { accountAtom } from "../../../atoms/accountAtoms";
import { nowMsAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { Footnote } from "../../../components/Footnote";
import { RouteMap } from "../../../components/RouteMap";
import { getTripKey } from "../../../core/account/accountSelectors";
import { formatAge } from "../../../core/i18n/format";
import { getInitial } from "./MemberAvatar";

/** A component of its own, since it renders every second. */
function PositionAge({ atMs }: { atMs: number }): ReactElement {
  const { t } = useTranslation();
  const ageMs = useAtomValue(nowMsAtom) - atMs;
  const age = formatAge(t, ageMs);
  return ageMs > LOCATION_MAX_AGE_MS ? (
    <Banner
      tone="warning"
      icon="map-marker-question-outline"
      showsAge
      message={t("sharedTrip.oldPosition", { age })}
    />
  ) : (
    <Footnote icon="lock-outline">
      {t("sharedTrip.encrypted", { age })}
    </Footnote>
  );
}

interface LiveMapProps {
  trip: SharedTrip;
  member: Member;
}

export function LiveMap({ trip, member }: LiveMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { routes, positions } = useAtomValue(accountAtom).verified;
  const route = routes[getTripKey(trip)];
  const position = positions[getTripKey(trip)];

  if (!route) {
    return (
      <Banner
        tone="warning"
        icon="lock-alert-outline"
        message={t("sharedTrip.unreadable")}
      />
    );
  }
  const marker = {
    id: member.id,
    kind: "person",
    label: getInitial(member.displayName),
    color: colors.hero,
  } as const;
  return (
    <>
      <RouteMap
        {...route}
        extraMarkers={
          position ? [{ ...marker, lat: position.lat, lon: position.lon }] : []
        }
      />
      {position ? (
        <PositionAge atMs={position.atMs} />
      ) : (
        <Footnote icon="lock-outline">{t("sharedTrip.noPosition")}</Footnote>
      )}
    </>
  );
}
