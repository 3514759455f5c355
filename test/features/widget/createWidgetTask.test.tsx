import glyphMap from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";

import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { BUFFER_LEVEL_ICONS } from "../../../src/components/icons";
import { createI18n } from "../../../src/core/i18n/createI18n";
import { createOccurrence } from "../../../src/core/occurrence/createOccurrence";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import { createWidgetTask } from "../../../src/features/widget/createWidgetTask";
import { WidgetBufferChip } from "../../../src/features/widget/WidgetBufferChip";
import { INITIAL_APP_STATE } from "../../../src/models/AppState";
import {
  buildPlannedOccurrence,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";

const occurrence = createOccurrence(buildPlannedOccurrence());

const SMALL = { width: 130, height: 140 };
const MEDIUM = { width: 280, height: 150 };

/** The library's own components have a `__name__`; ours are called, as the library does. */
function collectTexts(node) {
  if (!node) {
    return [];
  }
  if (Array.isArray(node)) {
    return node.flatMap(collectTexts);
  }
  const { type, props } = node;
  return type.__name__
    ? [props.text ?? props.icon ?? collectTexts(props.children)].flat()
    : collectTexts(type(props));
}

function getGlyph(level) {
  return String.fromCodePoint(glyphMap[BUFFER_LEVEL_ICONS[level]]);
}

async function drawWidget(widgetInfo, time, occurrences = [occurrence]) {
  const runtime = {
    dependencies: {
      clock: createFakeClock(toBerlinInstant(SCHOOL_DATE, time)),
    },
    dispatcher: { getState: () => ({ ...INITIAL_APP_STATE, occurrences }) },
    i18n: createI18n("de"),
  };
  const renderWidget = jest.fn();
  await createWidgetTask(async () => runtime)({
    widgetInfo,
    renderWidget,
  });
  return collectTexts(renderWidget.mock.lastCall[0].light);
}

test("the small widget shows the leave time and the buffer", async () => {
  expect(await drawWidget(SMALL, "05:00")).toEqual([
    "Di, 12. Jan. · Schule",
    "Losgehen um",
    "06:53",
    getGlyph("relaxed"),
    "7 Min. Puffer",
  ]);
});

test("the medium widget adds the connection", async () => {
  expect(await drawWidget(MEDIUM, "05:00")).toContain(
    "Bus 62 um 07:01 ab Lindenplatz",
  );
});

test("the smallest widget gives up the title to keep the time and the buffer", async () => {
  expect(await drawWidget({ width: 110, height: 110 }, "05:00")).toEqual([
    "Losgehen um",
    "06:53",
    getGlyph("relaxed"),
    "7 Min. Puffer",
  ]);
});

test.each([
  [110, 0],
  [150, 1],
  [200, 3],
])(
  "in the morning a widget of height %i lists %i open steps",
  async (height, stepCount) => {
    const labels = occurrence.steps.map(({ label }) => label);

    const texts = await drawWidget({ ...MEDIUM, height }, "06:13");

    expect(texts.filter((text) => labels.includes(text))).toEqual(
      labels.slice(0, stepCount),
    );
  },
);

test.each(["relaxed", "tight", "hurry"])(
  "the level %s has the icon that it has in the app",
  (level) => {
    expect(collectTexts(<WidgetBufferChip level={level} text="" />)).toContain(
      getGlyph(level),
    );
  },
);

test("a widget without a plan says what to do", async () => {
  expect(await drawWidget(SMALL, "05:00", [])).toEqual([
    "Startklar",
    "Wann musst du wo sein? Leg einen Termin an.",
  ]);
});
