import type { PushPayload } from "@startklar/api-schema/account";

export interface PushMessage {
  deviceToken: string;
  payload: PushPayload;
  /** Null for a silent message. */
  alertText: string | null;
  /** The push service drops the message if it cannot deliver it by then. */
  expiresAtMs: number;
}

export interface PushSender {
  /** Rejects if another attempt may succeed. `unregistered` means that the token is invalid for good. */
  sendMessage(message: PushMessage): Promise<"accepted" | "unregistered">;
}
