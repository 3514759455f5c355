import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { TimePickerDialog } from "../../src/components/TimePickerDialog";
import { createUserActions } from "../support/createUserActions";
import { renderComponent } from "../support/renderComponent";

const { press, pickTime, typeText } = createUserActions(() => screen, {
  settle: () => act(() => jest.advanceTimersByTimeAsync(500)),
});

afterEach(() => jest.restoreAllMocks());

async function openPicker(onCancel) {
  const onConfirm = jest.fn();
  await renderComponent(
    <TimePickerDialog
      isVisible
      title="Ankunft"
      value="07:30"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />,
  );
  return onConfirm;
}

test("the grids mark the current time", async () => {
  await openPicker();

  expect(screen.getByRole("radio", { name: "7 Uhr" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Minute 30" })).toBeChecked();
});

test("one tap in each grid picks a time", async () => {
  const onConfirm = await openPicker();

  await press("16 Uhr", "radio");
  await press("Minute 5", "radio");
  await press("OK");

  expect(onConfirm).toHaveBeenCalledWith("16:05");
});

test("picking an hour keeps a typed minute", async () => {
  const onConfirm = await openPicker();

  await typeText("Minute", "42");
  await press("6 Uhr", "radio");
  await press("OK");

  expect(onConfirm).toHaveBeenCalledWith("06:42");
});

test.each([
  ["08:05", "08:05"],
  ["8:5", "08:05"],
  ["24:00", "00:00"],
])("typing %s confirms %s", async (input, expectedTime) => {
  const onConfirm = await openPicker();

  await pickTime(input);

  expect(onConfirm).toHaveBeenCalledWith(expectedTime);
});

test.each([
  ["25:00", "Die Stunde geht von 0 bis 23."],
  [":30", "Die Stunde geht von 0 bis 23."],
  ["7.:30", "Die Stunde geht von 0 bis 23."],
  ["07:60", "Die Minute geht von 0 bis 59."],
  ["07:", "Die Minute geht von 0 bis 59."],
])("typing %s names the range and confirms nothing", async (input, message) => {
  const onConfirm = await openPicker();

  await pickTime(input);

  expect(screen.getByRole("alert")).toHaveTextContent(message);
  expect(onConfirm).not.toHaveBeenCalled();
});

function pressBackdrop() {
  fireEvent.press(screen.UNSAFE_getByProps({ tabIndex: -1 }));
}

test("a tap on the backdrop cancels", async () => {
  const onCancel = jest.fn();
  await openPicker(onCancel);

  pressBackdrop();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test("a tap on the backdrop closes only the keyboard while that is open", async () => {
  const onCancel = jest.fn();
  await openPicker(onCancel);
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, "dismiss");

  pressBackdrop();

  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(onCancel).not.toHaveBeenCalled();
});

test("VoiceOver's escape gesture cancels", async () => {
  const onCancel = jest.fn();
  await openPicker(onCancel);

  fireEvent(screen.getByRole("heading"), "accessibilityEscape");

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test("the keyboard's return key confirms the typed time", async () => {
  const onConfirm = await openPicker();

  await typeText("Minute", "42");
  fireEvent(screen.getByLabelText("Minute"), "submitEditing");

  expect(onConfirm).toHaveBeenCalledWith("07:42");
});
