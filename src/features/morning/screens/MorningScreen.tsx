import { useAtomValue } from "jotai";
import { type ComponentType, type ReactElement, useState } from "react";

import { morningViewsAtom } from "../../../atoms/morningAtoms";
import { occurrencesAtom, settingsAtom } from "../../../atoms/stateAtoms";
import { Screen } from "../../../components/Screen";
import { findOccurrence } from "../../../core/occurrence/occurrenceSelectors";
import { isAlarmView } from "../../../core/occurrence/selectMorningViews";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { LeaveAlarmScreen } from "../../alarm/screens/LeaveAlarmScreen";
import { TestAlarmScreen } from "../../alarm/screens/TestAlarmScreen";
import { WakeAlarmScreen } from "../../alarm/screens/WakeAlarmScreen";
import { TripScreen } from "../../trip/screens/TripScreen";
import { CantGoSheet } from "../components/CantGoSheet";
import type { OccurrenceScreenProps } from "../OccurrenceScreenProps";
import { ChildStepScreen } from "./ChildStepScreen";
import { OutcomeScreen } from "./OutcomeScreen";
import { StepsScreen } from "./StepsScreen";

/** The one route from the wake alarm to the outcome. What it shows follows from the state. */
export function MorningScreen({ route }: ScreenProps<"Morning">): ReactElement {
  const views = useAtomValue(morningViewsAtom);
  const occurrences = useAtomValue(occurrencesAtom);
  const { isChildMode } = useAtomValue(settingsAtom);
  const [cantGoOccurrenceId, setCantGoOccurrenceId] = useState<string | null>(
    null,
  );

  const view =
    views.find(
      (candidate) =>
        isAlarmView(candidate) ||
        candidate.occurrenceId === route.params?.occurrenceId,
    ) ?? views[0];
  const occurrence = view && findOccurrence(occurrences, view.occurrenceId);
  if (view?.kind === "testAlarm") {
    return <TestAlarmScreen />;
  }
  if (!occurrence) {
    // The route is closing.
    return <Screen>{null}</Screen>;
  }
  const OccurrenceScreen: ComponentType<OccurrenceScreenProps> = {
    leaveAlarm: LeaveAlarmScreen,
    wakeAlarm: WakeAlarmScreen,
    steps: isChildMode ? ChildStepScreen : StepsScreen,
    trip: TripScreen,
    outcome: OutcomeScreen,
  }[view.kind];

  return (
    <>
      <OccurrenceScreen
        key={occurrence.id}
        occurrence={occurrence}
        onCantGo={() => setCantGoOccurrenceId(occurrence.id)}
      />
      <CantGoSheet
        occurrenceId={occurrence.id}
        isVisible={
          cantGoOccurrenceId === occurrence.id && view.kind !== "outcome"
        }
        onClose={() => setCantGoOccurrenceId(null)}
      />
    </>
  );
}
