import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { appointmentsAtom } from "../../../atoms/stateAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import {
  getPlusEndingKind,
  isPlusEndingSoon,
} from "../../../core/account/plusEnding";
import { formatDate } from "../../../core/i18n/format";
import { getBerlinDate } from "../../../core/time/berlinTime";

/** Appears in the last days of a subscription that does not renew. */
export function PlusEndingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAtomValue(accountAtom);
  const nowMs = useAtomValue(currentMinuteMsAtom);
  const appointments = useAtomValue(appointmentsAtom);
  const kind = getPlusEndingKind({ account, appointments });

  if (account.plusUntilMs === null || !isPlusEndingSoon(account, nowMs)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="star-four-points-outline"
      title={t("plusEnding.title", {
        date: formatDate(t, getBerlinDate(account.plusUntilMs)),
      })}
      message={t(`plusEnding.message.${kind}`)}
      action={
        kind === "choose"
          ? {
              label: t("plusEnding.choose"),
              onPress: () => navigation.navigate("FreeAppointment"),
            }
          : undefined
      }
    />
  );
}
