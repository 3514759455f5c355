import {
  hex32BytesSchema,
  idSchema,
  inviteSchema,
} from "@startklar/api-schema/account";
import { z } from "zod";

/** `<invite ID>.<kind>.<inviter's member ID>.<inviter's public key>.<secret>` */
const fragmentSchema = z.tuple([
  idSchema,
  // `device` replaces the phone of a member who has no email address to sign in with.
  z.enum([...inviteSchema.shape.kind.options, "device"]),
  idSchema,
  hex32BytesSchema,
  hex32BytesSchema,
]);

/** What the QR code and the link hold. A browser sends no fragment, so no server sees it. */
export interface InviteTicket {
  inviteId: string;
  kind: z.infer<typeof fragmentSchema>[1];
  inviterId: string;
  inviterPublicKey: string;
  secret: string;
}

export function formatInviteLink(origin: string, ticket: InviteTicket): string {
  const { inviteId, kind, inviterId, inviterPublicKey, secret } = ticket;
  const fragment = [inviteId, kind, inviterId, inviterPublicKey, secret];
  return `${origin}/join#${fragment.join(".")}`;
}

/** Finds the link anywhere in `text`, such as a pasted message. Null if there is no complete one. */
export function parseInviteLink(text: string): InviteTicket | null {
  const fragment = /(?:^|\/)join#([\w.-]*\w)/.exec(text)?.[1];
  const result = fragmentSchema.safeParse(fragment?.split("."));
  if (!result.success) {
    return null;
  }
  const [inviteId, kind, inviterId, inviterPublicKey, secret] = result.data;
  return { inviteId, kind, inviterId, inviterPublicKey, secret };
}
