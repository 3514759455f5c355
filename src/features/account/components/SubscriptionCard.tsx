import { useNavigation } from "@react-navigation/native";
import type { Plus } from "@startklar/api-schema/account";
import type { TFunction } from "i18next";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { accountAtom } from "../../../atoms/accountAtoms";
import { hasPlusAtom } from "../../../atoms/stateAtoms";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { getMemberName } from "../../../core/account/familyTexts";
import { formatFullDate } from "../../../core/i18n/format";
import { getBerlinDate } from "../../../core/time/berlinTime";

function describeTerm(
  t: TFunction,
  { plusUntil, isTrial, willRenew }: Plus,
): string {
  const date = formatFullDate(t, getBerlinDate(Date.parse(plusUntil)));
  if (!willRenew) {
    return t("account.plus.ends", { date });
  }
  return t(isTrial ? "account.plus.trialRenews" : "account.plus.renews", {
    date,
  });
}

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const account = useAtomValue(accountAtom);
  const hasPlus = useAtomValue(hasPlusAtom);
  const { snapshot, plusUntilMs } = account;

  if (hasPlus && snapshot?.plus) {
    const { isTrial, subscriptionOwnerId } = snapshot.plus;
    return (
      <Card isMain backgroundColor={colors.hero}>
        <Icon name="star-four-points" size={32} color={colors.accent} />
        <AppText role="heading" variant="headline" color={colors.onHero}>
          {t(isTrial ? "account.plus.trial" : "account.plus.active")}
        </AppText>
        <AppText color={colors.onHero}>
          {subscriptionOwnerId === snapshot.account.id
            ? describeTerm(t, snapshot.plus)
            : t("account.plus.paidBy", {
                name: getMemberName(t, account, subscriptionOwnerId),
              })}
        </AppText>
      </Card>
    );
  }
  return (
    <Card isMain style={styles.freeCard}>
      <AppText role="heading" variant="title">
        {t(plusUntilMs === null ? "account.plus.free" : "account.plus.ended")}
      </AppText>
      <AppText isMuted>
        {plusUntilMs === null
          ? t("account.plus.freeDescription")
          : t("account.plus.endedOn", {
              date: formatFullDate(t, getBerlinDate(plusUntilMs)),
            })}
      </AppText>
      <Button
        label={t("common.seePlus")}
        icon="star-four-points"
        onPress={() => navigation.navigate("Paywall")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ freeCard: { gap: spacing.md } });
