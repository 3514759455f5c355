import type { SourcesResponse } from "@startklar/api-schema/public";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { Footnote } from "../../../components/Footnote";
import type { IconName } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { Skeleton } from "../../../components/Skeleton";
import { formatFullDate } from "../../../core/i18n/format";
import type { Runtime } from "../../../core/state/createRuntime";
import { useAsyncValue } from "../../../hooks/useAsyncValue";

const CREDIT_ICONS = {
  timetable: "bus-clock",
  realtime: "access-point",
  places: "magnify",
  federalStates: "map-outline",
  weather: "weather-partly-cloudy",
  schoolHolidays: "beach",
  towns: "city-variant-outline",
  font: "format-font",
  icons: "shape-outline",
} satisfies Record<string, IconName>;

interface Credit {
  kind: keyof typeof CREDIT_ICONS;
  text: string;
}

function loadSources({ dependencies }: Runtime): Promise<SourcesResponse> {
  return dependencies.publicApi.getSources();
}

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    value: sources,
    isLoading,
    reload,
  } = useAsyncValue(loadSources, undefined);
  const bundledCredits: Credit[] = [
    { kind: "towns", text: t("credits.towns") },
    { kind: "font", text: t("credits.font") },
    { kind: "icons", text: t("credits.icons") },
  ];
  // A stored forecast is shown offline too, so its source is named without the server.
  const serverCredits: Credit[] = sources?.credits ?? [
    { kind: "weather", text: t("weather.credit") },
  ];

  function renderCredit({ kind, text }: Credit): ReactElement {
    return (
      <Row
        key={kind + text}
        icon={CREDIT_ICONS[kind]}
        label={t(`credits.kind.${kind}`)}
        description={text}
      />
    );
  }

  return (
    <Screen title={t("credits.title")}>
      <SectionLabel>{t("credits.server")}</SectionLabel>
      {!sources && !isLoading && (
        <Banner
          icon="cloud-off-outline"
          message={t("credits.loadFailed")}
          action={{ label: t("common.retry"), onPress: reload }}
        />
      )}
      {!sources && isLoading ? (
        <Skeleton heights={[240]} />
      ) : (
        <RowGroup>{serverCredits.map(renderCredit)}</RowGroup>
      )}
      {sources && (
        <Footnote icon="calendar-range">
          {t("credits.validity", {
            from: formatFullDate(t, sources.validFrom),
            until: formatFullDate(t, sources.validUntil),
          })}
        </Footnote>
      )}
      <SectionLabel>{t("credits.bundled")}</SectionLabel>
      <RowGroup>{bundledCredits.map(renderCredit)}</RowGroup>
    </Screen>
  );
}
