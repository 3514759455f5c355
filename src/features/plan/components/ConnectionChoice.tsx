import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../../../app/theme";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { BUFFER_LEVEL_ICONS } from "../../../components/icons";
import { RadioList } from "../../../components/RadioList";
import { RowGroup } from "../../../components/RowGroup";
import { Skeleton } from "../../../components/Skeleton";
import { SwitchRow } from "../../../components/SwitchRow";
import { formatBufferMinutes, formatLine } from "../../../core/i18n/format";
import { findDateChange } from "../../../core/planning/appointmentSelectors";
import { isSelfPaced } from "../../../core/planning/connections";
import { listConnectionOptions } from "../../../core/planning/nextConnections";
import {
  buildPlan,
  getBufferLevel,
  getBufferMin,
} from "../../../core/planning/planFormulas";
import { resolveDateRules } from "../../../core/planning/scheduledDays";
import { getBerlinTime } from "../../../core/time/berlinTime";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import type { Appointment } from "../../../models/Appointment";
import type { Connection } from "../../../models/Connection";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";

interface ConnectionChoiceProps {
  appointment: Appointment;
  occurrence: OccurrenceWithPlan;
  onDone: () => void;
}

export function ConnectionChoice({
  appointment,
  occurrence,
  onDone,
}: ConnectionChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { buffer } = useAppTheme();
  const dispatchEvent = useDispatchEvent();
  const { value: connections, isLoading } = useAsyncValue(
    listConnectionOptions,
    occurrence,
  );
  const { appointmentId, arriveByMs, date, plan } = occurrence;
  const plannedDepartAt = getBerlinTime(plan.connection.departureAtMs);
  const hasChoice = resolveDateRules(appointment, date).departAt !== null;
  const hasDateChoice = Boolean(findDateChange(appointment, date)?.departAt);
  const [isForEveryDate, setIsForEveryDate] = useState(
    hasChoice && !hasDateChoice,
  );

  function dispatchChoice(
    departAt: string | null,
    appliesToEveryDate: boolean,
  ): Promise<boolean> {
    return dispatchEvent(
      appliesToEveryDate
        ? { type: "departurePreferred", appointmentId, date, departAt }
        : { type: "dateChanged", appointmentId, date, changes: { departAt } },
    );
  }

  async function saveChoice(
    departAt: string | null,
    appliesToEveryDate: boolean,
  ): Promise<void> {
    if (await dispatchChoice(departAt, appliesToEveryDate)) {
      onDone();
    }
  }

  /** Applies at once to a connection that is already chosen. */
  async function changeScope(appliesToEveryDate: boolean): Promise<void> {
    setIsForEveryDate(appliesToEveryDate);
    if (!hasChoice) {
      return;
    }
    await dispatchChoice(appliesToEveryDate ? plannedDepartAt : null, true);
    if (!appliesToEveryDate) {
      await dispatchChoice(plannedDepartAt, false);
    }
  }

  function buildOption(connection: Connection) {
    const { leaveAtMs, arriveEstimateMs } = buildPlan(connection, plan, 0);
    const bufferMin = getBufferMin(arriveByMs, arriveEstimateMs);
    const level = getBufferLevel(bufferMin);
    const lines = connection.legs
      .filter((leg) => !isSelfPaced(leg))
      .map((leg) => formatLine(t, leg));
    const departAt = getBerlinTime(connection.departureAtMs);
    return {
      value: departAt,
      leading: (
        <Icon name={BUFFER_LEVEL_ICONS[level]} color={buffer[level].color} />
      ),
      label: `${departAt} · ${lines.join(", ")}`,
      description: t("plan.optionLeave", {
        time: getBerlinTime(leaveAtMs),
        buffer: formatBufferMinutes(t, bufferMin),
      }),
    };
  }

  if (isLoading && !connections) {
    return <Skeleton heights={[56, 280]} />;
  }
  if (!connections || connections.length === 0) {
    return (
      <Banner icon="cloud-off-outline" message={t("plan.noConnections")} />
    );
  }
  return (
    <>
      {appointment.oneOffDate === null && (
        <RowGroup>
          <SwitchRow
            label={t("plan.everyTime")}
            description={t("plan.everyTimeHint", {
              time: getBerlinTime(arriveByMs),
            })}
            value={isForEveryDate}
            onChange={changeScope}
          />
        </RowGroup>
      )}
      <RadioList
        label={t("plan.otherConnection")}
        options={connections.map(buildOption)}
        value={plannedDepartAt}
        onChange={(departAt) => saveChoice(departAt, isForEveryDate)}
      />
      {hasChoice && (
        <Button
          variant="text"
          label={t("plan.useProposal")}
          onPress={() => saveChoice(null, !hasDateChoice)}
        />
      )}
    </>
  );
}
