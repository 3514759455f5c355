import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { occurrencesAtom } from "../../../atoms/stateAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { Sheet } from "../../../components/Sheet";
import { formatRelativeDate } from "../../../core/i18n/format";
import {
  getOccurrenceId,
  isArrivalUnconfirmed,
} from "../../../core/occurrence/occurrenceSelectors";
import type { DaySummary } from "../../../core/statistics/summarizeRecords";
import type { HistoryRecord } from "../../../models/HistoryRecord";
import { ArrivalQuestion } from "../../morning/components/ArrivalQuestion";
import { RecordRow } from "./RecordRow";

interface DayListProps {
  days: DaySummary[];
  header?: ReactNode;
  footer?: ReactNode;
}

/** The latest day first. An unconfirmed arrival can be answered until it is archived. */
export function DayList({ days, header, footer }: DayListProps): ReactElement {
  const { t } = useTranslation();
  const today = useAtomValue(todayAtom);
  const unconfirmed =
    useAtomValue(occurrencesAtom).filter(isArrivalUnconfirmed);
  const [questionId, setQuestionId] = useState<string | null>(null);
  const questionOccurrence = unconfirmed.find(({ id }) => id === questionId);

  function renderRecord(record: HistoryRecord): ReactElement {
    const recordId = getOccurrenceId(record);
    const canConfirm = unconfirmed.some(({ id }) => id === recordId);
    return (
      <RecordRow
        key={recordId}
        record={record}
        onPress={canConfirm ? () => setQuestionId(recordId) : undefined}
      />
    );
  }

  function renderDay({ item }: { item: DaySummary }): ReactElement {
    return (
      <View style={styles.section}>
        <SectionLabel>{formatRelativeDate(t, item.date, today)}</SectionLabel>
        <RowGroup>{item.records.map(renderRecord)}</RowGroup>
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={[...days].reverse()}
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
          <ArrivalQuestion occurrence={questionOccurrence} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
});
