import type { Member } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom, ownMemberAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Banner } from "../../../components/Banner";
import { ConfirmedActionRow } from "../../../components/ConfirmedActionRow";
import { Footnote } from "../../../components/Footnote";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { getMemberName } from "../../../core/account/familyTexts";
import { updateConsent } from "../../../core/account/membershipService";
import { hasQueuedCalls } from "../../../core/account/outbox";
import { formatDayAndMonth } from "../../../core/i18n/format";
import { getBerlinDate } from "../../../core/time/berlinTime";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { ConsentPromptCard } from "./ConsentPromptCard";
import { QueuedNote } from "./QueuedNote";

interface ConsentSectionProps {
  child: Member;
}

export function ConsentSection({ child }: ConsentSectionProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const account = useAtomValue(accountAtom);
  const isAdmin = useAtomValue(ownMemberAtom)?.role === "admin";
  const { runQueuedAction, isRunning } = useAccountAction();
  const { consent } = child;

  if (!consent) {
    return isAdmin ? (
      <ConsentPromptCard child={child} />
    ) : (
      <Banner
        icon="lock-outline"
        title={t("member.status.needsConsent")}
        message={t("consent.prompt.message")}
      />
    );
  }
  if (hasQueuedCalls(account, child.id) && !isRunning) {
    return <QueuedNote />;
  }
  return (
    <>
      <RowGroup>
        <Row
          icon="shield-check-outline"
          label={t("consent.given")}
          description={t("consent.givenBy", {
            name: getMemberName(t, account, consent.givenById),
            date: formatDayAndMonth(
              t,
              getBerlinDate(Date.parse(consent.givenAt)),
            ),
          })}
        />
        {isAdmin && (
          <ConfirmedActionRow
            icon="shield-off-outline"
            label={t("consent.withdraw.action")}
            dialog={{
              title: t("consent.withdraw.title"),
              message: t("consent.withdraw.message", {
                name: child.displayName,
              }),
              confirmLabel: t("consent.withdraw.confirm"),
            }}
            isDisabled={isRunning}
            onConfirm={() =>
              runQueuedAction(() => updateConsent(runtime, child.id, false))
            }
          />
        )}
      </RowGroup>
      {isAdmin && (
        <Footnote icon="information-outline">
          {t("consent.nextStep", { name: child.displayName })}
        </Footnote>
      )}
    </>
  );
}
