import { runImportCommand } from "../../../../server/src/public/timetable/runImportCommand";
import {
  buildFeed,
  createDirectory,
  writeFeed,
} from "../../../fixtures/gtfsFeed";

async function runCommand(...args) {
  const lines = [];
  const errors = [];
  const exitCode = await runImportCommand(args, {
    log: (line) => lines.push(line),
    error: (line) => errors.push(line),
  });
  return { exitCode, lines, errorText: errors.join("\n") };
}

it("prints progress, skipped rows and the result", async () => {
  const source = writeFeed(
    buildFeed({ trips: { T1: "A 07:00, Nowhere 07:05, B 07:10" } }),
  );

  const { exitCode, lines } = await runCommand(
    source,
    `${createDirectory()}/new/directory`,
  );

  expect(exitCode).toBe(0);
  expect(lines.slice(-6)).toEqual([
    "stop_times.txt 100%",
    "compile 0%",
    "write 0%",
    "write 100%",
    "Skipped rows: 1, first at stop_times.txt, line 3, column stop_id: undefined ID",
    expect.stringMatching(
      /^Activated feed \w{12}, valid from 2027-01-01 to 2027-12-31: 2 stations, 1 trips, 2 stop times$/,
    ),
  ]);
});

it("replaces a timetable with another region only with --allow-coverage-loss", async () => {
  const outputDirectory = createDirectory();
  await runCommand(writeFeed(buildFeed()), outputDirectory);
  const source = writeFeed(buildFeed({ stops: { A: 90_000, B: 92_000 } }));

  expect(await runCommand(source, outputDirectory)).toMatchObject({
    exitCode: 1,
    errorText: expect.stringMatching(
      /^Import failed: the feed loses 100%.*\nThe active timetable is unchanged.$/,
    ),
  });
  expect(
    await runCommand(source, outputDirectory, "--allow-coverage-loss"),
  ).toMatchObject({ exitCode: 0 });
});

it.each([[[]], [["feed.zip"]], [["feed.zip", "output", "--force"]]])(
  "prints the usage for the arguments %j",
  async (args) => {
    expect(await runCommand(...args)).toMatchObject({
      exitCode: 2,
      errorText: expect.stringContaining("Usage:"),
    });
  },
);
