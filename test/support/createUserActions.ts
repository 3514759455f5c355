import { fireEvent, within } from "@testing-library/react-native";

import type { TestWorld } from "./createTestWorld";

type Name = string | RegExp;

/** What a user does on the screens. Each action resolves once the app has settled. */
export function createUserActions(getView, world: TestWorld) {
  function pressElement(element) {
    fireEvent.press(element);
    return world.settle();
  }

  function press(name: Name, role = "button") {
    return pressElement(getView().getByRole(role, { name }));
  }

  return {
    press,
    /** For a name that the screen behind the sheet or dialog has too. */
    pressInDialog(name: Name, role = "button") {
      const dialog = getView()
        .root.findAll(
          ({ type, props }) =>
            typeof type === "string" && /dialog$/.test(props.role ?? ""),
        )
        .at(-1);
      return pressElement(within(dialog).getByRole(role, { name }));
    },
    typeText(label: Name, text: string) {
      fireEvent.changeText(getView().getByLabelText(label), text);
      return world.settle();
    },
    openTab(name: string) {
      const tabBar = getView().getByTestId("bottom-navigation-bar-content");
      // Paper's bar ignores touches until it has been measured.
      const measuredView = getView()
        .UNSAFE_getAllByProps({ testID: "bottom-navigation-bar" })
        .find(({ props }) => props.onLayout);
      fireEvent(measuredView, "layout", {
        nativeEvent: { layout: { width: 390, height: 80 } },
      });
      // A tab's name may end in its badge.
      return pressElement(
        within(tabBar).getByRole("button", { name: new RegExp(`^${name}`) }),
      );
    },
    /** Enters `HH:mm` into the open time picker and confirms it. */
    pickTime(timeOfDay: string) {
      const [hours, minutes] = timeOfDay.split(":");
      fireEvent.changeText(getView().getByLabelText("Stunde"), hours);
      fireEvent.changeText(getView().getByLabelText("Minute"), minutes);
      return pressElement(
        getView().getAllByRole("button", { name: "OK" }).at(-1),
      );
    },
  };
}
