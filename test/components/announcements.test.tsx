import { NavigationContext } from "@react-navigation/native";
import { act } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { Banner } from "../../src/components/Banner";
import { LiveText } from "../../src/components/LiveText";
import { renderComponent } from "../support/renderComponent";

/** Renders `renderText("first")`, then `renderText("second")`, and returns what iOS announces. */
async function collectAnnouncements(renderText) {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  announce.mockClear();
  let changeText;
  function Content() {
    const [text, setText] = useState("first");
    changeText = setText;
    return renderText(text);
  }
  await renderComponent(<Content />);
  act(() => changeText("second"));
  return announce.mock.calls.flat();
}

test("a warning banner announces each of its messages", async () => {
  const announcements = await collectAnnouncements((text) => (
    <Banner icon="alert" tone="warning" message={text} />
  ));

  expect(announcements).toEqual(["first", "second"]);
});

test("a banner whose message shows an age is announced once", async () => {
  const announcements = await collectAnnouncements((text) => (
    <Banner icon="alert" tone="warning" message={text} showsAge />
  ));

  expect(announcements).toEqual(["first"]);
});

test("a live text on a screen behind another announces nothing", async () => {
  const navigation = { isFocused: () => false };

  const announcements = await collectAnnouncements((text) => (
    <NavigationContext value={navigation}>
      <LiveText>{text}</LiveText>
    </NavigationContext>
  ));

  expect(announcements).toEqual([]);
});
