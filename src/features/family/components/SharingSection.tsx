import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { CheckboxRow } from "../../../components/CheckboxRow";
import { Footnote } from "../../../components/Footnote";
import { PlusLockedCard } from "../../../components/PlusLockedCard";
import { RadioList } from "../../../components/RadioList";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import {
  getOtherMembers,
  getSharingRestriction,
} from "../../../core/account/accountSelectors";
import { formatNames } from "../../../core/account/familyTexts";
import { DEPARTURE_DEADLINE_MIN } from "../../../core/account/sharing/buildShareCalls";
import type { Appointment } from "../../../models/Appointment";
import { MemberAvatar } from "./MemberAvatar";

type SharingSettings = Pick<Appointment, "shareWith" | "shareMode">;

interface SharingSectionProps {
  value: SharingSettings;
  onChange: (value: SharingSettings) => void;
}

function SharingOptions({
  value,
  onChange,
}: SharingSectionProps): ReactElement {
  const { t } = useTranslation();
  const account = useAtomValue(accountAtom);
  const members = getOtherMembers(account);
  // Former members drop out at the first change.
  const chosenIds = members
    .map(({ id }) => id)
    .filter((id) => value.shareWith.includes(id));

  function changeRecipient(memberId: string, isChosen: boolean): void {
    const shareWith = isChosen
      ? [...chosenIds, memberId]
      : chosenIds.filter((id) => id !== memberId);
    onChange({ ...value, shareWith });
  }

  return (
    <>
      <RowGroup>
        {members.map((member) => (
          <CheckboxRow
            key={member.id}
            leading={<MemberAvatar member={member} size={36} />}
            label={member.displayName}
            description={
              account.verified.unverifiedMemberIds.includes(member.id)
                ? t("member.status.unverified")
                : undefined
            }
            value={chosenIds.includes(member.id)}
            onChange={(isChosen) => changeRecipient(member.id, isChosen)}
          />
        ))}
      </RowGroup>
      {chosenIds.length > 0 && (
        <>
          <RadioList
            label={t("sharing.mode")}
            options={[
              {
                value: "status",
                icon: "eye-outline",
                label: t("sharing.status"),
                description: t("sharing.statusDescription"),
              },
              {
                value: "liveMap",
                icon: "map-marker-path",
                label: t("sharing.liveMap"),
                description: t("sharing.liveMapDescription"),
              },
            ]}
            value={value.shareMode}
            onChange={(shareMode) => onChange({ ...value, shareMode })}
          />
          <Footnote icon="shield-check-outline">
            {t("sharing.explanation", { minutes: DEPARTURE_DEADLINE_MIN })}
          </Footnote>
        </>
      )}
    </>
  );
}

/** The appointment editor's choice of who sees what, or the reason why nothing can be shared. */
export function SharingSection(props: SharingSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAtomValue(accountAtom);
  const restriction = getSharingRestriction(
    account,
    useAtomValue(currentMinuteMsAtom),
  );
  const admins = getOtherMembers(account).filter(
    ({ role }) => role === "admin",
  );
  const names = formatNames(
    t,
    admins.map(({ displayName }) => displayName),
  );

  return (
    <>
      <SectionLabel>{t("sharing.title")}</SectionLabel>
      {restriction === null && <SharingOptions {...props} />}
      {restriction === "plusRequired" && (
        <PlusLockedCard
          title={t("sharing.plusRequired.title")}
          message={t("sharing.plusRequired.message")}
          onShowPlus={() =>
            navigation.navigate("Paywall", { feature: "family" })
          }
        />
      )}
      {restriction !== null && restriction !== "plusRequired" && (
        <Banner
          tone={restriction === "familyRequired" ? "neutral" : "warning"}
          icon={
            restriction === "familyRequired"
              ? "account-group-outline"
              : "lock-outline"
          }
          title={t(`sharing.${restriction}.title`)}
          message={t(`sharing.${restriction}.message`, { names })}
        />
      )}
    </>
  );
}
