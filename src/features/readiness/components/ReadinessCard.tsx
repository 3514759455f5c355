import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import {
  nextAlarmAtom,
  readinessResultsAtom,
} from "../../../atoms/readinessAtoms";
import { findRingingProblem } from "../../../core/readiness/checkAlarmReadiness";
import { LostAlarmBanner } from "./LostAlarmBanner";
import { ProblemBanner } from "./ProblemBanner";
import { ReadyRow } from "./ReadyRow";

/** On the main screen: "your alarm is ready", or the one thing to fix. */
export function ReadinessCard(): ReactElement {
  const navigation = useNavigation();
  const hasNextAlarm = useAtomValue(nextAlarmAtom) !== null;
  const problem = findRingingProblem(useAtomValue(readinessResultsAtom));

  return (
    <>
      <LostAlarmBanner />
      {hasNextAlarm &&
        (problem ? (
          <ProblemBanner check={problem} />
        ) : (
          <ReadyRow onPress={() => navigation.navigate("Readiness")} />
        ))}
    </>
  );
}
