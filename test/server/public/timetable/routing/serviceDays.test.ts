import {
  describeConnections,
  findConnections,
  loadFeed,
} from "../../../../fixtures/gtfsFeed";

function findDepartures(timetable, arriveBy) {
  return findConnections(timetable, "A", "B", { arriveBy }).map(
    ({ departureAt }) => departureAt,
  );
}

describe("service dates", () => {
  const WEEKDAY_TRIPS = {
    T1: { calls: "A 07:00, B 07:10", service_id: "weekdays" },
  };

  it("follows the weekdays of calendar.txt", async () => {
    const timetable = await loadFeed({ trips: WEEKDAY_TRIPS });

    expect(findDepartures(timetable, "2027-01-15T08:00:00+01:00")).toHaveLength(
      1,
    );
    expect(findDepartures(timetable, "2027-01-16T08:00:00+01:00")).toEqual([]);
  });

  it("applies added and removed dates", async () => {
    const timetable = await loadFeed({
      trips: WEEKDAY_TRIPS,
      "calendar_dates.txt": [
        { service_id: "weekdays", date: 20270116, exception_type: 1 },
        { service_id: "weekdays", date: 20270115, exception_type: 2 },
      ],
    });

    expect(findDepartures(timetable, "2027-01-15T08:00:00+01:00")).toEqual([]);
    expect(findDepartures(timetable, "2027-01-16T08:00:00+01:00")).toHaveLength(
      1,
    );
  });

  it("needs no calendar.txt", async () => {
    const timetable = await loadFeed({
      "calendar.txt": null,
      "calendar_dates.txt": [
        { service_id: "daily", date: 20270112, exception_type: 1 },
      ],
    });

    expect(timetable).toMatchObject({
      validFrom: "2027-01-12",
      validUntil: "2027-01-12",
    });
    expect(describeConnections(timetable, "A", "B")).toEqual([
      "07:00-07:10 T1",
    ]);
  });

  it("limits the validity to the period of feed_info.txt", async () => {
    const timetable = await loadFeed({
      "feed_info.txt": [
        {
          feed_publisher_name: "P",
          feed_start_date: 20260101,
          feed_end_date: 20270630,
        },
      ],
    });

    expect(timetable).toMatchObject({
      validFrom: "2027-01-01",
      validUntil: "2027-06-30",
    });
  });
});

describe("around midnight", () => {
  it("finds the previous day's trip after 24:00", async () => {
    const timetable = await loadFeed({
      trips: { T1: { calls: "A 24:30, B 24:50", service_id: "mondays" } },
    });

    expect(findDepartures(timetable, "01:00")).toEqual([
      "2027-01-12T00:30:00+01:00",
    ]);
  });

  it("finds a trip that started two days before", async () => {
    const timetable = await loadFeed({
      trips: {
        T1: { calls: "C 20:00, A 55:00, B 55:30", service_id: "mondays" },
      },
    });

    expect(findDepartures(timetable, "2027-01-13T08:00:00+01:00")).toEqual([
      "2027-01-13T07:00:00+01:00",
    ]);
  });

  it("does not take an overnight arrival for an early one", async () => {
    const timetable = await loadFeed({
      trips: { Evening: "A 22:00, B 23:00", Night: "A 23:20, B 24:40" },
      "frequencies.txt": [
        {
          trip_id: "Evening",
          start_time: "18:00:00",
          end_time: "22:01:00",
          headway_secs: 3600,
        },
      ],
    });

    const connections = findConnections(timetable, "A", "B", {
      arriveBy: "23:30",
    });

    expect(connections.map(({ arrivalAt }) => arrivalAt).slice(3)).toEqual([
      "2027-01-12T23:00:00+01:00",
      "2027-01-13T00:40:00+01:00",
    ]);
  });

  it("transfers between trips of two service dates", async () => {
    const timetable = await loadFeed({
      trips: { T1: "A 23:50, B 24:10", T2: "B 00:15, C 00:30" },
    });

    expect(
      describeConnections(timetable, "A", "C", { arriveBy: "00:45" }),
    ).toEqual(["23:50-00:30 T1 T2"]);
  });
});

describe("on daylight saving days, times count from noon minus 12 hours", () => {
  it.each([
    ["07:00", "2027-03-28T07:00:00+02:00"],
    ["01:30", "2027-03-28T00:30:00+01:00"],
    ["00:30", "2027-03-27T23:30:00+01:00"],
    ["26:30", "2027-03-28T03:30:00+02:00"],
    ["07:00", "2027-10-31T07:00:00+01:00"],
    ["01:30", "2027-10-31T02:30:00+02:00"],
    ["02:30", "2027-10-31T02:30:00+01:00"],
    ["27:30", "2027-10-31T02:30:00+01:00"],
  ])("%s departs at %s", async (time, expectedInstant) => {
    const timetable = await loadFeed({
      trips: { T1: `A ${time}, B ${time}:50` },
    });

    expect(findDepartures(timetable, expectedInstant)).toEqual([
      expectedInstant,
    ]);
  });
});

it("uses the agency's time zone", async () => {
  const timetable = await loadFeed({
    "agency.txt": [{ agency_name: "N", agency_timezone: "America/St_Johns" }],
  });

  expect(findDepartures(timetable, "2027-01-12T12:00:00Z")).toEqual([
    "2027-01-12T07:00:00-03:30",
  ]);
});
