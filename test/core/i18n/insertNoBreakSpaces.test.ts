import { insertNoBreakSpaces } from "../../../src/core/i18n/insertNoBreakSpaces";

test.each([
  ["9 Std. 32 Min. Puffer", "9\u00a0Std. 32\u00a0Min. Puffer"],
  ["Di, 12. Jan.", "Di, 12.\u00a0Jan."],
  ["30 Mar – 16 Apr", "30\u00a0Mar – 16\u00a0Apr"],
  ["in 18 Minuten", "in 18\u00a0Minuten"],
  ["In 10 Sekunden", "In 10\u00a0Sekunden"],
  ["last 7 days", "last 7\u00a0days"],
  ["3 min late", "3\u00a0min late"],
  ["noch 350 m", "noch 350\u00a0m"],
  ["92 % pünktlich", "92\u00a0% pünktlich"],
])("%s cannot break before its unit", (text, expectedText) => {
  expect(insertNoBreakSpaces(text)).toBe(expectedText);
});

test.each([
  ["Bus 62 um 07:01", "Bus\u00a062 um\u00a007:01"],
  ["Be there at 07:30", "Be there at\u00a007:30"],
])("%s cannot break before its line number or time", (text, expectedText) => {
  expect(insertNoBreakSpaces(text)).toBe(expectedText);
});

test.each(["Linie 62 hält hier", "Linie 3 Mindelheim", "07:30 muss ich los"])(
  "%s can break after its number",
  (text) => {
    expect(insertNoBreakSpaces(text)).toBe(text);
  },
);
