import { describeWithEachStore } from "./support/describeWithEachStore";
import { OCCURRENCE_ID, OCCURRENCE_PARAMS } from "./support/inputs";

describeWithEachStore("sharing", (scenario) => {
  let parent;
  let child;

  beforeEach(async () => {
    parent = await scenario.createAdmin();
    child = await scenario.addChild(parent);
  });

  const reportStatus = (status, overrides) =>
    child.call("reportStatus", scenario.buildReport(status, overrides));
  const registerShare = (deadlineOffsetMin) =>
    child.call(
      "registerShare",
      scenario.buildRegistration([parent], deadlineOffsetMin),
    );
  const getTrips = async (viewer = parent) =>
    (await viewer.getState()).sharedTrips;

  async function getNoticeKinds() {
    await scenario.backend.runDueJobs();
    return (await parent.getState()).notices.map((notice) => notice.kind);
  }

  describe("visibility", () => {
    it("shows a registered occurrence to the sharer only", async () => {
      await registerShare();

      expect(await getTrips()).toEqual([]);
      expect((await child.getState()).ownShares).toEqual([
        {
          occurrenceId: OCCURRENCE_ID,
          recipientIds: [parent.id],
          deadlineAt: scenario.getInstant(40),
          isVisible: false,
        },
      ]);
    });

    it("shows a trip to the chosen members from waking on", async () => {
      const other = await scenario.addMember(parent, { role: "admin" });
      await registerShare();
      await reportStatus("waking");

      expect(await getTrips()).toMatchObject([
        {
          memberId: child.id,
          title: "Schule",
          status: "waking",
          bufferLevel: "relaxed",
        },
      ]);
      expect(await getTrips(other)).toEqual([]);
      expect((await child.getState()).ownShares[0].isVisible).toBe(true);
    });

    it.each(["arrived", "missed", "cancelled", "skippedHoliday", "planned"])(
      "deletes the trip and its position on %s",
      async (status) => {
        await scenario.startTrip(child, [parent]);
        await child.call("uploadLocation", scenario.buildLocation([parent]));
        await reportStatus(status);

        expect(await scenario.store.trips.find({ memberId: child.id })).toEqual(
          [],
        );
      },
    );

    it("ends sharing 30 minutes after the estimated arrival", async () => {
      await scenario.startTrip(child, [parent]);
      scenario.advanceMinutes(89);
      expect(await getTrips()).toHaveLength(1);

      scenario.advanceMinutes(1);
      expect(await getTrips()).toEqual([]);
      expect(
        await child.getOutcome(
          "uploadLocation",
          scenario.buildLocation([parent]),
        ),
      ).toBe("not_sharing");
    });

    it("ends sharing when the sharer deletes the share", async () => {
      await scenario.startTrip(child, [parent]);
      await child.call("deleteShare", { params: OCCURRENCE_PARAMS });

      expect(await getTrips()).toEqual([]);
    });

    it("ends sharing at once when consent is withdrawn", async () => {
      await scenario.startTrip(child, [parent]);
      await parent.call("updateConsent", scenario.buildConsent(child, false));

      expect(await getTrips()).toEqual([]);
      expect(
        await child.send("uploadLocation", scenario.buildLocation([parent])),
      ).toEqual({
        status: 403,
        body: {
          code: "adult_consent_required",
          message: "adult consent needed",
        },
      });
    });

    it("ignores a report that is older than the last one", async () => {
      await scenario.startTrip(child, [parent]);
      await reportStatus("ringing", { reportedAt: scenario.getInstant(-1) });

      expect(await getTrips()).toMatchObject([{ status: "underway" }]);
    });

    it("accepts reports after one from a clock that was ahead", async () => {
      await scenario.startTrip(child, [parent], {
        reportedAt: scenario.getInstant(600),
      });
      await reportStatus("arrived");

      expect(await getTrips()).toEqual([]);
    });

    it("refuses a report time that the recipients' state could not express", async () => {
      await registerShare();
      const input = scenario.buildReport("missed", {
        reportedAt: "0000-01-01T00:00:00+01:00",
      });

      expect(await child.getOutcome("reportStatus", input)).toBe(
        "invalid_request",
      );
    });

    it("finishes a running trip after Plus ends, and starts no new one", async () => {
      await scenario.startTrip(child, [parent]);
      await parent.call(
        "submitReceipt",
        scenario.buildReceipt(parent, "expired"),
      );

      expect(
        await child.getOutcome(
          "reportStatus",
          scenario.buildReport("underway"),
        ),
      ).toBe("ok");
      await reportStatus("planned");
      expect(
        await child.getOutcome("reportStatus", scenario.buildReport("waking")),
      ).toBe("plus_required");
    });

    it.each([
      [-24 * 60, "expired"],
      [401 * 24 * 60, "invalid_request"],
    ])("refuses a deadline %i minutes ahead", async (offsetMin, expected) => {
      expect(
        await child.getOutcome(
          "registerShare",
          scenario.buildRegistration([parent], offsetMin),
        ),
      ).toBe(expected);
    });
  });

  describe("live map", () => {
    it("gives each recipient only their own envelope of the latest position", async () => {
      const other = await scenario.addMember(parent);
      await scenario.startTrip(child, [parent, other]);
      await child.call(
        "uploadLocation",
        scenario.buildLocation([parent, other]),
      );
      scenario.advanceMinutes(1);
      const latest = scenario.buildLocation([parent, other]);
      await child.call("uploadLocation", latest);

      expect(await other.call("getLocations")).toEqual({
        locations: [
          {
            memberId: child.id,
            occurrenceId: OCCURRENCE_ID,
            envelope: latest.body.envelopes[1],
          },
        ],
      });
    });

    it("answers concurrent uploads each by its own trip, and keeps the newest", async () => {
      await scenario.startTrip(child, [parent]);
      await scenario.startTrip(parent, [child], { shareMode: "status" });
      const older = scenario.buildLocation([parent]);
      scenario.advanceMinutes(1);
      const newer = scenario.buildLocation([parent]);
      const outcomes = await Promise.all([
        parent.getOutcome("uploadLocation", scenario.buildLocation([child])),
        child.getOutcome("uploadLocation", newer),
        child.getOutcome("uploadLocation", older),
      ]);

      expect(outcomes.slice(0, 2)).toEqual(["not_sharing", "ok"]);
      expect(await getTrips()).toMatchObject([
        { location: newer.body.envelopes[0] },
      ]);
    });

    it("refuses a replayed position", async () => {
      await scenario.startTrip(child, [parent]);
      const location = scenario.buildLocation([parent]);
      await child.call("uploadLocation", location);

      expect(await child.getOutcome("uploadLocation", location)).toBe(
        "stale_update",
      );
    });

    it("refuses a position that is older than two minutes", async () => {
      await scenario.startTrip(child, [parent]);
      const location = scenario.buildLocation([parent]);
      scenario.advanceMinutes(2.1);

      expect(await child.getOutcome("uploadLocation", location)).toBe(
        "expired",
      );
    });

    it("refuses a position for a member who was not chosen", async () => {
      const other = await scenario.addMember(parent);
      await scenario.startTrip(child, [parent]);

      expect(
        await child.getOutcome(
          "uploadLocation",
          scenario.buildLocation([parent, other]),
        ),
      ).toBe("not_sharing");
    });

    it.each([{ status: "ringing" }, { shareMode: "status" }])(
      "refuses a position with %j",
      async (overrides) => {
        await scenario.startTrip(child, [parent], overrides);

        expect(
          await child.getOutcome(
            "uploadLocation",
            scenario.buildLocation([parent]),
          ),
        ).toBe("not_sharing");
      },
    );

    it("keeps the route and position across reports, until the mode becomes status only", async () => {
      const route = scenario.buildEnvelope(parent);
      const location = scenario.buildLocation([parent]);
      await scenario.startTrip(child, [parent], { routeEnvelopes: [route] });
      await child.call("uploadLocation", location);

      await reportStatus("underway", { bufferLevel: "tight" });
      expect(await getTrips()).toMatchObject([
        { route, location: location.body.envelopes[0] },
      ]);

      await reportStatus("underway", { shareMode: "status" });
      expect(await getTrips()).toMatchObject([{ route: null, location: null }]);
    });

    it.each([
      ["is no longer chosen", () => registerShare()],
      [
        "leaves the family",
        (other) => other.call("removeMember", { params: { id: other.id } }),
      ],
    ])(
      "deletes the envelopes of a recipient who %s",
      async (_title, dropRecipient) => {
        const other = await scenario.addMember(parent);
        await scenario.startTrip(child, [parent, other], {
          routeEnvelopes: [scenario.buildEnvelope(other)],
        });
        await child.call(
          "uploadLocation",
          scenario.buildLocation([parent, other]),
        );
        await dropRecipient(other);

        expect(await getTrips(other)).toEqual([]);
        expect(
          await scenario.store.trips.find({ memberId: child.id }),
        ).toMatchObject([
          {
            routeEnvelopes: [],
            locationEnvelopes: [{ recipientId: parent.id }],
          },
        ]);
      },
    );
  });

  describe("notices", () => {
    it("says since when there is no news from a silent phone, once", async () => {
      await registerShare();
      scenario.advanceMinutes(5);
      const reportedAt = scenario.getInstant();
      await reportStatus("waking");
      scenario.advanceMinutes(34);
      expect(await getNoticeKinds()).toEqual([]);

      scenario.advanceMinutes(1);
      await scenario.backend.runDueJobs();
      await registerShare(0);
      scenario.advanceMinutes(5);

      expect(await scenario.takeAlertKinds(parent)).toEqual([
        "joinRequest",
        "notice",
      ]);
      expect((await parent.getState()).notices).toMatchObject([
        { kind: "noNews", memberId: child.id, title: "Schule", reportedAt },
      ]);
    });

    it.each([
      ["planned", ["noNews"]],
      ["ringing", ["notLeft"]],
      ["underway", []],
      ["cancelled", []],
      ["skippedHoliday", []],
    ])("at the deadline, status %s gives %j", async (status, expected) => {
      await registerShare();
      await reportStatus(status);
      scenario.advanceMinutes(40);

      expect(await getNoticeKinds()).toEqual(expected);
    });

    it("follows a deadline that moves", async () => {
      await registerShare(40);
      await registerShare(100);
      scenario.advanceMinutes(99);
      expect(await getNoticeKinds()).toEqual([]);

      scenario.advanceMinutes(1);
      expect(await getNoticeKinds()).toEqual(["noNews"]);
    });

    it("waits for the reports that are queued behind a late registration", async () => {
      await registerShare(-10);
      await scenario.backend.runDueJobs();
      await reportStatus("underway");
      scenario.advanceMinutes(1);

      expect(await getNoticeKinds()).toEqual([]);
    });

    it("reports no silence after Plus has ended", async () => {
      await registerShare();
      await parent.call(
        "submitReceipt",
        scenario.buildReceipt(parent, "expired"),
      );
      scenario.advanceMinutes(40);

      expect(await getNoticeKinds()).toEqual([]);
    });

    it("announces each missed connection and the arrival once", async () => {
      await scenario.startTrip(child, [parent]);
      for (const status of ["underway", "underway", "arrived", "arrived"]) {
        await reportStatus(status, { missedConnectionCount: 1 });
      }

      expect(await getNoticeKinds()).toEqual(["missedConnection", "arrived"]);
    });

    it.each(["missed", "cancelled"])(
      "announces a trip that is %s after ringing",
      async (status) => {
        await scenario.startTrip(child, [parent], { status: "ringing" });
        await reportStatus(status);

        expect(await getNoticeKinds()).toEqual([status]);
      },
    );

    it("does not announce an arrival that is confirmed after sharing has ended", async () => {
      await scenario.startTrip(child, [parent]);
      scenario.advanceMinutes(91);
      await reportStatus("arrived", {
        estimatedArrivalAt: scenario.getInstant(-31),
      });

      expect(await getNoticeKinds()).toEqual([]);
    });

    it("lets only the recipient dismiss a notice", async () => {
      await scenario.startTrip(child, [parent], { status: "arrived" });
      const [{ id }] = (await parent.getState()).notices;

      await child.call("dismissNotice", { params: { id } });
      expect(await getNoticeKinds()).toEqual(["arrived"]);

      await parent.call("dismissNotice", { params: { id } });
      expect(await getNoticeKinds()).toEqual([]);
    });
  });
});
