import { execFile, spawn } from "node:child_process";
import { generateKeyPairSync } from "node:crypto";
import { on, once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

import { createTemporaryDatabase } from "../../dev/account/createTemporaryDatabase";
import { startSmtpInbox } from "../../dev/account/startSmtpInbox";
import { writeSampleFeed } from "../../dev/region/loadSampleTimetable";
import { SAMPLE_STOPS } from "../../dev/region/samplePlaces";
import { systemClock } from "../../server/src/shared/Clock";
import { signPlusToken } from "../../server/src/shared/plusToken";
import { encodeFeed } from "./public/realtime/realtimeFixtures";
import { startMockServer } from "./startMockServer";

const CONNECTIONS_PATH = `/connections?from=${SAMPLE_STOPS.lindenplatz.id}&to=${SAMPLE_STOPS.schulzentrum.id}&departAt=2027-01-12T06:00:00Z`;

/** Outside the checkout, so that no node_modules directory is within reach. */
let directory;
let serverProcess;

function runNode(args, options = { cwd: directory, env: {} }) {
  return promisify(execFile)(process.execPath, args, options);
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "startklar-build-"));
  await runNode(["--import", "tsx", "scripts/buildServer.ts", directory], {});
  await writeSampleFeed(path.join(directory, "feed"), "2027-01-11", "regular");
  await runNode(["importTimetable.cjs", "feed", "timetable"]);
});
afterEach(() => serverProcess?.kill("SIGKILL"));
afterAll(() => rm(directory, { recursive: true }));

async function startServer(bundleName, variables) {
  serverProcess = spawn(process.execPath, [bundleName], {
    cwd: directory,
    env: { PORT: "0", TIMETABLE_DIRECTORY: "timetable", ...variables },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const logLines = on(createInterface({ input: serverProcess.stdout }), "line");
  async function waitForLog(pattern) {
    const [line] = (await logLines.next()).value;
    return pattern.exec(line) ?? waitForLog(pattern);
  }
  const [url] = await waitForLog(/http:\/\/127\.0\.0\.1:\d+/);
  return { url, waitForLog };
}

test("the public server reports a delay that its worker thread decoded", async () => {
  const { privateKey, publicKey } = generateKeyPairSync("ed25519");
  const tripUpdate = {
    trip: { tripId: "62-0-418", startDate: "20270112" },
    stopTimeUpdate: [{ stopId: "birkenhof:B", departure: { delay: 180 } }],
  };
  const feed = encodeFeed([tripUpdate], {
    timestamp: Math.floor(Date.now() / 1000),
  });
  const publisher = await startMockServer((_, response) => response.end(feed));
  const { url, waitForLog } = await startServer("public.cjs", {
    PLUS_TOKEN_PUBLIC_KEY: publicKey.export({ type: "spki", format: "pem" }),
    REALTIME_CREDIT: "Publisher",
    REALTIME_URL: publisher.url,
  });
  await waitForLog(/realtime feed updated/);

  const { connections } = await (await fetch(url + CONNECTIONS_PATH)).json();
  const { token } = await signPlusToken(privateKey, systemClock);
  const query = new URLSearchParams({ tripId: connections[0].legs[0].tripId });
  const response = await fetch(`${url}/realtime?${query}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect((await response.json()).stops[1].delaySec).toBe(180);
});

test("on SIGTERM the public server finishes an open request and exits with status 0", async () => {
  let answerSearch;
  const photon = await startMockServer((_, response) => {
    answerSearch = () => response.end('{"features":[]}');
    serverProcess.kill("SIGTERM");
  });
  const { url, waitForLog } = await startServer("public.cjs", {
    PHOTON_URL: photon.url,
  });
  const exit = once(serverProcess, "exit");
  const search = fetch(`${url}/places/search?text=Rathaus`);
  await waitForLog(/shutting down/);
  answerSearch();

  expect((await (await search).json()).results).toMatchObject([
    { name: "Rathaus" },
  ]);
  expect(await exit).toEqual([0, null]);
});

test("the account server migrates an empty database and reports itself healthy", async () => {
  const database = await createTemporaryDatabase();
  const inbox = await startSmtpInbox();
  try {
    const { url } = await startServer("account.cjs", {
      DATABASE_URL: database.url,
      MAIL_FROM: "startklar@example.org",
      SMTP_URL: inbox.smtpUrl,
    });
    expect(await (await fetch(`${url}/health`)).json()).toEqual({
      status: "ok",
    });
  } finally {
    serverProcess.kill("SIGKILL");
    await inbox.close();
    await database.drop();
  }
});

test.each([
  ["public.cjs", "TIMETABLE_DIRECTORY"],
  ["account.cjs", "DATABASE_URL"],
])(
  "%s without configuration exits, naming %s",
  async (bundleName, variableName) => {
    await expect(runNode([bundleName])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`${variableName}: is required`),
    });
  },
);
