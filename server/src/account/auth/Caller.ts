import type { AccountRecord } from "../store/records";

export interface Caller {
  sessionId: string;
  account: AccountRecord;
}
