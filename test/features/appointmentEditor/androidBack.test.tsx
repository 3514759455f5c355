import { BackHandler } from "react-native";

import { saveSecondHome } from "../../../dev/examples/changePlace";
import { openSavedAppointment } from "./openEditor";

test.each([
  ["a step", [/^Schritte/, /^Waschen/], "Duschen hinzufügen"],
  ["the stops", ["Weg", /^Einsteigen/], "Zur Haltestelle: mehr"],
  ["a weekday's origin", [/^Start/, /^Anderer Start/, /^Mittwoch/], /^Freitag/],
])(
  "Android's back button leads from %s to the sheet's first page",
  async (_, buttonNames, expectedName) => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const app = await openSavedAppointment({}, saveSecondHome);
    for (const name of buttonNames) {
      await app.press(name);
    }
    expect(app.screen.queryByRole("button", { name: expectedName })).toBeNull();

    await app.world.settle(addListener.mock.lastCall[1]);

    expect(app.screen.getByRole("button", { name: expectedName })).toBeTruthy();
  },
);
