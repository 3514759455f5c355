import { useNavigation } from "@react-navigation/native";
import { MAX_FAMILY_SIZE, type Member } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import {
  getMembers,
  getVisibleTrips,
  isSharingNow,
  lacksConsent,
} from "../../../core/account/accountSelectors";
import { revokeInvite } from "../../../core/account/inviteService";
import { formatDate } from "../../../core/i18n/format";
import { getBerlinDate, getBerlinTime } from "../../../core/time/berlinTime";
import type { AccountState } from "../../../models/AccountState";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { MemberAvatar } from "./MemberAvatar";

function getMemberStatus(account: AccountState, member: Member, nowMs: number) {
  if (account.verified.unverifiedMemberIds.includes(member.id)) {
    return "unverified";
  }
  if (lacksConsent(member)) {
    return "needsConsent";
  }
  if (member.id === account.snapshot?.account.id) {
    return isSharingNow(account) ? "ownSharing" : "ownIdle";
  }
  return getVisibleTrips(account, nowMs).some(
    ({ memberId }) => memberId === member.id,
  )
    ? "sharing"
    : "idle";
}

export function MemberList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const account = useAtomValue(accountAtom);
  const nowMs = useAtomValue(currentMinuteMsAtom);
  const { runAction, isRunning } = useAccountAction();
  const members = getMembers(account);

  return (
    <>
      <SectionLabel>
        {t("family.members", {
          count: members.length,
          maximum: MAX_FAMILY_SIZE,
        })}
      </SectionLabel>
      <RowGroup>
        {members.map((member) => (
          <Row
            key={member.id}
            leading={<MemberAvatar member={member} />}
            label={
              member.id === account.snapshot?.account.id
                ? t("member.you", { name: member.displayName })
                : member.displayName
            }
            description={[
              member.role === "admin" && t("member.admin"),
              t(`member.status.${getMemberStatus(account, member, nowMs)}`),
            ]
              .filter(Boolean)
              .join(" · ")}
            onPress={() =>
              navigation.navigate("Member", { memberId: member.id })
            }
          />
        ))}
        {account.snapshot?.invites.map(({ id, expiresAt }) => (
          <Row
            key={id}
            leading={<IconTile icon="qrcode" />}
            label={t("invite.open")}
            description={t("invite.openUntil", {
              date: formatDate(t, getBerlinDate(Date.parse(expiresAt))),
              time: getBerlinTime(Date.parse(expiresAt)),
            })}
            trailing={
              <IconButton
                icon="close"
                iconSize={20}
                label={t("invite.revoke")}
                isDisabled={isRunning}
                onPress={() => runAction(() => revokeInvite(runtime, id))}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
