/** A place that the user added from the appointment editor, and the field that it is for. */
export interface AddedPlace {
  field: "originPlaceId" | "destinationPlaceId";
  placeId: string;
}
