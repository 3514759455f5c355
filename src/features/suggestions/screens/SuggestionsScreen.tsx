import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { suggestionsAtom } from "../../../atoms/progressAtoms";
import { appointmentsAtom, occurrencesAtom } from "../../../atoms/stateAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { EmptyState } from "../../../components/EmptyState";
import { Footnote } from "../../../components/Footnote";
import { Screen } from "../../../components/Screen";
import type { Suggestion } from "../../../core/learning/findSuggestions";
import { getSuggestionEffect } from "../../../core/learning/getSuggestionEffect";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import { useShowMessage } from "../../../hooks/useShowMessage";
import type { Appointment } from "../../../models/Appointment";
import { StatisticsLoader } from "../../statistics/components/StatisticsLoader";
import { SuggestionCard } from "../components/SuggestionCard";

export function SuggestionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suggestions = useAtomValue(suggestionsAtom);
  const appointments = useAtomValue(appointmentsAtom);
  const occurrences = useAtomValue(occurrencesAtom);
  const today = useAtomValue(todayAtom);
  const dispatchEvent = useDispatchEvent();
  const showMessage = useShowMessage();

  async function acceptSuggestion(suggestion: Suggestion): Promise<void> {
    if (await dispatchEvent({ type: "suggestionAccepted", suggestion })) {
      showMessage({ text: t("suggestions.accepted") });
    }
  }

  function renderCards(appointment: Appointment): ReactElement[] {
    return suggestions
      .filter(({ appointmentId }) => appointmentId === appointment.id)
      .map((suggestion) => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          effect={getSuggestionEffect(suggestion, appointment, occurrences)}
          appointmentTitle={appointment.title}
          today={today}
          onAccept={() => acceptSuggestion(suggestion)}
          onDismiss={() =>
            dispatchEvent({ type: "suggestionDismissed", suggestion })
          }
        />
      ));
  }

  const content =
    suggestions.length > 0 ? (
      <>
        {appointments.flatMap(renderCards)}
        <Footnote icon="shield-check-outline">{t("suggestions.note")}</Footnote>
      </>
    ) : (
      <EmptyState
        icon="lightbulb-on"
        sideIcons={["timer-outline", "check-bold"]}
        title={t("suggestions.empty.title")}
        message={t("suggestions.empty.message")}
        action={{ label: t("common.done"), onPress: () => navigation.goBack() }}
      />
    );

  return (
    <Screen title={t("suggestions.title")}>
      <StatisticsLoader>{() => content}</StatisticsLoader>
    </Screen>
  );
}
