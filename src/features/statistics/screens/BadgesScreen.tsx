import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { formatFullDate } from "../../../core/i18n/format";
import type { Badge } from "../../../core/statistics/listBadges";
import { BadgeEmblem } from "../components/BadgeEmblem";
import { StatisticsLoader } from "../components/StatisticsLoader";

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation();

  function renderBadge(badge: Badge): ReactElement {
    const { code, earnedDate, goal, progress } = badge;
    const description = t(`badges.description.${code}`);
    return (
      <Row
        key={code}
        leading={<BadgeEmblem badge={badge} size={60} />}
        label={t(`badges.name.${code}`)}
        value={earnedDate ? "" : t("badges.progress", { progress, goal })}
        description={
          earnedDate
            ? `${description}\n${t("badges.earned", { date: formatFullDate(t, earnedDate) })}`
            : description
        }
      />
    );
  }

  function renderSection(label: string, badges: Badge[]): ReactElement | null {
    return badges.length > 0 ? (
      <>
        <SectionLabel>{label}</SectionLabel>
        <RowGroup>{badges.map(renderBadge)}</RowGroup>
      </>
    ) : null;
  }

  return (
    <Screen title={t("badges.title")}>
      <StatisticsLoader>
        {({ badges }) => (
          <>
            {renderSection(
              t("badges.earnedLabel"),
              badges.filter(({ earnedDate }) => earnedDate),
            )}
            {renderSection(
              t("badges.lockedLabel"),
              badges.filter(({ earnedDate }) => !earnedDate),
            )}
          </>
        )}
      </StatisticsLoader>
    </Screen>
  );
}
