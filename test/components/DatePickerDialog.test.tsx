import { fireEvent, screen } from "@testing-library/react-native";

import {
  DatePickerDialog,
  DateRangePickerDialog,
} from "../../src/components/DatePickerDialog";
import { renderComponent } from "../support/renderComponent";

async function renderDialog(Dialog) {
  const onConfirm = jest.fn();
  await renderComponent(
    <Dialog
      isVisible
      title="Datum"
      value={null}
      minDate="2027-12-15"
      onConfirm={onConfirm}
    />,
  );
  return onConfirm;
}

function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

function getDate(name) {
  return screen.getByRole("checkbox", { name });
}

test("picks a leap day in the next year", async () => {
  const onConfirm = await renderDialog(DatePickerDialog);

  press("Nächster Monat");
  press("Nächster Monat");
  fireEvent.press(getDate("Dienstag, 1. Feb. 2028"));
  fireEvent.press(getDate("Dienstag, 29. Feb. 2028"));
  press("Fertig");

  expect(screen.getByText("Februar 2028")).toBeOnTheScreen();
  expect(onConfirm).toHaveBeenCalledWith("2028-02-29");
});

test("offers nothing before the earliest date", async () => {
  await renderDialog(DatePickerDialog);

  expect(getDate(/ 14\. Dez/)).toBeDisabled();
  expect(getDate(/ 15\. Dez/)).toBeEnabled();
  expect(screen.getByRole("button", { name: "Voriger Monat" })).toBeDisabled();
});

test("a range can span two months", async () => {
  const onConfirm = await renderDialog(DateRangePickerDialog);

  fireEvent.press(getDate(/ 23\. Dez/));
  press("Nächster Monat");
  fireEvent.press(getDate(/ 6\. Jan/));
  press("Fertig");

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(6);
  expect(onConfirm).toHaveBeenCalledWith({
    startDate: "2027-12-23",
    endDate: "2028-01-06",
  });
});

test.each([
  ["an earlier date", [20, 17], "2027-12-17"],
  ["a third date", [17, 20, 24], "2027-12-24"],
])("%s starts a new range", async (_name, days, expectedDate) => {
  const onConfirm = await renderDialog(DateRangePickerDialog);

  for (const day of days) {
    fireEvent.press(getDate(new RegExp(` ${day}\\. Dez`)));
  }
  press("Fertig");

  expect(onConfirm).toHaveBeenCalledWith({
    startDate: expectedDate,
    endDate: expectedDate,
  });
});

test("a range says which of its ends the next tap sets", async () => {
  await renderDialog(DateRangePickerDialog);
  expect(screen.getByText("Tippe auf den ersten Tag.")).toBeOnTheScreen();

  fireEvent.press(getDate(/ 20\. Dez/));
  expect(screen.getByText(/Tippe auf den letzten/)).toBeOnTheScreen();

  fireEvent.press(getDate(/ 23\. Dez/));
  expect(screen.queryByText(/Tippe auf/)).toBeNull();
});
