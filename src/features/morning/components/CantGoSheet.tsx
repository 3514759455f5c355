import { zodResolver } from "@hookform/resolvers/zod";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { mustAskAdminAtom } from "../../../atoms/morningAtoms";
import { settingsAtom } from "../../../atoms/stateAtoms";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/FieldError";
import { FormTextField } from "../../../components/FormTextField";
import type { IconName } from "../../../components/Icon";
import { RadioList } from "../../../components/RadioList";
import { Sheet } from "../../../components/Sheet";
import { useShowMessage } from "../../../hooks/useShowMessage";
import {
  type CancelReason,
  cancelReasonSchema,
} from "../../../models/Occurrence";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";

const MAX_NOTE_LENGTH = 200;

const REASON_ICONS: Record<CancelReason, IconName> = {
  sick: "thermometer",
  noClass: "calendar-remove",
  gettingRide: "car",
  homeOffice: "home-outline",
  other: "dots-horizontal",
};

const formSchema = z
  .object({ reason: cancelReasonSchema, note: z.string().trim() })
  .refine(({ reason, note }) => reason !== "other" || note !== "", {
    path: ["note"],
    message: "cantGo.noteRequired",
  });

interface CantGoSheetProps {
  occurrenceId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** The form outlives the sheet, so closing it by accident loses no text. */
export function CantGoSheet({
  occurrenceId,
  isVisible,
  onClose,
}: CantGoSheetProps): ReactElement {
  const { t } = useTranslation();
  const mustAskAdmin = useAtomValue(mustAskAdminAtom);
  const { isChildMode } = useAtomValue(settingsAtom);
  const reasons = cancelReasonSchema.options.filter(
    (reason) => reason !== "homeOffice" || !(isChildMode || mustAskAdmin),
  );
  const dispatch = useOccurrenceDispatch(occurrenceId);
  const showMessage = useShowMessage();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: "" },
  });
  const { field: reasonField, fieldState: reasonState } = useController({
    control,
    name: "reason",
  });

  const submit = handleSubmit(async (cancellation) => {
    if (await dispatch({ type: "cantGoReported", ...cancellation })) {
      reset();
      onClose();
      if (!mustAskAdmin) {
        showMessage({
          text: t("cantGo.cancelled"),
          action: {
            label: t("common.undo"),
            onPress: () => dispatch({ type: "cancellationRetracted" }),
          },
        });
      }
    }
  });

  return (
    <Sheet isVisible={isVisible} title={t("cantGo.title")} onClose={onClose}>
      <RadioList
        label={t("cantGo.title")}
        options={reasons.map((value) => ({
          value,
          label: t(`cantGo.reason.${value}`),
          icon: REASON_ICONS[value],
        }))}
        value={reasonField.value ?? null}
        onChange={reasonField.onChange}
      />
      <FieldError
        message={reasonState.invalid ? t("cantGo.reasonRequired") : undefined}
      />
      <FormTextField
        control={control}
        name="note"
        label={t("cantGo.note")}
        maxLength={MAX_NOTE_LENGTH}
      />
      <Button
        label={t(mustAskAdmin ? "cantGo.ask" : "cantGo.cancel")}
        onPress={submit}
      />
      <AppText variant="caption" isMuted isCentered>
        {t(mustAskAdmin ? "cantGo.askHint" : "cantGo.cancelHint")}
      </AppText>
    </Sheet>
  );
}
