import { setUpScenario } from "./support/describeWithEachStore";

describe("the rate limit of routes with a session", () => {
  const scenario = setUpScenario("in-memory");

  it.each(["getState", "uploadLocation"])(
    "refuses the 601st %s call of one account in a minute",
    async (routeName) => {
      const [user, otherUser] = [
        await scenario.createUser(),
        await scenario.createUser(),
      ];
      const input =
        routeName === "uploadLocation"
          ? scenario.buildLocation([otherUser])
          : undefined;
      await Promise.all(
        Array.from({ length: 600 }, () => user.send(routeName, input)),
      );

      expect(await user.getOutcome(routeName, input)).toBe("rate_limited");
      expect(await otherUser.getOutcome(routeName, input)).not.toBe(
        "rate_limited",
      );
    },
  );
});
