import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { FakeMapView } from "../../../dev/fakes/FakeMapView";
import {
  addAdult,
  getMemberId,
  grantPlus,
} from "../../../dev/family/sampleFamily";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { createProposal } from "../../../src/core/account/proposalService";
import { startSession } from "../../../src/core/account/sessionService";
import { PROPOSAL_CONTENT } from "../../core/account/createHeadlessWorld";
import { createFamilyWorld } from "../../support/createFamilyWorld";

const getPositionOnTheWay = (latOffset) => ({
  lat: SAMPLE_PLACES.home.lat + latOffset,
  lon: SAMPLE_PLACES.home.lon,
});

async function renderFamily(options) {
  const family = await createFamilyWorld();
  const members = await family.renderParentAndChild(options);
  await members.parent.openTab("Familie");
  return { ...family, ...members };
}

async function startTrip() {
  const family = await renderFamily();
  const { world, child, parentId } = family;
  await world.settle(() =>
    saveSchoolExample(child.runtime, {
      shareWith: [parentId],
      shareMode: "liveMap",
    }),
  );
  await world.setTime("06:54", "2027-01-12");
  await world.settle(() =>
    child.device.location.setPosition(getPositionOnTheWay(0.002), "walking"),
  );
  return family;
}

describe("a shared trip", () => {
  it("is visible to the sharer", async () => {
    const { child } = await startTrip();

    expect(
      child.screen.getByText(
        "Mama sieht deinen Status und unterwegs deinen Standort",
      ),
    ).toBeOnTheScreen();
  });

  it("is no longer named on the sharer's screen after the arrival", async () => {
    const { world, child } = await startTrip();

    await world.setTime("07:23");
    await world.settle(() =>
      child.device.location.setPosition(SAMPLE_PLACES.school, "walking"),
    );

    expect(child.getRouteName()).toBe("Morning");
    expect(child.screen.queryByText(/Mama sieht deinen Status/)).toBeNull();
  });

  it("loads the map on request, and follows the position", async () => {
    const { world, parent, child } = await startTrip();
    expect(parent.screen.getByText("Mia ist unterwegs")).toBeOnTheScreen();
    expect(parent.screen.UNSAFE_queryByType(FakeMapView)).toBeNull();
    await parent.press(/Karte/);
    await world.advanceSeconds(10);
    await world.settle(() =>
      child.device.location.setPosition(getPositionOnTheWay(0.003), "walking"),
    );
    await world.advanceSeconds(12);

    expect(
      parent.screen.UNSAFE_getByType(FakeMapView).props.markers,
    ).toContainEqual(
      expect.objectContaining({
        kind: "person",
        ...getPositionOnTheWay(0.003),
      }),
    );
    expect(
      parent.screen.getByText("Ende-zu-Ende verschlüsselt · vor 12 Sek."),
    ).toBeOnTheScreen();
  });

  it("warns of an old position", async () => {
    const { world, parent, child } = await startTrip();
    await world.settle(() => child.device.network.setOnline(false));
    await world.advanceSeconds(240);

    expect(
      parent.screen.getByText(/Der letzte Standort kam vor 4 Min. an/),
    ).toBeOnTheScreen();
  });

  it("turns into a notice on arrival, which can be closed", async () => {
    const { world, parent, child } = await startTrip();
    await world.setTime("07:23");
    await world.settle(() =>
      child.device.location.setPosition(SAMPLE_PLACES.school, "walking"),
    );
    expect(parent.screen.queryByText("Mia ist unterwegs")).toBeNull();
    await parent.press("Schließen: Mia ist angekommen");

    expect(parent.screen.queryByText("Mia ist angekommen")).toBeNull();
  });

  it.each(["Jetzt los!", "Alles ok?"])(
    "carries the nudge '%s' to the child's screen",
    async (text) => {
      const { parent, child } = await startTrip();
      await parent.press(text);

      expect(child.screen.getByText(`Mama: ${text}`)).toBeOnTheScreen();
    },
  );
});

it("shows why a queued call was given up", async () => {
  const { world, parent } = await renderFamily();
  await world.settle(() => parent.device.network.setOnline(false));
  await parent.press(/Mia/);
  await parent.press("Alles ok?");
  await parent.goBack();
  expect(
    parent.screen.getByText(/1 Nachricht wartet auf Netz/),
  ).toBeOnTheScreen();
  await world.advanceSeconds(360);

  expect(
    parent.screen.getByText("Dein Stupser wurde nicht gesendet"),
  ).toBeOnTheScreen();
});

it.each([
  ["cancelled", /Für die ganze Familie enden Teilen/],
  ["expired", /Ohne Plus sagen Kinder ab, ohne zu fragen/],
])(
  "tells an admin what a subscription that is %s means for the children",
  async (kind, expectedText) => {
    const { world, parent, readCode } = await renderFamily();

    await world.settle(() => grantPlus(parent.runtime, readCode, kind));

    expect(parent.screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it("offers a retry when the account cannot be loaded after sign-in", async () => {
  const { world, parent } = await renderFamily();
  parent.device.network.unreachableServers.add("account");
  await world.settle(() =>
    startSession(
      parent.runtime,
      parent.device.keychain.secrets.get("sessionToken"),
    ),
  );
  parent.device.network.unreachableServers.clear();
  await parent.press("Noch mal versuchen");

  expect(parent.screen.getByText("Mitglieder · 2 von 6")).toBeOnTheScreen();
});

it("asks for an invite on a phone that lacks the member's keys", async () => {
  const { world, parent } = await renderFamily();
  parent.device.keychain.secrets.delete("keyring");
  await world.advanceSeconds(15);

  expect(parent.screen.getByText("Ein neues Handy?")).toBeOnTheScreen();
});

describe("a can't-go request", () => {
  async function renderRingingChild() {
    const family = await renderFamily();
    await family.world.settle(() => saveSchoolExample(family.child.runtime));
    await family.world.setTime("06:53", "2027-01-12");
    return family;
  }

  async function askFamily(child) {
    await child.press("Ich kann heute nicht");
    await child.press(/Ich bin krank/, "radio");
    await child.press("Familie fragen");
  }

  it("can be answered on a phone that lacks the admin's keys", async () => {
    const { parent, child } = await renderRingingChild();
    parent.device.keychain.secrets.delete("keyring");
    await askFamily(child);
    await parent.press("OK");

    expect(child.getState().occurrences[0].status).toBe("cancelled");
  });

  it("is listed once among the news after an OK for a shared trip", async () => {
    const { parent, child } = await startTrip();
    await askFamily(child);

    await parent.press("OK");

    expect(parent.screen.getByText("Mama hat OK gesagt")).toBeOnTheScreen();
    expect(parent.screen.queryByText("Mia hat abgesagt")).toBeNull();
  });

  it("offers no later time once its day has passed", async () => {
    const { world, parent, child } = await renderRingingChild();
    await askFamily(child);

    await world.setTime("05:00", "2027-01-13");

    expect(
      parent.screen.getByText("Mia konnte am Di, 12. Jan. nicht"),
    ).toBeOnTheScreen();
    expect(
      parent.screen.getByRole("button", { name: "Nein" }),
    ).toBeOnTheScreen();
    expect(
      parent.screen.queryByRole("button", { name: "Später …" }),
    ).toBeNull();
  });

  it("tells an offline child that nobody has received it", async () => {
    const { world, child } = await renderRingingChild();
    await world.settle(() => child.device.network.setOnline(false));
    await askFamily(child);

    expect(
      child.screen.getByText(/Deine Frage ist noch nicht angekommen/),
    ).toBeOnTheScreen();
  });
});

describe("a received proposal", () => {
  async function receiveProposal(draftChanges, options) {
    const { world, parent, child, childId } = await renderFamily(options);
    await world.settle(async () => {
      await saveSchoolExample(child.runtime);
      await createProposal(parent.runtime, childId, {
        message: "",
        draft: { ...PROPOSAL_CONTENT.draft, ...draftChanges },
      });
    });
    await child.openTab("Familie");
    return child.screen;
  }

  it("cannot be accepted if it leads from home to home", async () => {
    const { lat, lon } = SAMPLE_PLACES.home;
    const screen = await receiveProposal({
      destination: { ...PROPOSAL_CONTENT.draft.destination, lat, lon },
    });

    expect(screen.getByText(/Das Ziel ist dein Zuhause/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Annehmen" })).toBeNull();
  });

  it("cannot be accepted once its date has passed", async () => {
    const screen = await receiveProposal({ oneOffDate: "2027-01-10" });

    expect(
      screen.getByText("Dieses Datum ist schon vorbei."),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Annehmen" })).toBeNull();
  });

  it("offers a child without consent no counter-proposal", async () => {
    const screen = await receiveProposal({}, { hasConsent: false });

    expect(screen.getByRole("button", { name: "Annehmen" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Ändern …" })).toBeNull();
  });
});

it("names what a proposal still lacks", async () => {
  const { parent, childId } = await renderFamily();
  await parent.navigate("Proposal", { memberId: childId });
  await parent.press("Vorschlag senden");

  for (const text of ["Wähle ein Ziel.", "Wähle mindestens einen Tag."]) {
    expect(parent.screen.getByText(text)).toBeOnTheScreen();
  }
});

it("proposes a place that was just added, under its name", async () => {
  const { parent, childId } = await renderFamily();
  await parent.navigate("Proposal", { memberId: childId });
  await parent.dispatch({
    type: "placeSaved",
    place: {
      ...PROPOSAL_CONTENT.draft.destination,
      id: "practice",
      federalState: null,
      municipalHolidays: [],
      schoolGroup: "general",
    },
  });

  await parent.press("Mittwoch", "checkbox");
  await parent.press("Vorschlag senden");

  expect(
    Object.values(parent.getState().account.verified.drafts),
  ).toMatchObject([{ title: "Praxis", destination: { name: "Praxis" } }]);
});

it("shows a child's pause as news that the admin can close", async () => {
  const { world, parent, child, parentId } = await renderFamily();
  await world.settle(() =>
    saveSchoolExample(child.runtime, { shareWith: [parentId] }),
  );
  await child.dispatch({
    type: "pauseAdded",
    appointmentIds: ["lessons"],
    pause: { startDate: "2027-01-12", endDate: "2027-01-15" },
  });

  await parent.press("Schließen: Mia: Die Fahrt am Di, 12. Jan. fällt weg");

  expect(parent.getState().account.snapshot.planChanges).toEqual([]);
});

describe("the member screen", () => {
  it("makes an adult an admin", async () => {
    const { parent, renderApp, readCode } = await renderFamily();
    const father = await renderApp({
      setUp: (runtime) => addAdult(parent.runtime, runtime, readCode),
    });
    await parent.navigate("Member", { memberId: getMemberId(father.runtime) });
    await parent.press(/Admin/, "switch");
    await father.openTab("Familie");

    expect(
      father.screen.getByRole("button", { name: "Einladen" }),
    ).toBeOnTheScreen();
  });

  it("explains why the last admin keeps the role", async () => {
    const { parent } = await renderFamily();
    await parent.press(/Mama \(du\)/);
    await parent.press(/Admin/, "switch");

    expect(
      parent.screen.getByText("Die Familie braucht mindestens einen Admin."),
    ).toBeOnTheScreen();
  });

  it("offers a child neither consent nor roles", async () => {
    const { child, childId } = await renderFamily();
    await child.navigate("Member", { memberId: childId });

    expect(
      child.screen.getByText(/Mama hat am 11. Jan. zugestimmt/),
    ).toBeOnTheScreen();
    expect(
      child.screen.queryByRole("button", { name: "Zustimmung zurückziehen" }),
    ).toBeNull();
    expect(child.screen.queryByRole("switch")).toBeNull();
  });

  it("offers a child neither to leave nor to sign out", async () => {
    const { child, childId } = await renderFamily();
    await child.navigate("Member", { memberId: childId });
    expect(child.screen.queryByText("Familie verlassen")).toBeNull();
    await child.navigate("Account");

    expect(child.screen.getByText("Konto löschen")).toBeOnTheScreen();
    expect(child.screen.queryByText("Abmelden")).toBeNull();
  });

  it("tells a child without consent why it cannot propose", async () => {
    const { child, parentId } = await renderFamily({ hasConsent: false });
    await child.navigate("Member", { memberId: parentId });

    expect(
      child.screen.getByRole("button", {
        name: /Zustimmung eines Erwachsenen nötig/,
      }),
    ).toBeDisabled();
  });

  it("removes a child, whose phone then says that it is signed out", async () => {
    const { parent, child } = await renderFamily();
    await parent.press(/Mia/);
    await parent.press("Aus der Familie entfernen");
    await parent.pressInDialog("Entfernen");
    await child.openTab("Familie");

    expect(parent.screen.getByText("Mitglieder · 1 von 6")).toBeOnTheScreen();
    expect(child.screen.getByText(/Du wurdest abgemeldet/)).toBeOnTheScreen();
  });

  it("lets a member leave", async () => {
    const { parent } = await renderFamily();
    await parent.press(/Mama \(du\)/);
    await parent.press("Familie verlassen");
    await parent.pressInDialog("Verlassen");

    expect(
      parent.screen.getByRole("button", { name: "Familie gründen" }),
    ).toBeOnTheScreen();
  });
});
