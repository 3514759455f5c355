import type { AccountCall, OutboxEntry } from "../../models/AccountCall";
import type {
  AccountSnapshot,
  VerifiedContent,
} from "../../models/AccountState";

export type AccountEvent =
  | { type: "sessionStarted"; sessionId: string }
  | { type: "sessionEnded"; sessionId: string; wasRevoked: boolean }
  | {
      type: "accountFetched";
      /** A response that arrives after its session has ended is ignored. */
      sessionId: string;
      snapshot: AccountSnapshot;
      verified: VerifiedContent;
    }
  | { type: "positionsFetched"; positions: VerifiedContent["positions"] }
  | { type: "accountSyncFailed" }
  | {
      type: "callQueued";
      id: string;
      call: AccountCall;
      /** Set if the call accepts or writes a revision of the proposal `call.subjectId`. */
      agreedRevision?: number;
    }
  | { type: "callEncrypted"; entry: OutboxEntry }
  | { type: "callSent"; id: string }
  | { type: "callRefused"; id: string; code: string }
  | { type: "refusalDismissed"; id: string }
  | { type: "proposalApplied"; proposalId: string }
  | { type: "familyNotificationShown"; id: string }
  | { type: "pushTokenChanged"; hasPushToken: boolean };
