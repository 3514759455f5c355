import { createTemporaryDatabase } from "../../../dev/account/createTemporaryDatabase";
import { SAMPLE_TOWN } from "../../../dev/region/samplePlaces";
import { openPostgresStore } from "../../../server/src/account/store/postgres/openPostgresStore";
import { createProposal } from "../../../src/core/account/proposalService";
import { createRecordingLogger } from "../../server/createRecordingLogger";
import {
  dumpDatabase,
  findSampleCoordinates,
} from "../../support/dumpDatabase";
import {
  createHeadlessWorld,
  POSITION_ON_THE_WAY,
  PROPOSAL_CONTENT,
} from "./createHeadlessWorld";

let database;
let store;

beforeAll(async () => {
  database = await createTemporaryDatabase();
});

afterAll(async () => {
  await store?.close();
  await database?.drop();
});

test("a live trip and a proposal leave no coordinate or place name with the server", async () => {
  const { logger, getOutput } = createRecordingLogger();
  const world = await createHeadlessWorld(async (clock) => {
    store = await openPostgresStore({
      databaseUrl: database.url,
      clock,
      logger,
    });
    return { store, logger };
  });
  const { mother, child } = await world.startMembers({ shareMode: "liveMap" });
  await world.setTime("06:54");
  await child.moveTo(POSITION_ON_THE_WAY);
  await createProposal(mother.runtime, child.id, PROPOSAL_CONTENT);
  await mother.refresh();

  const texts = {
    database: await dumpDatabase(database),
    logs: getOutput(),
    pushes: JSON.stringify(world.backend.push.deliveredMessages),
    requests: JSON.stringify([mother.listRequests(), child.listRequests()]),
  };
  const decryptedText = JSON.stringify(mother.account.verified);
  expect(findSampleCoordinates(decryptedText, SAMPLE_TOWN)).toContain(
    String(POSITION_ON_THE_WAY.lat),
  );
  expect(texts.database).toContain(
    mother.account.snapshot.sharedTrips[0].location.ciphertext,
  );
  expect(texts.logs).toContain("/locations");
  expect(texts.pushes).toContain("proposal");
  for (const text of Object.values(texts)) {
    expect(findSampleCoordinates(text, SAMPLE_TOWN)).toEqual([]);
    expect(text).not.toMatch(/Lindenplatz|Sportpark|Zahnarzt/);
  }
  expect(texts.pushes + texts.logs).not.toMatch(/Mama|"Mia|Schule|Passt das/);
});
