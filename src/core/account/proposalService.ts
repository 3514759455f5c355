import type { Envelope, Proposal } from "@startklar/api-schema/account";

import type { AppointmentDraft } from "../../models/EncryptedContent";
import { getProposalSubjectId } from "../crypto/subjectIds";
import { createId } from "../platform/createId";
import type { AppContext } from "../state/Reconciler";
import { AccountActionError } from "./AccountActionError";
import { encryptContent } from "./encryptContent";
import { submitCall, type SubmitOutcome } from "./syncService";

export interface ProposalContent {
  draft: AppointmentDraft;
  message: string;
}

async function encryptDraft(
  context: AppContext,
  proposal: Pick<Proposal, "id" | "revision" | "toMemberId">,
  recipientId: string,
  draft: AppointmentDraft,
): Promise<Envelope> {
  const [envelope] = await encryptContent(context, {
    recipientIds: [recipientId],
    subjectId: getProposalSubjectId(proposal),
    content: draft,
  });
  if (!envelope) {
    throw new AccountActionError("key_unverified");
  }
  return envelope;
}

export async function createProposal(
  context: AppContext,
  toMemberId: string,
  { draft, message }: ProposalContent,
): Promise<SubmitOutcome> {
  const id = createId(context.dependencies.random);
  const proposal = { id, revision: 1, toMemberId };
  const appointmentDraft = await encryptDraft(
    context,
    proposal,
    toMemberId,
    draft,
  );
  return submitCall(context, {
    name: "createProposal",
    subjectId: id,
    input: { body: { id, toMemberId, message, appointmentDraft } },
  });
}

export async function counterProposal(
  context: AppContext,
  { id, revision, toMemberId, authorId }: Proposal,
  { draft, message }: ProposalContent,
): Promise<SubmitOutcome> {
  const counter = { id, revision: revision + 1, toMemberId };
  const appointmentDraft = await encryptDraft(
    context,
    counter,
    authorId,
    draft,
  );
  return submitCall(
    context,
    {
      name: "counterProposal",
      subjectId: id,
      input: { params: { id }, body: { revision, message, appointmentDraft } },
    },
    counter.revision,
  );
}

export function acceptProposal(
  context: AppContext,
  { id, revision }: Proposal,
): Promise<SubmitOutcome> {
  return submitCall(
    context,
    {
      name: "acceptProposal",
      subjectId: id,
      input: { params: { id }, body: { revision } },
    },
    revision,
  );
}

/** The author withdraws a proposal with the same call. */
export function rejectProposal(
  context: AppContext,
  { id }: Proposal,
): Promise<SubmitOutcome> {
  return submitCall(context, {
    name: "rejectProposal",
    subjectId: id,
    input: { params: { id } },
  });
}
