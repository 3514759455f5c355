import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { timetableStatusesAtom } from "../../../atoms/planningAtoms";
import { Banner } from "../../../components/Banner";
import { EmptyState } from "../../../components/EmptyState";
import { Skeleton } from "../../../components/Skeleton";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import type { Occurrence } from "../../../models/Occurrence";

interface PlanProblemBannerProps {
  /** One that should ring but has no plan. */
  occurrence: Occurrence;
  /** For a screen that has no other content. */
  fillsScreen?: boolean;
}

/** Why there is no alarm and what to do about it; a skeleton while the first plan loads. */
export function PlanProblemBanner({
  occurrence: { appointmentId, title },
  fillsScreen,
}: PlanProblemBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchEvent = useDispatchEvent();
  const status = useAtomValue(timetableStatusesAtom)[appointmentId];

  if (!status || status.isRefreshRequested) {
    return <Skeleton heights={[120]} />;
  }
  const problem = status.problem ?? "noConnection";
  const action =
    problem === "unreachable"
      ? {
          label: t("common.retry"),
          onPress: () =>
            dispatchEvent({ type: "timetableRefreshRequested", appointmentId }),
        }
      : {
          label: t("plan.edit"),
          onPress: () =>
            navigation.navigate("AppointmentEditor", { appointmentId }),
        };
  const content = {
    icon: "alarm-off",
    title: t("planProblem.title", { title }),
    message: t(`planProblem.${problem}`),
    action,
  } as const;
  return fillsScreen ? (
    <EmptyState {...content} />
  ) : (
    <Banner tone="error" {...content} />
  );
}
