import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../../../app/theme";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import type { HistoryRecord } from "../../../models/HistoryRecord";
import {
  formatOutcome,
  getOutcomeColors,
  OUTCOME_ICONS,
} from "../describeOutcomes";

interface RecordRowProps {
  record: HistoryRecord;
  onPress?: () => void;
}

export function RecordRow({ record, onPress }: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const { outcome, cancelReason } = record;
  const { color, container } = getOutcomeColors(outcome, useAppTheme());
  const reason = cancelReason ? ` · ${t(`cantGo.reason.${cancelReason}`)}` : "";
  return (
    <Row
      leading={
        <IconTile
          icon={OUTCOME_ICONS[outcome]}
          size={40}
          color={color}
          backgroundColor={container}
        />
      }
      label={record.title}
      value={record.arriveAt}
      description={formatOutcome(t, record) + reason}
      onPress={onPress}
    />
  );
}
