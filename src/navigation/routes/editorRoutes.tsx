import type { AddedPlace } from "../../features/appointmentEditor/AddedPlace";
import { AppointmentEditorScreen } from "../../features/appointmentEditor/screens/AppointmentEditorScreen";
import { PlaceEditorScreen } from "../../features/places/screens/PlaceEditorScreen";
import type { PlaceKind } from "../../models/Place";
import { MODAL_OPTIONS, Stack } from "../Stack";

export type EditorParams = {
  AppointmentEditor: { appointmentId?: string; addedPlace?: AddedPlace };
  /** With `appointmentField`, the saved place goes back to the appointment editor. */
  PlaceEditor: {
    placeId?: string;
    kind?: PlaceKind;
    appointmentField?: AddedPlace["field"];
  };
};

export const editorRoutes = (
  <Stack.Group screenOptions={MODAL_OPTIONS}>
    <Stack.Screen
      name="AppointmentEditor"
      component={AppointmentEditorScreen}
    />
    <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
  </Stack.Group>
);
