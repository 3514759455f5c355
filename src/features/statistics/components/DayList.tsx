import { FlashList, useMappingHelper } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { unconfirmedArrivalsAtom } from "../../../atoms/morningAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { Sheet } from "../../../components/Sheet";
import { formatRelativeDate } from "../../../core/i18n/format";
import { getOccurrenceId } from "../../../core/occurrence/occurrenceSelectors";
import type { DaySummary } from "../../../core/statistics/summarizeRecords";
import type { HistoryRecord } from "../../../models/HistoryRecord";
import { ArrivalQuestion } from "../../morning/components/ArrivalQuestion";
import { RecordRow } from "./RecordRow";

interface DayListProps {
  days: DaySummary[];
  header?: ReactNode;
  footer?: ReactNode;
}

interface DaySectionProps {
  day: DaySummary;
  onConfirm: (occurrenceId: string) => void;
}

function DaySection({ day, onConfirm }: DaySectionProps): ReactElement {
  const { t } = useTranslation();
  const { getMappingKey } = useMappingHelper();
  const today = useAtomValue(todayAtom);
  const unconfirmed = useAtomValue(unconfirmedArrivalsAtom);

  function renderRecord(record: HistoryRecord, index: number): ReactElement {
    const recordId = getOccurrenceId(record);
    const canConfirm = unconfirmed.some(({ id }) => id === recordId);
    return (
      <RecordRow
        key={getMappingKey(recordId, index)}
        record={record}
        onPress={canConfirm ? () => onConfirm(recordId) : undefined}
      />
    );
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{formatRelativeDate(t, day.date, today)}</SectionLabel>
      <RowGroup>{day.records.map(renderRecord)}</RowGroup>
    </View>
  );
}

/** The latest day first. An unconfirmed arrival can be answered until it is archived. */
export function DayList({ days, header, footer }: DayListProps): ReactElement {
  const { t } = useTranslation();
  const [questionId, setQuestionId] = useState<string | null>(null);
  const questionOccurrence = useAtomValue(unconfirmedArrivalsAtom).find(
    ({ id }) => id === questionId,
  );
  const reversedDays = useMemo(() => [...days].reverse(), [days]);
  const renderDay = useCallback(
    ({ item }: { item: DaySummary }) => (
      <DaySection day={item} onConfirm={setQuestionId} />
    ),
    [],
  );

  return (
    <>
      <FlashList
        data={reversedDays}
        keyExtractor={({ date }) => date}
        renderItem={renderDay}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          header ? <View style={styles.section}>{header}</View> : null
        }
        ListFooterComponent={
          footer ? <View style={styles.footer}>{footer}</View> : null
        }
        ListEmptyComponent={
          <Banner icon="calendar-blank-outline" message={t("history.empty")} />
        }
      />
      <Sheet
        isVisible={questionOccurrence !== undefined}
        title={t("outcome.question.title")}
        onClose={() => setQuestionId(null)}
      >
        {questionOccurrence && (
          <ArrivalQuestion occurrence={questionOccurrence} isInSheet />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
});
