import { useNavigation } from "@react-navigation/native";
import { getAgeGroupByYear, type Member } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { currentYearAtom, ownMemberAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Footnote } from "../../../components/Footnote";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { SwitchRow } from "../../../components/SwitchRow";
import { updateMember } from "../../../core/account/membershipService";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { RemovalRow } from "./RemovalRow";

interface MemberManagementProps {
  member: Member;
}

/** Offers only what the server allows the user to do with this member. */
export function MemberManagement({
  member,
}: MemberManagementProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const ownMember = useAtomValue(ownMemberAtom);
  const currentYear = useAtomValue(currentYearAtom);
  const { runAction, isRunning } = useAccountAction();

  const isSelf = ownMember?.id === member.id;
  const isAdmin = ownMember?.role === "admin";
  const canChangeChildStatus =
    isAdmin &&
    member.role !== "admin" &&
    !getAgeGroupByYear(member.birthYear, currentYear).isChild;
  // Anyone may connect an admin's new phone, or a sole admin would be locked out.
  const canReplacePhone = !isSelf && (isAdmin || member.role === "admin");

  if (isSelf && member.isChild) {
    return (
      <Footnote icon="information-outline">
        {t("member.childCannotLeave")}
      </Footnote>
    );
  }
  if (!isSelf && !canReplacePhone) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t("member.manage")}</SectionLabel>
      <RowGroup>
        {isAdmin && member.isAdult && (
          <SwitchRow
            icon="shield-crown-outline"
            label={t("member.admin")}
            description={t("member.isAdminDescription")}
            value={member.role === "admin"}
            isDisabled={isRunning}
            onChange={(isOn) =>
              runAction(() =>
                updateMember(runtime, member.id, {
                  role: isOn ? "admin" : "member",
                }),
              )
            }
          />
        )}
        {canChangeChildStatus && (
          <SwitchRow
            icon="human-child"
            label={t("member.isChild")}
            description={t("member.isChildDescription")}
            value={member.isChild}
            isDisabled={isRunning}
            onChange={(isChild) =>
              runAction(() => updateMember(runtime, member.id, { isChild }))
            }
          />
        )}
        {canReplacePhone && (
          <Row
            icon="cellphone-key"
            label={t("member.replacePhone")}
            onPress={() =>
              navigation.navigate("Invite", { replacedMemberId: member.id })
            }
          />
        )}
        {(isSelf || isAdmin) && (
          <RemovalRow member={member} onRemoved={navigation.goBack} />
        )}
      </RowGroup>
    </>
  );
}
