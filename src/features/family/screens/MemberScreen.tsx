import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { accountAtom } from "../../../atoms/accountAtoms";
import { hasPlusAtom } from "../../../atoms/stateAtoms";
import { AppText } from "../../../components/AppText";
import { Banner } from "../../../components/Banner";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { PlusLockedCard } from "../../../components/PlusLockedCard";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import {
  findMember,
  getOwnMember,
  lacksConsent,
} from "../../../core/account/accountSelectors";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { ConsentSection } from "../components/ConsentSection";
import { MemberAvatar } from "../components/MemberAvatar";
import { MemberManagement } from "../components/MemberManagement";
import { NudgeButtons } from "../components/NudgeButtons";

export function MemberScreen({
  navigation,
  route,
}: ScreenProps<"Member">): ReactElement {
  const { t } = useTranslation();
  const account = useAtomValue(accountAtom);
  const hasPlus = useAtomValue(hasPlusAtom);
  const { memberId } = route.params;
  const member = findMember(account, memberId);

  if (!member) {
    return (
      <Screen title={t("member.title")}>
        <EmptyState
          icon="account-off"
          title={t("member.gone.title")}
          message={t("member.gone.message")}
        />
      </Screen>
    );
  }
  const isOther = memberId !== account.snapshot?.account.id;
  const needsConsent = lacksConsent(getOwnMember(account));
  const traits = [
    member.role === "admin" && t("member.admin"),
    member.isChild && t("member.child"),
    t("member.born", { birthYear: member.birthYear }),
  ];
  return (
    <Screen title={t("member.title")}>
      <Card isMain style={styles.card}>
        <View style={styles.identity}>
          <MemberAvatar member={member} size={80} />
          <AppText role="heading" variant="headline" isCentered>
            {member.displayName}
          </AppText>
          <AppText variant="caption" isMuted isCentered>
            {traits.filter(Boolean).join(" · ")}
          </AppText>
        </View>
        {isOther && hasPlus && <NudgeButtons member={member} />}
      </Card>
      {account.verified.unverifiedMemberIds.includes(memberId) && (
        <Banner
          tone="warning"
          icon="lock-alert-outline"
          title={t("member.status.unverified")}
          message={t("member.unverified", { name: member.displayName })}
        />
      )}
      {isOther && hasPlus && (
        <RowGroup>
          <Row
            icon="calendar-plus"
            label={t("member.propose")}
            description={
              needsConsent
                ? t("accountError.adult_consent_required")
                : undefined
            }
            isDisabled={needsConsent}
            onPress={() => navigation.navigate("Proposal", { memberId })}
          />
        </RowGroup>
      )}
      {isOther && !hasPlus && (
        <PlusLockedCard
          title={t("member.locked")}
          message={t("family.locked.message")}
          onShowPlus={() =>
            navigation.navigate("Paywall", { feature: "family" })
          }
        />
      )}
      {member.isChild && <ConsentSection child={member} />}
      <MemberManagement member={member} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { alignItems: "center", gap: spacing.xs },
});
