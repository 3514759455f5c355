/** The Monday evening on which tests and screenshots start. The next day is a school day. */
export const EXAMPLE_START_MS = Date.parse("2027-01-11T20:00:00+01:00");
