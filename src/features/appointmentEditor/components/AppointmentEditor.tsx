import { MAX_TITLE_LENGTH } from "@startklar/api-schema/account";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Button } from "../../../components/Button";
import { DeleteButton } from "../../../components/DeleteButton";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import { FieldError } from "../../../components/FieldError";
import { FormTextField } from "../../../components/FormTextField";
import { PlanLock } from "../../../components/PlanLock";
import { Screen } from "../../../components/Screen";
import { setRoute } from "../../../core/planning/routes";
import { useIsKeyboardVisible } from "../../../hooks/useIsKeyboardVisible";
import type { Appointment } from "../../../models/Appointment";
import { SharingSection } from "../../family/components/SharingSection";
import type { AddedPlace } from "../AddedPlace";
import { type AppointmentBase, labelUnnamedSteps } from "../appointmentDraft";
import type { AppointmentFormValues } from "../appointmentForm";
import { useAppointmentActions } from "../hooks/useAppointmentActions";
import { useAppointmentForm } from "../hooks/useAppointmentForm";
import { usePlanPreview } from "../hooks/usePlanPreview";
import type { EditorSheetName } from "../SectionProps";
import { DestinationTiles } from "./DestinationTiles";
import { EditorSheet } from "./EditorSheet";
import { PreviewMessage } from "./PreviewMessage";
import { PreviewSummary } from "./PreviewSummary";
import { RoutineRows } from "./RoutineRows";
import { ScheduleCard } from "./ScheduleCard";

/** At the default font size. Below it the preview would crowd out the form, and scrolls with it. */
const MIN_HEIGHT_FOR_FOOTER_PREVIEW = 600;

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
  const isKeyboardVisible = useIsKeyboardVisible();
  const { form, draft, onChange, firstProblem, getErrorMessage } =
    useAppointmentForm(base, saved, defaultValues);
  const { isDirty, isSubmitting } = form.formState;
  const preview = usePlanPreview(firstProblem ? null : draft);
  const { isFinished, saveAppointment, deleteAppointment } =
    useAppointmentActions(!saved);
  const [openSheet, setOpenSheet] = useState<EditorSheetName | null>(null);
  const { height, fontScale } = useWindowDimensions();
  const hasRoomInFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER_PREVIEW;
  const sectionProps = { draft, onChange, onOpenSheet: setOpenSheet };
  const lacksPlan =
    !firstProblem &&
    !preview.isLoading &&
    !(preview.value && "plan" in preview.value);

  useEffect(() => {
    if (addedPlace) {
      onChange({ [addedPlace.field]: addedPlace.placeId });
    }
  }, [addedPlace, onChange]);

  const submitForm = form.handleSubmit(() =>
    saveAppointment(
      labelUnnamedSteps(
        t,
        preview.route ? setRoute(draft, preview.route) : draft,
      ),
    ),
  );

  const saveButton = (
    <Button
      label={t(lacksPlan ? "editor.saveAnyway" : "common.save")}
      isLoading={isSubmitting}
      onPress={submitForm}
    />
  );
  const summary = firstProblem ? (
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
  );

  return (
    <Screen
      title={t(saved ? "editor.editTitle" : "editor.newTitle")}
      leading="close"
      isFooterRaised
      footer={
        <>
          {hasRoomInFooter && !isKeyboardVisible && summary}
          {saved ? <PlanLock>{saveButton}</PlanLock> : saveButton}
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
      {!hasRoomInFooter && summary}
      <RoutineRows
        {...sectionProps}
        previewRoute={preview.route}
        canChangeTravel={!firstProblem || firstProblem.field === "routes"}
      />
      <FieldError
        message={getErrorMessage("originPlaceId") ?? getErrorMessage("routes")}
      />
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
        <PlanLock hidesExplanation>
          <DeleteButton
            label={t("editor.delete")}
            title={t("editor.deleteTitle", { title: saved.title })}
            message={t("editor.deleteMessage")}
            onDelete={() => deleteAppointment(saved.id)}
          />
        </PlanLock>
      )}
      {openSheet && <EditorSheet {...sectionProps} name={openSheet} />}
      <DiscardChangesGuard hasUnsavedChanges={isDirty && !isFinished} />
    </Screen>
  );
}
