/** Opens the running morning or trip, also if it was minimised. */
export const MORNING_LINK = "startklar://morning";
