import type {
  BillingStore,
  CantGoRequest,
  Envelope,
  Invite,
  Notice,
  Nudge,
  Profile,
  Proposal,
  PushRegistration,
  Role,
  StatusReport,
} from "@startklar/api-schema/account";

export interface StoredRecord {
  id: string;
  /** From this instant the store no longer returns the record, and deletes it soon after. */
  expiresAt: Date | null;
}

/** Expires only while it is provisional: created by an invite that is not confirmed yet. */
export interface AccountRecord extends StoredRecord {
  email: string | null;
  profile: Profile | null;
  storeAccountToken: string;
}

/** `id` is the SHA-256 of the session token. */
export interface SessionRecord extends StoredRecord {
  accountId: string;
  pushToken: string | null;
  pushService: PushRegistration["service"] | null;
  pushLanguage: PushRegistration["language"] | null;
  expiresAt: Date;
}

/** `id` is the SHA-256 of the email address. */
interface SignInCodeRecord extends StoredRecord {
  salt: string;
  codeHash: string;
}

/** `id` is the SHA-256 of the account ID and the idempotency key. */
interface IdempotencyRecord extends StoredRecord {
  requestHash: string;
  response: object;
}

/** `id` is `<store>:<the store's subscription ID>`. */
export interface SubscriptionRecord extends StoredRecord {
  accountId: string;
  store: BillingStore;
  paidUntil: Date;
  isTrial: boolean;
  isRefunded: boolean;
  willRenew: boolean;
  /** When the store was asked. An answer from an earlier request never overwrites this one. */
  checkedAt: Date;
}

/** `id` is the account ID. A family is the set of members with one `familyId`. */
export interface MemberRecord extends StoredRecord {
  familyId: string;
  role: Role;
  isMarkedAsChild: boolean;
  publicKey: string;
  /** Set together with the declaration of parental responsibility. */
  consentGivenById: string | null;
  consentGivenAt: Date | null;
}

export interface InviteRecord extends StoredRecord {
  creatorId: string;
  kind: Invite["kind"];
  replacedMemberId: string | null;
  expiresAt: Date;
}

/** `id` is the ID of the redeemed invite. */
export interface JoinRecord extends StoredRecord {
  accountId: string;
  sessionId: string;
  publicKey: string;
  proof: string;
  isRejected: boolean;
  expiresAt: Date;
}

interface IntroductionRecord extends StoredRecord {
  senderId: string;
  recipientId: string;
  inviteId: string;
  envelope: Envelope;
}

/** A shared occurrence, as registered ahead. `id` is `<member ID>/<occurrence ID>`. */
export interface ShareRecord extends StoredRecord {
  memberId: string;
  occurrenceId: string;
  recipientIds: string[];
  deadlineAt: Date;
  /** When to check for a departure; null once that is done. */
  checkAt: Date | null;
  status: StatusReport["status"];
  missedConnectionCount: number;
  /** The device's time of the last status report. */
  reportedAt: Date | null;
  registeredAt: Date;
}

/** What the recipients of a share see. It has the share's `id`, and exists only while sharing lasts. */
interface TripRecord extends StoredRecord {
  memberId: string;
  details: Omit<StatusReport, "missedConnectionCount" | "routeEnvelopes">;
  acceptsLocations: boolean;
  routeEnvelopes: Envelope[];
  locationEnvelopes: Envelope[];
  locationSentAt: Date | null;
}

export interface NoticeRecord extends StoredRecord {
  recipientId: string;
  memberId: string;
  kind: Notice["kind"];
  occurrenceId: string;
  title: string | null;
  reportedAt: Date;
  createdAt: Date;
}

export interface ProposalRecord
  extends StoredRecord, Omit<Proposal, "updatedAt"> {
  updatedAt: Date;
}

export interface CantGoRecord
  extends StoredRecord, Omit<CantGoRequest, "createdAt"> {
  createdAt: Date;
  /** When to notify the admins again; null once that is done or the request is answered. */
  remindAt: Date | null;
}

interface NudgeRecord
  extends StoredRecord, Omit<Nudge, "sentAt" | "expiresAt"> {
  sentAt: Date;
  expiresAt: Date;
}

export interface RecordsByTable {
  accounts: AccountRecord;
  sessions: SessionRecord;
  signInCodes: SignInCodeRecord;
  idempotencyKeys: IdempotencyRecord;
  subscriptions: SubscriptionRecord;
  members: MemberRecord;
  invites: InviteRecord;
  joins: JoinRecord;
  introductions: IntroductionRecord;
  shares: ShareRecord;
  trips: TripRecord;
  notices: NoticeRecord;
  proposals: ProposalRecord;
  cantGoRequests: CantGoRecord;
  nudges: NudgeRecord;
}

export type TableName = keyof RecordsByTable;

export const TABLE_NAMES: TableName[] = [
  "accounts",
  "sessions",
  "signInCodes",
  "idempotencyKeys",
  "subscriptions",
  "members",
  "invites",
  "joins",
  "introductions",
  "shares",
  "trips",
  "notices",
  "proposals",
  "cantGoRequests",
  "nudges",
];
