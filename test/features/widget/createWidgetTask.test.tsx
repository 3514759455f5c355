import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { createI18n } from "../../../src/core/i18n/createI18n";
import { createOccurrence } from "../../../src/core/occurrence/createOccurrence";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import { createWidgetTask } from "../../../src/features/widget/createWidgetTask";
import { INITIAL_APP_STATE } from "../../../src/models/AppState";
import {
  buildPlannedOccurrence,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";

const occurrence = createOccurrence(buildPlannedOccurrence());

function collectTexts(node) {
  if (!node) {
    return [];
  }
  return Array.isArray(node)
    ? node.flatMap(collectTexts)
    : (node.props.text ?? collectTexts(node.props.children));
}

async function drawWidget(widgetName, time, occurrences = [occurrence]) {
  const runtime = {
    dependencies: {
      clock: createFakeClock(toBerlinInstant(SCHOOL_DATE, time)),
    },
    dispatcher: { getState: () => ({ ...INITIAL_APP_STATE, occurrences }) },
    i18n: createI18n("de"),
  };
  const renderWidget = jest.fn();
  await createWidgetTask(async () => runtime)({
    widgetInfo: { widgetName },
    renderWidget,
  });
  const { type: Widget, props } = renderWidget.mock.lastCall[0].light;
  return collectTexts(Widget(props));
}

test("the small widget shows the leave time and the buffer", async () => {
  expect(await drawWidget("DepartureSmall", "05:00")).toEqual([
    "Di, 12. Jan. · Schule",
    "Losgehen um",
    "06:53",
    "✓ 7 Min. Puffer",
  ]);
});

test("the medium widget adds the connection", async () => {
  expect(await drawWidget("DepartureMedium", "05:00")).toContain(
    "Bus 62 um 07:01 ab Lindenplatz",
  );
});

test("the large widget lists the open steps in the morning", async () => {
  expect(await drawWidget("DepartureLarge", "06:13")).toEqual(
    expect.arrayContaining(
      occurrence.steps.slice(0, 3).map(({ label }) => label),
    ),
  );
});

test("a widget without a plan says what to do", async () => {
  expect(await drawWidget("DepartureSmall", "05:00", [])).toEqual([
    "Startklar",
    "Wann musst du wo sein? Leg einen Termin an.",
  ]);
});
