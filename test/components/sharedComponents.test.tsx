import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { AccessibilityInfo, BackHandler, Keyboard } from "react-native";

import { ErrorBoundary } from "../../src/app/ErrorBoundary";
import { AppText } from "../../src/components/AppText";
import { BufferChip } from "../../src/components/BufferChip";
import { Button } from "../../src/components/Button";
import {
  DatePickerDialog,
  DateRangePickerDialog,
} from "../../src/components/DatePickerDialog";
import { FormTextField } from "../../src/components/FormTextField";
import { MinuteStepper } from "../../src/components/MinuteStepper";
import { Sheet } from "../../src/components/Sheet";
import { TimeText } from "../../src/components/TimeText";
import { WeekdayPicker } from "../../src/components/WeekdayPicker";
import { toBerlinInstant } from "../../src/core/time/berlinTime";
import { useBackPress } from "../../src/hooks/useBackPress";
import { createUserActions } from "../support/createUserActions";
import { renderComponent } from "../support/renderComponent";

const { press, typeText } = createUserActions(() => screen, {
  settle: () => act(() => jest.advanceTimersByTimeAsync(500)),
});

afterEach(() => jest.restoreAllMocks());

test("a buffer chip that shows only minutes gives a screen reader the level too", async () => {
  await renderComponent(
    <BufferChip level="tight" bufferMin={4} shows="minutes" />,
  );

  expect(screen.getByLabelText("Wird knapp · 4 Min. Puffer")).toHaveTextContent(
    /4 Min\. Puffer$/,
  );
});

describe("TimeText", () => {
  const timeMs = toBerlinInstant("2027-01-12", "07:26");

  test("names the previous time of a changed one", async () => {
    await renderComponent(
      <TimeText timeMs={timeMs} previousTimeMs={timeMs - 180_000} />,
    );

    expect(screen.getByLabelText("07:26, vorher 07:23")).toBeOnTheScreen();
  });

  test("shows a time once if it changed within its minute", async () => {
    await renderComponent(
      <TimeText timeMs={timeMs + 20_000} previousTimeMs={timeMs} />,
    );

    expect(screen.getAllByText("07:26")).toHaveLength(1);
  });
});

test("a stepper stops at its limits", async () => {
  const onChange = jest.fn();
  await renderComponent(
    <MinuteStepper
      label="Fußweg"
      valueMin={2}
      maximumMin={2}
      incrementMin={5}
      onChange={onChange}
    />,
  );

  await press("Fußweg: mehr");
  await press("Fußweg: weniger");

  expect(onChange.mock.calls).toEqual([[0]]);
});

test("a stepper announces each changed value on iOS, but not its first", async () => {
  function Stepper() {
    const [valueMin, setValueMin] = useState(2);
    return (
      <MinuteStepper
        label="Fußweg"
        valueMin={valueMin}
        onChange={setValueMin}
      />
    );
  }
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  announce.mockClear();
  await renderComponent(<Stepper />);

  await press("Fußweg: mehr");
  await press("Fußweg: weniger");

  expect(announce.mock.calls).toEqual([
    [expect.stringMatching(/^3\sMin/)],
    [expect.stringMatching(/^2\sMin/)],
  ]);
});

function HeldStepper() {
  const [valueMin, setValueMin] = useState(20);
  return (
    <MinuteStepper
      label="Weg"
      valueMin={valueMin}
      maximumMin={30}
      onChange={setValueMin}
    />
  );
}

async function advanceRepeats(repeatCount) {
  for (let index = 0; index < repeatCount; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

test("the stepper counts on while a button is held", async () => {
  await renderComponent(<HeldStepper />);
  const button = screen.getByRole("button", { name: "Weg: mehr" });

  fireEvent(button, "longPress");
  await advanceRepeats(4);
  fireEvent(button, "pressOut");
  await advanceRepeats(4);

  expect(screen.getByText("25 Min.")).toBeOnTheScreen();
});

test("a held button stays stopped once the stepper has reached its limit", async () => {
  await renderComponent(<HeldStepper />);
  fireEvent(screen.getByRole("button", { name: "Weg: mehr" }), "longPress");
  await advanceRepeats(15);

  await press("Weg: weniger");

  expect(screen.getByText("29 Min.")).toBeOnTheScreen();
});

test("the weekday picker toggles a day and keeps the days sorted", async () => {
  const onChange = jest.fn();
  await renderComponent(<WeekdayPicker value={[2, 4]} onChange={onChange} />);

  await press("Mittwoch", "checkbox");
  await press("Dienstag", "checkbox");

  expect(onChange.mock.calls).toEqual([[[2, 3, 4]], [[4]]]);
});

test.each([
  [DatePickerDialog, "2027-03-28", "2027-03-28"],
  [
    DateRangePickerDialog,
    null,
    { startDate: "2027-01-11", endDate: "2027-01-11" },
  ],
])("%p returns calendar dates", async (Dialog, value, expectedValue) => {
  const onConfirm = jest.fn();
  await renderComponent(
    <Dialog
      isVisible
      title="Datum"
      value={value}
      minDate="2027-01-11"
      onConfirm={onConfirm}
    />,
  );

  await press("Fertig");

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

test("Android's back button closes a sheet and not its screen", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  await renderComponent(<Sheet isVisible title="Schritt" onClose={onClose} />);

  const isHandled = addListener.mock.calls.some(([, listener]) => listener());

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("an open sheet takes the back button before its screen's own handler", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  function Page() {
    const [isVisible, setIsVisible] = useState(false);
    useBackPress(true, () => undefined);
    return (
      <>
        <Button label="Öffnen" onPress={() => setIsVisible(true)} />
        <Sheet isVisible={isVisible} title="Schritt" onClose={onClose} />
      </>
    );
  }
  await renderComponent(<Page />);
  await press("Öffnen");

  const [, newestListener] = addListener.mock.lastCall;
  newestListener();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a sheet closes the keyboard that would cover it", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");

  await renderComponent(<Sheet isVisible title="Schritt" />);

  expect(dismiss).toHaveBeenCalled();
});

test("a field in a sheet keeps its text and shows the translated error", async () => {
  function Form() {
    const { control, handleSubmit } = useForm({ defaultValues: { name: "" } });
    return (
      <Sheet isVisible title="Schritt">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          rules={{ validate: () => "common.errorTitle" }}
        />
        <Button label="Speichern" onPress={handleSubmit(jest.fn())} />
      </Sheet>
    );
  }
  await renderComponent(<Form />);

  await typeText("Name", "Duschen");
  await press("Speichern");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Duschen");
  expect(screen.getByRole("alert")).toHaveTextContent("Das hat nicht geklappt");
});

test("a screen that throws is replaced by an error, from which a retry recovers", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error("Render failure");
    }
    return <AppText>Inhalt</AppText>;
  }
  await renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  isBroken = false;

  await press("Noch mal versuchen");

  expect(screen.getByText("Inhalt")).toBeOnTheScreen();
});
