import { loadTimetable } from "../../../../server/src/public/timetable/loadTimetable";
import { buildFeed, importFiles } from "../../../fixtures/gtfsFeed";

/** Three districts 100 km apart, each with one line; the last is a hamlet of two stops. */
function buildRelease({ north = 20, hamlet = 20, idPrefix = "" } = {}) {
  const districts = [
    { name: "South", stopCount: 40, tripCount: 20 },
    { name: "North", stopCount: 40, tripCount: north },
    { name: "Hamlet", stopCount: 2, tripCount: hamlet },
  ];
  const stops = {};
  const trips = {};
  districts.forEach(({ name, stopCount, tripCount }, district) => {
    const stopIds = Array.from(
      { length: stopCount },
      (_, index) => `${idPrefix}${name}${index}`,
    );
    stopIds.forEach(
      (id, index) => (stops[id] = district * 100_000 + index * 600),
    );
    for (let trip = 0; trip < tripCount; trip++) {
      trips[`${name}${trip}`] = stopIds.map((id) => `${id} 07:00`).join(", ");
    }
  });
  return buildFeed({ stops, trips });
}

it("refuses a release that loses 95% of a district, and says where", async () => {
  const { outputDirectory, summary } = await importFiles(buildRelease());

  await expect(
    importFiles(buildRelease({ north: 1 }), { outputDirectory }),
  ).rejects.toThrow(
    /loses 95% of the stop times \(40 of 800 remain\) at 40 stations around "North\d+".*--allow-coverage-loss/,
  );

  expect((await loadTimetable(outputDirectory)).feedVersion).toBe(
    summary.feedVersion,
  );
});

it.each([
  ["a lost district if the operator allows it", { north: 0 }, true],
  ["a holiday timetable with half the trips", { north: 10 }, false],
  ["the closure of a few stops", { hamlet: 0 }, false],
  ["new IDs for every stop", { idPrefix: "new" }, false],
])("accepts %s", async (_, changes, allowCoverageLoss) => {
  const { outputDirectory, summary } = await importFiles(buildRelease());

  const { timetable } = await importFiles(buildRelease(changes), {
    outputDirectory,
    allowCoverageLoss,
  });

  expect(timetable.feedVersion).not.toBe(summary.feedVersion);
});
