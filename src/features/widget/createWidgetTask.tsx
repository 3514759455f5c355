import type { WidgetTaskHandler } from "react-native-android-widget";

import type { Runtime } from "../../core/state/createRuntime";
import {
  buildWidgetSnapshot,
  findCurrentEntry,
} from "../../core/widget/buildWidgetSnapshot";
import { DepartureWidget } from "./DepartureWidget";
import { getWidgetLayout } from "./getWidgetLayout";

/** Draws an Android widget. Native code runs the task whenever the snapshot's current entry changes. */
export function createWidgetTask(
  loadRuntime: () => Promise<Runtime>,
): WidgetTaskHandler {
  return async ({ widgetInfo, renderWidget }) => {
    const { dependencies, dispatcher, i18n } = await loadRuntime();
    const nowMs = dependencies.clock.getNowMs();
    const { entries, steps } = buildWidgetSnapshot(
      dispatcher.getState(),
      i18n,
      nowMs,
    );
    const entry = findCurrentEntry(entries, nowMs);
    if (entry) {
      const props = {
        entry,
        steps,
        layout: getWidgetLayout(widgetInfo.width, widgetInfo.height),
      };
      renderWidget({
        light: <DepartureWidget {...props} isDark={false} />,
        dark: <DepartureWidget {...props} isDark />,
      });
    }
  };
}
