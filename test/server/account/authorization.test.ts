import { accountRoutes } from "@startklar/api-schema/account";

import { describeWithEachStore } from "./support/describeWithEachStore";
import { createRandomHex, OCCURRENCE_PARAMS } from "./support/inputs";

const ROLES = [
  "anonymous",
  "stranger",
  "foreignAdmin",
  "member",
  "childWithoutConsent",
  "removedMember",
];

const OK = "ok";
const NO_SESSION = "unauthorized";
const NO_FAMILY = "family_required";
const NOT_FOUND = "not_found";
const NOT_ADMIN = "admin_required";
const NO_CONSENT = "adult_consent_required";
const NOT_CHILD = "child_required";
const IN_FAMILY = "already_in_family";

const PUBLIC = [OK, OK, OK, OK, OK, OK];
const OWN_DATA = [NO_SESSION, OK, OK, OK, OK, OK];
const ADMINS = [
  NO_SESSION,
  NO_FAMILY,
  NOT_FOUND,
  NOT_ADMIN,
  NOT_ADMIN,
  NO_FAMILY,
];
const OWNER = [
  NO_SESSION,
  NOT_FOUND,
  NOT_FOUND,
  NOT_FOUND,
  NOT_FOUND,
  NOT_FOUND,
];
const OWNER_IN_FAMILY = [
  NO_SESSION,
  NO_FAMILY,
  NOT_FOUND,
  NOT_FOUND,
  NOT_FOUND,
  NO_FAMILY,
];
const SHARERS = [NO_SESSION, NO_FAMILY, NOT_FOUND, OK, NO_CONSENT, NO_FAMILY];
const SHARE_OWNER = [
  NO_SESSION,
  NO_FAMILY,
  NOT_FOUND,
  NOT_FOUND,
  NO_CONSENT,
  NO_FAMILY,
];

/**
 * For each route: the outcome for each of `ROLES`, and the input. Inputs aim at the records of
 * `family.admin` and `family.child`, who hold none of these roles.
 */
function defineRows(scenario) {
  const buildIdInput = (record, body) => ({ params: { id: record.id }, body });
  return {
    requestCode: [
      PUBLIC,
      () => ({ body: { email: `${createRandomHex(8)}@example.org` } }),
    ],
    verifyCode: [
      ROLES.map(() => "invalid_code"),
      ({ admin }) => ({ body: { email: admin.email, code: "000000" } }),
    ],
    signOut: [OWN_DATA],
    getState: [OWN_DATA],
    updateProfile: [OWN_DATA, (_family, caller) => ({ body: caller.profile })],
    deleteAccount: [OWN_DATA],
    registerPushToken: [
      OWN_DATA,
      () => ({
        body: { service: "apns", token: createRandomHex(), language: "de" },
      }),
    ],
    submitReceipt: [
      [NO_SESSION, ...ROLES.slice(1).map(() => "receipt_in_use")],
      ({ admin }) => scenario.buildReceipt(admin),
    ],
    issuePlusToken: [
      [NO_SESSION, "plus_required", OK, OK, OK, "plus_required"],
    ],
    createFamily: [
      [NO_SESSION, OK, IN_FAMILY, IN_FAMILY, IN_FAMILY, OK],
      () => ({ body: { publicKey: createRandomHex() } }),
    ],
    joinFamily: [
      ROLES.map(() => "invite_invalid"),
      ({ invite }) => scenario.buildJoin(invite),
    ],
    cancelJoin: [OWN_DATA],
    createInvite: [
      ADMINS,
      ({ child }) => ({ body: { kind: "replacement", memberId: child.id } }),
    ],
    confirmJoin: [OWNER_IN_FAMILY, ({ confirmation }) => confirmation],
    revokeInvite: [OWNER, ({ invite }) => buildIdInput(invite)],
    acknowledgeIntroduction: [
      OWN_DATA,
      ({ introduction }) => buildIdInput(introduction),
    ],
    updateMember: [
      ADMINS,
      ({ admin }) => buildIdInput(admin, { role: "member" }),
    ],
    updateConsent: [ADMINS, ({ child }) => scenario.buildConsent(child, false)],
    removeMember: [ADMINS, ({ child }) => buildIdInput(child)],
    registerShare: [
      SHARERS,
      ({ admin }) => scenario.buildRegistration([admin]),
    ],
    reportStatus: [SHARE_OWNER, () => scenario.buildReport("arrived")],
    deleteShare: [OWN_DATA, () => ({ params: OCCURRENCE_PARAMS })],
    uploadLocation: [
      SHARE_OWNER,
      ({ admin }) => scenario.buildLocation([admin]),
    ],
    getLocations: [[NO_SESSION, NO_FAMILY, OK, OK, OK, NO_FAMILY]],
    dismissNotice: [OWN_DATA, ({ notice }) => buildIdInput(notice)],
    createProposal: [SHARERS, ({ admin }) => scenario.buildProposal(admin)],
    counterProposal: [
      OWNER,
      ({ admin, proposal }) =>
        buildIdInput(proposal, {
          revision: 1,
          message: "",
          appointmentDraft: scenario.buildEnvelope(admin),
        }),
    ],
    acceptProposal: [
      OWNER,
      ({ proposal }) => buildIdInput(proposal, { revision: 1 }),
    ],
    rejectProposal: [OWNER, ({ proposal }) => buildIdInput(proposal)],
    createCantGoRequest: [
      [NO_SESSION, NO_FAMILY, NOT_CHILD, NOT_CHILD, OK, NO_FAMILY],
      () => scenario.buildCantGo(),
    ],
    answerCantGoRequest: [
      ADMINS,
      ({ request }) => buildIdInput(request, { answer: "ok" }),
    ],
    withdrawCantGoRequest: [
      OWNER_IN_FAMILY,
      ({ request }) => buildIdInput(request),
    ],
    sendNudge: [
      [NO_SESSION, NO_FAMILY, NOT_FOUND, OK, OK, NO_FAMILY],
      ({ admin }) => scenario.buildNudge(admin),
    ],
  };
}

/** These calls change the caller's own account or membership, or write to the admin. */
const STATE_CHANGING_ROUTES = [
  "signOut",
  "deleteAccount",
  "createFamily",
  "registerShare",
  "createProposal",
  "createCantGoRequest",
  "sendNudge",
];

/** Routes outside the table, which take no session. Their own tests cover their authentication. */
const SESSIONLESS_ROUTES = [
  "GET /health",
  "GET /account-deletion",
  "POST /account-deletion",
  "POST /store-notifications/:store",
];

async function createFamilyWithRoles(scenario) {
  const admin = await scenario.createAdmin();
  const child = await scenario.addChild(admin);
  const callers = {
    anonymous: { ...scenario.createClient(), profile: admin.profile },
    stranger: await scenario.createUser(),
    foreignAdmin: await scenario.createAdmin(),
    member: await scenario.addMember(admin),
    childWithoutConsent: await scenario.addChild(admin, { hasConsent: false }),
    removedMember: await scenario.addMember(admin, { role: "admin" }),
  };
  await scenario.startTrip(child, [admin, callers.removedMember], {
    missedConnectionCount: 1,
  });
  await child.call(
    "uploadLocation",
    scenario.buildLocation([admin, callers.removedMember]),
  );
  await admin.call("removeMember", {
    params: { id: callers.removedMember.id },
  });
  await admin.call("createProposal", scenario.buildProposal(child));
  await child.call("createCantGoRequest", scenario.buildCantGo());
  const invite = await scenario.requestJoin(admin, await scenario.createUser());
  const { notices, proposals, cantGoRequests } = await admin.getState();
  return {
    admin,
    child,
    callers,
    invite,
    confirmation: await scenario.buildFullConfirmation(admin, invite),
    introduction: (await child.getState()).introductions[0],
    notice: notices[0],
    proposal: proposals[0],
    request: cantGoRequests[0],
  };
}

/** Reads Fastify's route tree, whose lines are `├── /segment (METHODS)`, indented by depth. */
function listRegisteredRoutes(server) {
  const segments = [];
  const lines = server
    .printRoutes({ commonPrefix: false })
    .matchAll(/^(.*)── (\S+) \((.+)\)$/gm);
  return [...lines].flatMap(([, indentation, segment, methods]) => {
    segments.splice((indentation.length - 1) / 4, Infinity, segment);
    return methods
      .split(", ")
      .filter((method) => method !== "HEAD")
      .map((method) => `${method} ${segments.join("")}`);
  });
}

describeWithEachStore("authorization", (scenario) => {
  const rows = defineRows(scenario);
  const routeNames = Object.keys(rows);
  let sharedFamily;

  async function tryAsEachRole(routeName, family) {
    const [expectedOutcomes, buildInput] = rows[routeName];
    const actual = {};
    for (const role of ROLES) {
      const caller = family.callers[role];
      actual[role] = await caller.getOutcome(
        routeName,
        buildInput?.(family, caller),
      );
    }
    return {
      actual,
      expected: Object.fromEntries(
        ROLES.map((role, index) => [role, expectedOutcomes[index]]),
      ),
    };
  }

  beforeAll(async () => {
    sharedFamily = await createFamilyWithRoles(scenario);
  });

  it("has a row for every route that the server registers", () => {
    const coveredRoutes = routeNames.map(
      (name) => `${accountRoutes[name].method} ${accountRoutes[name].path}`,
    );

    expect(listRegisteredRoutes(scenario.backend.server).sort()).toEqual(
      [...coveredRoutes, ...SESSIONLESS_ROUTES].sort(),
    );
  });

  it.each(STATE_CHANGING_ROUTES)(
    "%s answers each role as listed",
    async (routeName) => {
      const { actual, expected } = await tryAsEachRole(
        routeName,
        await createFamilyWithRoles(scenario),
      );

      expect(actual).toEqual(expected);
    },
  );

  it.each(routeNames.filter((name) => !STATE_CHANGING_ROUTES.includes(name)))(
    "%s answers each role as listed, and changes nothing for the admin or the child",
    async (routeName) => {
      const getStates = () =>
        Promise.all([
          sharedFamily.admin.getState(),
          sharedFamily.child.getState(),
        ]);
      const statesBefore = await getStates();
      const { actual, expected } = await tryAsEachRole(routeName, sharedFamily);

      expect(actual).toEqual(expected);
      expect(await getStates()).toEqual(statesBefore);
    },
  );

  it.each(ROLES.slice(1))(
    "shows %s nothing that is addressed to others",
    async (role) => {
      expect(await sharedFamily.callers[role].getState()).toMatchObject({
        pendingJoins: [],
        sharedTrips: [],
        cantGoRequests: [],
        proposals: [],
        notices: [],
      });
    },
  );

  it.each(["foreignAdmin", "member", "childWithoutConsent"])(
    "shows %s no position",
    async (role) => {
      expect(await sharedFamily.callers[role].call("getLocations")).toEqual({
        locations: [],
      });
    },
  );
});
