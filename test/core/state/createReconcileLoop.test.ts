import { createReconcileLoop } from "../../../src/core/state/createReconcileLoop";

async function runUntilIdle(loop, cause) {
  loop.requestRun(cause);
  await loop.waitUntilIdle();
}

test("merges requests during a run into one further run, and keeps a refresh", async () => {
  const reconcile = jest.fn().mockResolvedValue();
  const loop = createReconcileLoop({ reconcile });

  loop.requestRun("update");
  loop.requestRun("refresh");
  await runUntilIdle(loop, "update");

  expect(reconcile.mock.calls).toEqual([["update"], ["refresh"]]);
});

test("runs a reconciler while another one hangs", () => {
  const alarms = jest.fn().mockResolvedValue();
  const loop = createReconcileLoop({
    server: () => new Promise(() => {}),
    alarms,
  });

  loop.requestRun("update");

  expect(alarms).toHaveBeenCalledTimes(1);
});

test("reports a failure by the reconciler's name", async () => {
  const error = new Error("Refused");
  const loop = createReconcileLoop({
    alarms: jest.fn().mockRejectedValue(error),
  });

  await runUntilIdle(loop, "update");

  expect(loop.getFailures()).toEqual({ alarms: error });
});

test("retries a failed reconciler as a refresh, and clears the failure", async () => {
  const alarms = jest
    .fn()
    .mockRejectedValueOnce(new Error("Refused"))
    .mockResolvedValue();
  const loop = createReconcileLoop({ alarms });
  await runUntilIdle(loop, "update");

  await runUntilIdle(loop, "update");

  expect(alarms).toHaveBeenLastCalledWith("refresh");
  expect(loop.getFailures()).toEqual({});
});
