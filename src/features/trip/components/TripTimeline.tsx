import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Card } from "../../../components/Card";
import { TimelineRow } from "../../../components/TimelineRow";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { buildTimelineRows } from "../buildTimelineRows";

interface TripTimelineProps {
  occurrence: OccurrenceWithPlan;
}

export function TripTimeline({
  occurrence,
}: TripTimelineProps): ReactElement | null {
  const { t } = useTranslation();
  const rows = buildTimelineRows(
    t,
    occurrence,
    useAtomValue(currentMinuteMsAtom),
  );
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card>
      <View>
        {rows.map((row, index) => (
          <TimelineRow key={index} {...row} />
        ))}
      </View>
    </Card>
  );
}
