import {
  foundFamily,
  requestJoin,
  SAMPLE_PROFILES,
  signUp,
} from "../../../dev/family/sampleFamily";
import { createInvite } from "../../../src/core/account/inviteService";
import { QrCode } from "../../../src/features/family/components/QrCode";
import { createFamilyWorld } from "../../support/createFamilyWorld";

async function renderParent() {
  const family = await createFamilyWorld();
  const parent = await family.renderApp({
    setUp: (runtime) => foundFamily(runtime, family.readCode),
  });
  async function createLink(kind) {
    let link;
    await family.world.settle(
      async () => ({ link } = await createInvite(parent.runtime, { kind })),
    );
    return link;
  }
  await parent.openTab("Familie");
  return { ...family, parent, createLink };
}

async function enterChildProfile(child) {
  await child.typeText("Name", "Mia");
  await child.typeText("Geburtsjahr", "2015");
  await child.press("Familie beitreten");
}

it("founds a family, invites a child by QR code and confirms the join", async () => {
  const { world, renderApp, readCode } = await createFamilyWorld();
  const parent = await renderApp({
    setUp: (runtime) => signUp(runtime, readCode),
  });
  const child = await renderApp({ permissionStatus: "requestable" });
  await parent.openTab("Familie");
  await parent.press("Familie gründen");
  await parent.press("Jemanden einladen");
  await parent.press(/Ein Kind/);

  await child.openTab("Familie");
  await child.press("Einladung scannen");
  await child.press("Kamera erlauben");
  await world.settle(() =>
    child.camera.showQrCode(parent.screen.UNSAFE_getByType(QrCode).props.text),
  );
  await enterChildProfile(child);
  expect(child.screen.getByText("Fast geschafft")).toBeOnTheScreen();
  await parent.press("Bestätigen");

  expect(parent.screen.getByText("Darf Mia Fahrten teilen?")).toBeOnTheScreen();
  expect(child.screen.getByText("Mitglieder · 2 von 6")).toBeOnTheScreen();
});

it("joins by a shared link that is pasted, after signing in", async () => {
  const { parent, renderApp, readCode } = await renderParent();
  await parent.press("Einladen");
  await parent.press(/Jemanden mit E-Mail-Adresse/);
  await parent.press("Link teilen");
  const teenager = await renderApp({ permissionStatus: "blocked" });
  await teenager.navigate("ScanInvite");
  await teenager.typeText(
    "Oder Link einfügen",
    parent.device.sharing.sharedTexts[0],
  );

  expect(
    teenager.screen.getByRole("button", { name: "Anmelden" }),
  ).toBeOnTheScreen();
  await teenager.world.settle(() =>
    signUp(teenager.runtime, readCode, { displayName: "Tom", birthYear: 2005 }),
  );
  await teenager.press("Familie beitreten");
  await parent.press(/Kind unter 16/, "radio");
  await parent.press("Bestätigen");

  expect(teenager.getState().account.snapshot.account.isChild).toBe(true);
});

describe("a join request", () => {
  async function receiveJoin(profile) {
    const { world, parent, renderApp, readCode } = await renderParent();
    const newcomer = await renderApp({
      setUp: (runtime) => signUp(runtime, readCode, profile),
    });
    await world.settle(() =>
      requestJoin(parent.runtime, newcomer.runtime, { kind: "member" }),
    );
    return parent;
  }

  it("can admit an adult as an admin", async () => {
    const parent = await receiveJoin(SAMPLE_PROFILES.father);

    await parent.press(/^Admin/, "radio");
    await parent.press("Bestätigen");

    expect(parent.getState().account.snapshot.family.members[1].role).toBe(
      "admin",
    );
  });

  it("does not offer the admin role for a 17-year-old", async () => {
    const parent = await receiveJoin({ displayName: "Tom", birthYear: 2009 });

    expect(
      parent.screen.getByRole("radio", { name: /^Mitglied/ }),
    ).toBeChecked();
    expect(parent.screen.queryByRole("radio", { name: /^Admin/ })).toBeNull();
  });
});

it("stops showing a code that a withdrawn join has used up", async () => {
  const { parent, renderApp, world } = await renderParent();
  await parent.press("Einladen");
  await parent.press(/Ein Kind/);
  const child = await renderApp({
    initialLink: parent.screen.UNSAFE_getByType(QrCode).props.text,
  });
  await enterChildProfile(child);

  await child.press("Anfrage zurückziehen");
  await world.advanceSeconds(3);

  expect(parent.screen.getByText("Wen lädst du ein?")).toBeOnTheScreen();
});

describe("an invite link", () => {
  it.each(["https://startklar.example/", "startklar://"])(
    "with the prefix %s opens on a cold start without contacting the server",
    async (prefix) => {
      const { renderApp, createLink } = await renderParent();
      const link = await createLink("child");
      const child = await renderApp({
        initialLink: link.replace("https://startklar.example/", prefix),
      });

      expect(
        child.screen.getByRole("button", { name: "Familie beitreten" }),
      ).toBeOnTheScreen();
      expect(
        child.device.network.requests.filter(
          ({ server }) => server === "account",
        ),
      ).toEqual([]);
    },
  );

  it("leads back to the tabs after a cold start", async () => {
    const { renderApp, createLink } = await renderParent();
    const child = await renderApp({ initialLink: await createLink("child") });

    await child.goBack();

    expect(child.getRouteName()).toBe("Appointments");
  });

  it("waits until onboarding is complete", async () => {
    const { renderApp, createLink } = await renderParent();
    const child = await renderApp({
      initialLink: await createLink("child"),
      settings: { isOnboardingComplete: false },
    });
    expect(child.getRouteName()).toBe("Onboarding");
    await child.dispatch({
      type: "settingsChanged",
      changes: { isOnboardingComplete: true },
    });

    expect(child.getRouteName()).toBe("Join");
  });

  it("that is cut off is explained", async () => {
    const { world, parent, createLink } = await renderParent();
    const link = await createLink("child");
    await world.settle(() =>
      parent.device.links.deliverLink(link.slice(0, -10)),
    );

    expect(
      parent.screen.getByText("Der Link ist nicht vollständig"),
    ).toBeOnTheScreen();
  });

  it("is refused with its reason once it is revoked", async () => {
    const { parent, renderApp, createLink } = await renderParent();
    const child = await renderApp({ initialLink: await createLink("child") });
    await parent.press("Einladung zurückziehen");
    await enterChildProfile(child);

    expect(
      child.screen.getByText(/Diese Einladung gilt nicht mehr/),
    ).toBeOnTheScreen();
  });
});

it("tells a declined child, and leaves it without an account", async () => {
  const { world, parent, renderApp } = await renderParent();
  const child = await renderApp();
  await world.settle(() =>
    requestJoin(
      parent.runtime,
      child.runtime,
      { kind: "child" },
      SAMPLE_PROFILES.daughter,
    ),
  );
  await parent.press("Ablehnen");
  await child.openTab("Familie");
  expect(child.screen.getByText("Das wurde nicht bestätigt")).toBeOnTheScreen();
  await child.press("OK");

  expect(child.getState().account.sessionId).toBeNull();
});

it("says so when a scanned code is no invite", async () => {
  const { world, renderApp } = await createFamilyWorld();
  const app = await renderApp();
  await app.navigate("ScanInvite");
  await world.settle(() => app.camera.showQrCode("https://example.org"));

  expect(
    app.screen.getByText("Das ist keine Einladung von Startklar."),
  ).toBeOnTheScreen();
  expect(app.getRouteName()).toBe("ScanInvite");
});

it("connects a child's new phone without asking for a name", async () => {
  const { renderApp, renderParentAndChild } = await createFamilyWorld();
  const { parent, childId } = await renderParentAndChild();
  await parent.navigate("Member", { memberId: childId });
  await parent.press("Neues Handy verbinden");
  await parent.press("Code zeigen");
  const newPhone = await renderApp({
    initialLink: parent.screen.UNSAFE_getByType(QrCode).props.text,
  });
  await newPhone.press("Familie beitreten");
  await parent.press("Bestätigen");

  expect(newPhone.screen.getByText("Mia (du)")).toBeOnTheScreen();
});
