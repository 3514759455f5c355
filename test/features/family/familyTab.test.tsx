import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { FakeMapView } from "../../../dev/fakes/FakeMapView";
import { grantPlus } from "../../../dev/family/sampleFamily";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { startSession } from "../../../src/core/account/sessionService";
import { renderFamily } from "./renderFamily";

const getPositionOnTheWay = (latOffset) => ({
  lat: SAMPLE_PLACES.home.lat + latOffset,
  lon: SAMPLE_PLACES.home.lon,
});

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

  it("shows the usual arrival time, and accepts only a later one", async () => {
    const { parent, child } = await renderRingingChild();
    await askFamily(child);
    expect(parent.screen.getByText(/Schule um 07:30/)).toBeOnTheScreen();

    await parent.press("Später …");
    expect(parent.screen.getByText(/statt um 07:30/)).toBeOnTheScreen();
    await parent.pickTime("07:30");

    expect(
      parent.screen.getByText("Wähle eine Zeit nach 07:30."),
    ).toBeOnTheScreen();
    expect(child.getState().occurrences[0].cantGoRequest.answer).toBe(
      "pending",
    );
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
