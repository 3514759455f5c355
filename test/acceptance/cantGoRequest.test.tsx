import { saveSchoolExample } from "../../dev/examples/schoolExample";
import { getBerlinTime } from "../../src/core/time/berlinTime";
import { createFamilyWorld } from "../support/createFamilyWorld";

async function askWhileRinging() {
  const { world, renderParentAndChild } = await createFamilyWorld();
  const { parent, child } = await renderParentAndChild();
  await world.settle(() => saveSchoolExample(child.runtime));
  await world.setTime("06:53", "2027-01-12");
  await child.press("Ich kann heute nicht");
  await child.press(/Ich bin krank/, "radio");
  await child.typeText("Magst du mehr dazu sagen?", "Ich habe Bauchweh");
  await child.press("Familie fragen");
  await parent.openTab("Familie");
  return {
    world,
    parent,
    child,
    getOccurrence: () => child.getState().occurrences[0],
  };
}

test("the admin picks 08:30, and the child's occurrence is planned to arrive by then", async () => {
  const { world, parent, child, getOccurrence } = await askWhileRinging();
  expect(parent.device.notifications.delivered.at(-1)).toMatchObject({
    title: "Mia kann heute nicht",
  });
  expect(
    parent.screen.getByText(/Krank: „Ich habe Bauchweh“/),
  ).toBeOnTheScreen();
  expect(getOccurrence().status).toBe("ringing");

  await parent.press("Später …");
  await parent.pickTime("08:30");

  const { arriveByMs, plan } = getOccurrence();
  expect(getBerlinTime(arriveByMs)).toBe("08:30");
  expect(plan.arriveEstimateMs).toBeLessThanOrEqual(arriveByMs);
  expect(getBerlinTime(plan.leaveAtMs) > "07:30").toBe(true);
  expect(child.device.alarms.getRingingAlarms()).toEqual([]);
  expect(getBerlinTime(child.getState().occurrences[1].arriveByMs)).toBe(
    "07:30",
  );
  expect(
    parent.screen.getByText("Mama hat „Später, um 08:30“ gesagt"),
  ).toBeOnTheScreen();

  await world.setTime(getBerlinTime(plan.leaveAtMs));
  expect(getOccurrence().status).toBe("ringing");
});

test("OK cancels the child's occurrence", async () => {
  const { parent, child, getOccurrence } = await askWhileRinging();

  await parent.press("OK");

  expect(getOccurrence()).toMatchObject({
    status: "cancelled",
    cancellation: { reason: "sick" },
  });
  expect(child.device.alarms.getRingingAlarms()).toEqual([]);
});

test("'No, go now' keeps the alarm ringing and tells the child", async () => {
  const { parent, child, getOccurrence } = await askWhileRinging();

  await parent.press("Nein, los!");

  expect(getOccurrence().status).toBe("ringing");
  expect(
    child.screen.getByText("Deine Familie sagt: Bitte geh los"),
  ).toBeOnTheScreen();
});

test("a later time that has already passed is not sent", async () => {
  const { parent, getOccurrence } = await askWhileRinging();

  await parent.press("Später …");
  await parent.pickTime("06:30");

  expect(
    parent.screen.getByText("Wähle eine Zeit, die noch kommt."),
  ).toBeOnTheScreen();
  expect(getOccurrence().cantGoRequest.answer).toBe("pending");
});

test("an answer given offline is shown as waiting, and arrives with the network", async () => {
  const { world, parent, getOccurrence } = await askWhileRinging();
  await world.settle(() => parent.device.network.setOnline(false));

  await parent.press("OK");
  expect(
    parent.screen.getByText("Familiendaten sind nicht aktuell"),
  ).toBeOnTheScreen();
  expect(
    parent.screen.queryByRole("button", { name: "Nein, los!" }),
  ).toBeNull();
  await world.settle(() => parent.device.network.setOnline(true));

  expect(getOccurrence().status).toBe("cancelled");
  expect(
    parent.screen.queryByText("Familiendaten sind nicht aktuell"),
  ).toBeNull();
});
