import type { AccountSnapshot } from "../../models/AccountState";
import { type Keyring, readKeyring, updateKeyring } from "../crypto/keyring";
import type { AppContext } from "../state/Reconciler";
import { getMembers } from "./accountSelectors";
import { callAccountApi } from "./callAccountApi";
import {
  decryptPositions,
  updatePinnedKeys,
  verifySnapshot,
} from "./verifySnapshot";

async function storePinnedKeys(
  { dependencies, dispatcher }: AppContext,
  snapshot: AccountSnapshot,
): Promise<Keyring | null> {
  const previousMembers = getMembers(dispatcher.getState().account);
  if (!snapshot.family && previousMembers.length === 0) {
    return null;
  }
  const previousMemberIds = previousMembers.map(({ id }) => id);
  return updateKeyring(dependencies, (keyring) =>
    updatePinnedKeys(keyring, snapshot, previousMemberIds),
  );
}

export async function fetchSnapshot(context: AppContext): Promise<void> {
  const { dispatcher } = context;
  const { sessionId } = dispatcher.getState().account;
  if (!sessionId) {
    return;
  }
  const snapshot = await callAccountApi(context, "getState", {});
  const verified = verifySnapshot(
    await storePinnedKeys(context, snapshot),
    snapshot,
  );
  await dispatcher.dispatch({
    type: "accountFetched",
    sessionId,
    snapshot,
    verified,
  });
  // A second phone on the same account cannot read them, and leaves them for the enrolled one.
  for (const { id } of verified.isDeviceEnrolled
    ? snapshot.introductions
    : []) {
    await callAccountApi(context, "acknowledgeIntroduction", {
      params: { id },
    });
  }
}

/** Much smaller than a snapshot, so it can run every few seconds while a live map is open. */
export async function fetchPositions(context: AppContext): Promise<void> {
  const keyring = await readKeyring(context.dependencies.keychain);
  if (keyring) {
    const { locations } = await callAccountApi(context, "getLocations", {});
    await context.dispatcher.dispatch({
      type: "positionsFetched",
      positions: decryptPositions(keyring, locations),
    });
  }
}
