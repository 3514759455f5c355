import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { createFakeDevice } from "../../../dev/fakes/createFakeDevice";
import {
  addAdult,
  addChild,
  foundFamily,
  getMemberId,
} from "../../../dev/family/sampleFamily";
import { createSampleServer } from "../../../dev/region/createSampleServer";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { createPushGateway } from "../../../src/core/account/PushGateway";
import { createRuntime } from "../../../src/core/state/createRuntime";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import { createFamilyBackend } from "../../support/createFamilyBackend";

const SCHOOL_DATE = "2027-01-12";
export const OCCURRENCE_ID = `lessons:${SCHOOL_DATE}`;
export const POSITION_ON_THE_WAY = {
  lat: SAMPLE_PLACES.home.lat + 0.002137,
  lon: SAMPLE_PLACES.home.lon + 0.001213,
};

export const CANT_GO_EVENT = {
  type: "cantGoReported",
  occurrenceId: OCCURRENCE_ID,
  reason: "sick",
  note: "Bauchweh",
};

export const PROPOSAL_CONTENT = {
  message: "Passt das?",
  draft: {
    title: "Zahnarzt",
    arriveAt: "16:00",
    weekdays: [],
    oneOffDate: "2027-01-14",
    destination: {
      name: "Praxis",
      kind: "other",
      address: "Am Sportpark 3",
      lat: SAMPLE_PLACES.sportsGround.lat,
      lon: SAMPLE_PLACES.sportsGround.lon,
    },
  },
};

/** Apps without screens on fake devices, with both real servers, on the evening before a school day. */
export async function createHeadlessWorld(
  createBackendOverrides = async (_clock) => ({}),
) {
  const clock = createFakeClock(toBerlinInstant("2027-01-11", "20:00"));
  const publicServer = await createSampleServer({ clock });
  const backend = await createFamilyBackend(
    clock,
    publicServer,
    await createBackendOverrides(clock),
  );
  const phones = [];

  /** Runs the server's jobs and all reconcilers until no phone sends another request. */
  async function settle() {
    const countRequests = () =>
      phones.reduce(
        (sum, { device }) => sum + device.network.requests.length,
        0,
      );
    let requestCount;
    do {
      requestCount = countRequests();
      await backend.runDueJobs();
      for (const phone of phones) {
        await phone.runtime.reconcileLoop.waitUntilIdle();
      }
    } while (countRequests() !== requestCount);
  }

  async function startPhone() {
    const device = createFakeDevice({
      clock,
      position: SAMPLE_PLACES.home,
      publicHttpClient: publicServer.httpClient,
      accountHttpClient: {
        async sendRequest(request) {
          return phone.changeResponse(
            await backend.httpClient.sendRequest(request),
            request,
          );
        },
      },
    });
    const phone = {
      device,
      runtime: await createRuntime(device),
      /** Replace it to lose a response, or to play a server that answers wrongly. */
      changeResponse: (response, _request) => response,
      get id() {
        return getMemberId(phone.runtime);
      },
      get state() {
        return phone.runtime.dispatcher.getState();
      },
      get account() {
        return phone.state.account;
      },
      get occurrence() {
        return phone.state.occurrences.find(({ id }) => id === OCCURRENCE_ID);
      },
      listRequests: (pathPrefix = "/") =>
        device.network.requests.filter(
          ({ server, path }) =>
            server === "account" && path.startsWith(pathPrefix),
        ),
      listNotifications: () =>
        device.notifications.delivered
          .filter(({ channel }) => channel === "family")
          .map(({ title, body }) => `${title} | ${body}`),
      async dispatch(event) {
        await phone.runtime.dispatcher.dispatch(event);
        await settle();
      },
      async refresh() {
        await phone.runtime.synchronize("refresh");
        await settle();
      },
      async setOnline(isOnline) {
        device.network.setOnline(isOnline);
        await settle();
      },
      async moveTo(position, activity = "walking") {
        device.location.setPosition(position, activity);
        await settle();
      },
      sendNudge: (recipient, kind = "goNow") =>
        createPushGateway(phone.runtime).sendMessage(recipient.id, { kind }),
      async restart() {
        phone.runtime.stop();
        phone.runtime = await createRuntime(device);
        await settle();
      },
      /** Passes every later snapshot through `changeSnapshot`, which mutates it. */
      changeSnapshots(changeSnapshot) {
        phone.changeResponse = (response, { path }) => {
          const body = JSON.parse(response.body);
          if (path === "/state") {
            changeSnapshot(body);
          }
          return { ...response, body: JSON.stringify(body) };
        };
      },
    };
    phones.push(phone);
    backend.connectDevice(device);
    return phone;
  }

  /** Mama is the admin and pays, Papa is an adult member, Mia is a child with consent and a school appointment. */
  async function startMembers({ shareMode = null } = {}) {
    const [mother, father, child] = [
      await startPhone(),
      await startPhone(),
      await startPhone(),
    ];
    await foundFamily(mother.runtime, backend.readCode);
    await addAdult(mother.runtime, father.runtime, backend.readCode);
    await addChild(mother.runtime, child.runtime);
    await saveSchoolExample(
      child.runtime,
      shareMode ? { shareWith: [mother.id], shareMode } : {},
    );
    await settle();
    return { mother, father, child };
  }

  async function setNowMs(nowMs) {
    clock.setNowMs(nowMs);
    await settle();
  }

  return {
    clock,
    backend,
    settle,
    startPhone,
    startMembers,
    setTime: (timeOfDay, date = SCHOOL_DATE) =>
      setNowMs(toBerlinInstant(date, timeOfDay)),
    advanceSeconds: (durationSec) =>
      setNowMs(clock.getNowMs() + durationSec * 1000),
  };
}

export async function startFamily(options = {}) {
  const world = await createHeadlessWorld();
  return { world, ...(await world.startMembers(options)) };
}
