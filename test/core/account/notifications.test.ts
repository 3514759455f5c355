import { createProposal } from "../../../src/core/account/proposalService";
import { PROPOSAL_CONTENT, startFamily } from "./createHeadlessWorld";

const listDelivered = ({ device }) =>
  device.notifications.delivered.filter(({ channel }) => channel === "family");

it("sounds once in the foreground, where the system shows no alert", async () => {
  const { world, mother, child } = await startFamily();
  await mother.sendNudge(child);
  await world.settle();

  expect(listDelivered(child)).toMatchObject([
    { body: "Jetzt los!", isSilent: false },
  ]);
});

it.each([
  ["a nudge", (sender, recipient) => sender.sendNudge(recipient)],
  [
    "a proposal",
    (sender, { id }) => createProposal(sender.runtime, id, PROPOSAL_CONTENT),
  ],
])(
  "silently replaces the system's alert for %s in the background",
  async (_name, send) => {
    const { world, mother, child } = await startFamily();
    child.device.lifecycle.setInForeground(false);
    await send(mother, child);
    await world.settle();

    expect(listDelivered(child)).toMatchObject([{ isSilent: true }]);
    expect(await child.device.push.listAlertIds()).toEqual([]);
  },
);

it("leaves the system's alert while the app cannot run, and replaces it at the next start", async () => {
  const { world, mother, child } = await startFamily();
  child.device.lifecycle.setInForeground(false);
  child.runtime.stop();
  await mother.sendNudge(child);
  await world.settle();
  expect(await child.device.push.listAlertIds()).toHaveLength(1);
  await child.restart();

  expect(listDelivered(child)).toMatchObject([{ isSilent: true }]);
  expect(await child.device.push.listAlertIds()).toEqual([]);
});

it("removes an alert that arrives after the app's own notification", async () => {
  const { world, mother, child } = await startFamily();
  child.device.lifecycle.setInForeground(false);
  world.backend.push.setMode("delay");
  await mother.sendNudge(child);
  await child.refresh();
  world.backend.push.setMode("deliver");
  await world.settle();

  expect(new Set(listDelivered(child).map(({ id }) => id)).size).toBe(1);
  expect(await child.device.push.listAlertIds()).toEqual([]);
});

it("registers a token that the push service has renewed", async () => {
  const { world, mother, child } = await startFamily();
  child.device.push.renewToken();
  await child.refresh();
  await mother.sendNudge(child);
  await world.settle();

  expect(child.listNotifications()).toEqual(["Mama | Jetzt los!"]);
});
