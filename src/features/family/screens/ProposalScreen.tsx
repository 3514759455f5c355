import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_MESSAGE_LENGTH,
  MAX_TITLE_LENGTH,
} from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import { type ReactElement, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Button } from "../../../components/Button";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import { FieldError } from "../../../components/FieldError";
import { Footnote } from "../../../components/Footnote";
import { FormTextField } from "../../../components/FormTextField";
import { Screen } from "../../../components/Screen";
import { getMemberName } from "../../../core/account/familyTexts";
import {
  counterProposal,
  createProposal,
  type ProposalContent,
} from "../../../core/account/proposalService";
import { useShowMessage } from "../../../hooks/useShowMessage";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { DestinationField } from "../components/DestinationField";
import { ScheduleFields } from "../components/ScheduleFields";
import {
  buildProposalFormSchema,
  INITIAL_PROPOSAL_VALUES,
  type ProposalFormValues,
} from "../proposalForm";

/** Writes a new proposal for `memberId`, or with `proposalId` a counter-proposal. */
export function ProposalScreen({
  navigation,
  route,
}: ScreenProps<"Proposal">): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const account = useAtomValue(accountAtom);
  const showMessage = useShowMessage();
  const today = useAtomValue(todayAtom);
  const { runQueuedAction, isRunning } = useAccountAction();
  const { memberId, proposalId } = route.params;
  // The answer refers to the revision that the user saw, even if a newer one arrives.
  const [answered] = useState(() =>
    account.snapshot?.proposals.find(({ id }) => id === proposalId),
  );
  const answeredDraft = answered && account.verified.drafts[answered.id];
  const [isSent, setIsSent] = useState(false);
  const { control, handleSubmit, watch, setValues, formState } = useForm({
    resolver: zodResolver(buildProposalFormSchema(today)),
    defaultValues: { ...INITIAL_PROPOSAL_VALUES, ...answeredDraft },
  });
  const values = watch();
  const { errors, isDirty, isSubmitted } = formState;
  const name = getMemberName(t, account, memberId);

  useEffect(() => {
    if (isSent) {
      navigation.popTo("Tabs", { screen: "Family" });
    }
  }, [isSent, navigation]);

  function changeValues(changes: Partial<ProposalFormValues>): void {
    setValues(
      { ...values, ...changes },
      { shouldDirty: true, shouldValidate: isSubmitted },
    );
  }

  async function submitProposal(content: ProposalContent): Promise<void> {
    const sendProposal = () =>
      answered
        ? counterProposal(runtime, answered, content)
        : createProposal(runtime, memberId, content);
    setIsSent(
      await runQueuedAction(sendProposal, t("family.sentTo", { name })),
    );
  }

  // The invalid field can be below the visible part of the form.
  const submitForm = handleSubmit(submitProposal, () =>
    showMessage({ text: t("proposal.incomplete") }),
  );

  return (
    <Screen
      title={
        answered
          ? t("proposal.counterTitle")
          : t("proposal.composeTitle", { name })
      }
      leading="close"
      footer={
        <Button
          label={t("proposal.send")}
          isLoading={isRunning}
          onPress={submitForm}
        />
      }
    >
      <ScheduleFields value={values} onChange={changeValues} />
      <FieldError message={errors.weekdays && t("proposal.weekdaysInvalid")} />
      <FieldError message={errors.oneOffDate && t("proposal.dateInvalid")} />
      <DestinationField
        proposed={answeredDraft?.destination}
        value={values.destination}
        errorMessage={errors.destination && t("proposal.destinationInvalid")}
        onChange={(destination) => changeValues({ destination })}
      />
      <FormTextField
        control={control}
        name="title"
        label={t("proposal.titleLabel")}
        placeholder={values.destination?.name}
        maxLength={MAX_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="message"
        label={t("proposal.messageLabel")}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
      />
      <Footnote icon="lock-outline">{t("proposal.note", { name })}</Footnote>
      <DiscardChangesGuard hasUnsavedChanges={isDirty && !isSent} />
    </Screen>
  );
}
