import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { createProposal } from "../../../src/core/account/proposalService";
import { PROPOSAL_CONTENT } from "../../core/account/createHeadlessWorld";
import { renderFamily } from "./renderFamily";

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

it("asks before a typed proposal is discarded", async () => {
  const { parent, childId } = await renderFamily();
  await parent.navigate("Proposal", { memberId: childId });
  await parent.typeText("Name des Termins", "Chor");

  await parent.goBack();

  expect(parent.getRouteName()).toBe("Proposal");
  expect(
    parent.screen.getByRole("button", { name: "Verwerfen" }),
  ).toBeOnTheScreen();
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
