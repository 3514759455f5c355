import { addAdult, getMemberId } from "../../../dev/family/sampleFamily";
import { renderFamily } from "./renderFamily";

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
