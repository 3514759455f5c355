import { zodResolver } from "@hookform/resolvers/zod";
import { useAtomValue } from "jotai";
import { useCallback } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { placesAtom } from "../../../atoms/stateAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { discardOutdatedDepartures } from "../../../core/planning/appointmentEdits";
import type { Appointment } from "../../../models/Appointment";
import { type AppointmentBase, buildDraft } from "../appointmentDraft";
import {
  type AppointmentFormValues,
  buildAppointmentFormSchema,
  type FormProblem,
  listFormProblems,
} from "../appointmentForm";

/** What every part of the editor shows, and how it edits. */
export interface DraftProps {
  draft: Appointment;
  onChange: (changes: Partial<AppointmentFormValues>) => void;
}

interface AppointmentForm extends DraftProps {
  form: UseFormReturn<AppointmentFormValues>;
  firstProblem: FormProblem | undefined;
  /** The message of a field that is still wrong after an attempt to save. */
  getErrorMessage: (field: FormProblem["field"]) => string | undefined;
}

export function useAppointmentForm(
  base: AppointmentBase,
  saved: Appointment | undefined,
  defaultValues: AppointmentFormValues,
): AppointmentForm {
  const { t } = useTranslation();
  const places = useAtomValue(placesAtom);
  const nowMs = useAtomValue(currentMinuteMsAtom);
  const schema = buildAppointmentFormSchema((values) =>
    listFormProblems(buildDraft(t, base, values, places), places, nowMs),
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { setValue } = form;
  const { isSubmitted } = form.formState;
  const edited = buildDraft(t, base, form.watch(), places);
  const draft = saved ? discardOutdatedDepartures(edited, saved) : edited;
  const problems = listFormProblems(draft, places, nowMs);

  const onChange = useCallback<DraftProps["onChange"]>(
    (changes) => {
      for (const [field, value] of Object.entries(changes)) {
        setValue(field as keyof AppointmentFormValues, value, {
          shouldDirty: true,
        });
      }
    },
    [setValue],
  );

  function getErrorMessage(field: FormProblem["field"]): string | undefined {
    const problem = problems.find((candidate) => candidate.field === field);
    return isSubmitted && problem ? t(problem.messageKey) : undefined;
  }

  return {
    form,
    draft,
    onChange,
    firstProblem: problems[0],
    getErrorMessage,
  };
}
