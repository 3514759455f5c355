import {
  type Envelope,
  getOtherPartyId,
  type Proposal,
} from "@startklar/api-schema/account";
import { addDays } from "date-fns/addDays";

import { AccountError } from "../AccountError";
import {
  requireConsent,
  requireMembership,
  requireOtherMember,
} from "../family/membership";
import type { CallerContext, RouteInput } from "../http/Handler";
import { requirePlus } from "../plus/entitlement";
import { enqueuePush } from "../push/pushMessages";
import { enforceRateLimit } from "../rateLimits";
import type { Database } from "../store/AccountStore";
import type { ProposalRecord } from "../store/records";

/** Counted from the last change. */
const PROPOSAL_RETENTION_DAYS = 30;

type ProposalFields = Omit<ProposalRecord, "updatedAt" | "expiresAt">;

function validateDraftRecipient(draft: Envelope, expectedId: string): void {
  if (draft.recipientId !== expectedId) {
    throw new AccountError(
      "invalid_request",
      `appointmentDraft.recipientId is not ${expectedId}`,
    );
  }
}

async function saveAndNotify(
  context: CallerContext,
  proposal: ProposalFields,
): Promise<void> {
  const { db, now, caller } = context;
  await db.proposals.save({
    ...proposal,
    updatedAt: now,
    expiresAt: addDays(now, PROPOSAL_RETENTION_DAYS),
  });
  await enqueuePush(context, [getOtherPartyId(proposal, caller.account.id)], {
    kind: "proposal",
    subjectId: proposal.id,
  });
}

async function requireOpenProposal(
  { db, caller }: CallerContext,
  id: string,
): Promise<ProposalRecord> {
  const proposal = await db.proposals.get(id);
  if (
    !proposal ||
    ![proposal.fromMemberId, proposal.toMemberId].includes(caller.account.id)
  ) {
    throw new AccountError("not_found", `The caller has no proposal ${id}`);
  }
  if (proposal.status === "accepted" || proposal.status === "rejected") {
    throw new AccountError(
      "already_answered",
      `Proposal ${id} is already ${proposal.status}`,
    );
  }
  return proposal;
}

async function requireAnswerableRevision(
  context: CallerContext,
  id: string,
  revision: number,
): Promise<ProposalRecord> {
  const proposal = await requireOpenProposal(context, id);
  if (
    proposal.revision !== revision ||
    proposal.authorId === context.caller.account.id
  ) {
    throw new AccountError(
      "proposal_changed",
      `Revision ${revision} is not awaiting the caller's answer`,
    );
  }
  return proposal;
}

export async function createProposal(
  context: CallerContext,
  { body }: RouteInput<"createProposal">,
): Promise<void> {
  const { db } = context;
  const membership = await requireMembership(context);
  const authorId = membership.self.id;
  requireOtherMember(membership, body.toMemberId);
  requireConsent(membership);
  await requirePlus(context, authorId);
  validateDraftRecipient(body.appointmentDraft, body.toMemberId);
  if (await db.proposals.get(body.id)) {
    throw new AccountError("id_conflict", `Proposal ID ${body.id} is in use`);
  }
  await enforceRateLimit(db, "proposalsPerMember", authorId);
  await saveAndNotify(context, {
    ...body,
    fromMemberId: authorId,
    authorId,
    revision: 1,
    status: "open",
  });
}

export async function counterProposal(
  context: CallerContext,
  { params, body }: RouteInput<"counterProposal">,
): Promise<void> {
  const proposal = await requireAnswerableRevision(
    context,
    params.id,
    body.revision,
  );
  // A draft holds a position, which a child shares only with consent.
  requireConsent(await requireMembership(context));
  validateDraftRecipient(body.appointmentDraft, proposal.authorId);
  await saveAndNotify(context, {
    ...proposal,
    ...body,
    authorId: context.caller.account.id,
    revision: proposal.revision + 1,
    status: "countered",
  });
}

export async function acceptProposal(
  context: CallerContext,
  { params, body }: RouteInput<"acceptProposal">,
): Promise<void> {
  const proposal = await requireAnswerableRevision(
    context,
    params.id,
    body.revision,
  );
  await saveAndNotify(context, { ...proposal, status: "accepted" });
}

export async function rejectProposal(
  context: CallerContext,
  { params }: RouteInput<"rejectProposal">,
): Promise<void> {
  const proposal = await requireOpenProposal(context, params.id);
  await saveAndNotify(context, { ...proposal, status: "rejected" });
}

export async function listProposals(
  db: Database,
  memberId: string,
): Promise<Proposal[]> {
  const sent = await db.proposals.find({ fromMemberId: memberId });
  const received = await db.proposals.find({ toMemberId: memberId });
  return [...sent, ...received]
    .sort(
      (first, second) => first.updatedAt.getTime() - second.updatedAt.getTime(),
    )
    .map((record) => ({
      ...record,
      updatedAt: record.updatedAt.toISOString(),
    }));
}
