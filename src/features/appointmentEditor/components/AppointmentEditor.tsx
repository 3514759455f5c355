import { MAX_TITLE_LENGTH } from "@startklar/api-schema/account";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { DeleteButton } from "../../../components/DeleteButton";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import { FieldError } from "../../../components/FieldError";
import { FormTextField } from "../../../components/FormTextField";
import { Screen } from "../../../components/Screen";
import { setRoute } from "../../../core/planning/routes";
import type { Appointment } from "../../../models/Appointment";
import { SharingSection } from "../../family/components/SharingSection";
import type { AddedPlace } from "../AddedPlace";
import { type AppointmentBase, finalizeDraft } from "../appointmentDraft";
import type { AppointmentFormValues } from "../appointmentForm";
import type { EditorSheetName } from "../SectionProps";
import { useAppointmentActions } from "../hooks/useAppointmentActions";
import { useAppointmentForm } from "../hooks/useAppointmentForm";
import { usePlanPreview } from "../hooks/usePlanPreview";
import { DestinationTiles } from "./DestinationTiles";
import { EditorSheet } from "./EditorSheet";
import { PreviewMessage } from "./PreviewMessage";
import { PreviewSummary } from "./PreviewSummary";
import { RoutineRows } from "./RoutineRows";
import { ScheduleCard } from "./ScheduleCard";
import { TextLink } from "./TextLink";

interface AppointmentEditorProps {
  base: AppointmentBase;
  /** Undefined for a new appointment. */
  saved: Appointment | undefined;
  defaultValues: AppointmentFormValues;
  addedPlace: AddedPlace | undefined;
}

export function AppointmentEditor({
  base,
  saved,
  defaultValues,
  addedPlace,
}: AppointmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const { form, draft, onChange, firstProblem, getErrorMessage } =
    useAppointmentForm(base, defaultValues);
  const { isDirty, isSubmitting } = form.formState;
  const preview = usePlanPreview(firstProblem ? null : draft);
  const { isFinished, saveAppointment, deleteAppointment } =
    useAppointmentActions(!saved);
  const [openSheet, setOpenSheet] = useState<EditorSheetName | null>(null);
  const sectionProps = { draft, onChange, onOpenSheet: setOpenSheet };
  const lacksPlan = !firstProblem && !preview.isLoading && !preview.route;

  useEffect(() => {
    if (addedPlace) {
      onChange({ [addedPlace.field]: addedPlace.placeId });
    }
  }, [addedPlace, onChange]);

  const submitForm = form.handleSubmit(() =>
    saveAppointment(
      finalizeDraft(
        t,
        preview.route ? setRoute(draft, preview.route) : draft,
        saved,
      ),
    ),
  );

  return (
    <Screen
      title={t(saved ? "editor.editTitle" : "editor.newTitle")}
      leading="close"
      isFooterRaised
      footer={
        <>
          {firstProblem ? (
            <PreviewMessage
              icon="information-outline"
              message={t(firstProblem.messageKey)}
            />
          ) : (
            <PreviewSummary
              draft={draft}
              preview={preview}
              onChangeTravel={() => setOpenSheet("travel")}
            />
          )}
          <Button
            label={t(lacksPlan ? "editor.saveAnyway" : "common.save")}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <DestinationTiles draft={draft} onChange={onChange} />
      <FieldError message={getErrorMessage("destinationPlaceId")} />
      <ScheduleCard
        {...sectionProps}
        errorMessage={
          getErrorMessage("weekdays") ?? getErrorMessage("oneOffDate")
        }
      />
      <RoutineRows {...sectionProps} />
      <FieldError
        message={getErrorMessage("originPlaceId") ?? getErrorMessage("routes")}
      />
      {!firstProblem || firstProblem.field === "routes" ? (
        <TextLink
          label={t("editor.travel.link")}
          onPress={() => setOpenSheet("travel")}
        />
      ) : null}
      <FormTextField
        control={form.control}
        name="title"
        label={t("editor.title")}
        placeholder={draft.title}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <SharingSection
        value={{ shareWith: draft.shareWith, shareMode: draft.shareMode }}
        onChange={onChange}
      />
      {saved && (
        <DeleteButton
          label={t("editor.delete")}
          title={t("editor.deleteTitle", { title: saved.title })}
          message={t("editor.deleteMessage")}
          onDelete={() => deleteAppointment(saved.id)}
        />
      )}
      {openSheet && <EditorSheet {...sectionProps} name={openSheet} />}
      <DiscardChangesGuard hasUnsavedChanges={isDirty && !isFinished} />
    </Screen>
  );
}
