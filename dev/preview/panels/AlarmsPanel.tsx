import type { ReactElement } from "react";

import { formatDate } from "../../../src/core/i18n/format";
import {
  getBerlinDate,
  getBerlinTime,
} from "../../../src/core/time/berlinTime";
import { ActionButton, ControlRow, Item, Note } from "../controls/controls";
import type { PanelDefinition, PanelProps } from "../controls/PanelDefinition";

const LISTED_ITEM_COUNT = 2;

function AlarmsPanel({ phone: { device, runtime } }: PanelProps): ReactElement {
  const { alarms, clock, links, notifications, speech, widgets } = device;
  const nowMs = clock.getNowMs();
  const upcomingAlarms =
    alarms.getSchedule()?.alarms.filter(({ startAtMs }) => startAtMs > nowMs) ??
    [];
  const widgetEntries = widgets.getSnapshot()?.entries ?? [];
  const widgetEntry =
    widgetEntries.findLast(({ startAtMs }) => startAtMs <= nowMs) ??
    widgetEntries.at(0);

  return (
    <>
      {alarms
        .getRingingAlarms()
        .map(({ id, title, body, volume, isDismissible }) => (
          <Item
            key={id}
            isHighlighted
            title={`Ringing (${volume}): ${title}`}
            text={body}
          >
            <ControlRow>
              <ActionButton
                label="Snooze"
                onClick={() => alarms.snoozeFromNotification(id)}
              />
              {isDismissible && (
                <ActionButton
                  label="Dismiss"
                  onClick={() => alarms.dismissFromNotification(id)}
                />
              )}
            </ControlRow>
          </Item>
        ))}
      <Note>
        {upcomingAlarms.length} alarms and {notifications.getScheduled().length}{" "}
        notifications are scheduled.
      </Note>
      {upcomingAlarms
        .slice(0, LISTED_ITEM_COUNT)
        .map(({ id, startAtMs, title }) => (
          <Item
            key={id}
            title={`${getBerlinTime(startAtMs)} · ${formatDate(runtime.i18n.t, getBerlinDate(startAtMs))}`}
            text={title}
          />
        ))}
      {notifications.delivered.length > 0 && <Note>Latest notifications</Note>}
      {notifications.delivered
        .slice(-LISTED_ITEM_COUNT)
        .reverse()
        .map(({ title, body, link, action }, index) => (
          <Item key={index} title={title} text={body}>
            <ControlRow>
              <ActionButton
                label="Open"
                onClick={() => links.deliverLink(link)}
              />
              {action && (
                <ActionButton
                  label={action.label}
                  onClick={() => links.deliverLink(action.link)}
                />
              )}
            </ControlRow>
          </Item>
        ))}
      {widgetEntry && (
        <>
          <Note>Widget and watch</Note>
          <Item
            title={widgetEntry.title}
            text={[
              `${widgetEntry.caption} ${widgetEntry.timeText}`.trim(),
              widgetEntry.bufferText,
              widgetEntry.detailText,
            ]
              .filter(Boolean)
              .join("\n")}
          />
        </>
      )}
      {speech.spokenTexts.length > 0 && (
        <Note>Read aloud: “{speech.spokenTexts.at(-1)}”</Note>
      )}
    </>
  );
}

export const panel: PanelDefinition = {
  title: "Alarms, notifications and widget",
  sortIndex: 40,
  Component: AlarmsPanel,
};
