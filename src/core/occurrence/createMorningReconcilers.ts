import type { AppContext, Reconciler } from "../state/Reconciler";
import { createAlarmReconciler } from "./alarms/alarmService";
import { createOnwardConnectionReconciler } from "./trip/createOnwardConnectionReconciler";
import { createRealtimeReconciler } from "./trip/createRealtimeReconciler";
import { createEarlyBoardingReconciler } from "./trip/earlierConnections";

export function createMorningReconcilers(
  context: AppContext,
): Record<string, Reconciler> {
  return {
    alarms: createAlarmReconciler(context),
    earlyBoarding: createEarlyBoardingReconciler(context),
    onwardConnections: createOnwardConnectionReconciler(context),
    realtime: createRealtimeReconciler(context),
  };
}
