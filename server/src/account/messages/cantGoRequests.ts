import {
  CANT_GO_REMINDER_DELAY_MS,
  type CantGoRequest,
} from "@startklar/api-schema/account";
import { addDays } from "date-fns/addDays";
import { addMilliseconds } from "date-fns/addMilliseconds";

import { AccountError } from "../AccountError";
import {
  findMembership,
  getAdminIds,
  getIds,
  type Membership,
  requireAdmin,
  requireMembership,
} from "../family/membership";
import type {
  CallerContext,
  RouteInput,
  TransactionContext,
} from "../http/Handler";
import { requirePlus } from "../plus/entitlement";
import { enqueuePush, enqueueStateChange } from "../push/pushMessages";
import { enforceRateLimit } from "../rateLimits";
import type { Database } from "../store/AccountStore";
import type { CantGoRecord } from "../store/records";

const REQUEST_RETENTION_DAYS = 7;

async function requireRequest(
  db: Database,
  id: string,
  childIds: string[],
): Promise<CantGoRecord> {
  const request = await db.cantGoRequests.get(id);
  if (!request || !childIds.includes(request.childId)) {
    throw new AccountError("not_found", `No request ${id}`);
  }
  return request;
}

function requirePending(request: CantGoRecord): void {
  if (request.answer !== "pending") {
    throw new AccountError(
      "already_answered",
      `Request ${request.id} already has the answer ${request.answer}`,
    );
  }
}

export async function createCantGoRequest(
  context: CallerContext,
  { body }: RouteInput<"createCantGoRequest">,
): Promise<void> {
  const { db, now } = context;
  const { self, members } = await requireMembership(context);
  if (!self.isChild) {
    throw new AccountError(
      "child_required",
      "Only a child asks before cancelling",
    );
  }
  await requirePlus(context, self.id);
  if (await db.cantGoRequests.get(body.id)) {
    throw new AccountError("id_conflict", `Request ID ${body.id} is in use`);
  }
  await enforceRateLimit(db, "cantGoRequestsPerChild", self.id);
  await db.cantGoRequests.delete({
    childId: self.id,
    occurrenceId: body.occurrenceId,
    answer: "pending",
  });
  await db.cantGoRequests.save({
    ...body,
    childId: self.id,
    arriveAt: body.arriveAt ?? null,
    answer: "pending",
    laterTime: null,
    answeredById: null,
    createdAt: now,
    remindAt: addMilliseconds(now, CANT_GO_REMINDER_DELAY_MS),
    expiresAt: addDays(now, REQUEST_RETENTION_DAYS),
  });
  await enqueuePush(context, getAdminIds(members), {
    kind: "cantGoRequest",
    subjectId: body.id,
  });
}

export async function answerCantGoRequest(
  context: CallerContext,
  { params, body }: RouteInput<"answerCantGoRequest">,
): Promise<void> {
  const membership = await requireMembership(context);
  const { self, members } = membership;
  const request = await requireRequest(context.db, params.id, getIds(members));
  requireAdmin(membership);
  requirePending(request);
  await context.db.cantGoRequests.update(
    { id: request.id },
    { ...body, answeredById: self.id, remindAt: null },
  );
  await enqueuePush(context, [request.childId], {
    kind: "cantGoAnswer",
    subjectId: request.id,
  });
  await enqueueStateChange(
    context,
    getAdminIds(members).filter((id) => id !== self.id),
  );
}

export async function withdrawCantGoRequest(
  context: CallerContext,
  { params }: RouteInput<"withdrawCantGoRequest">,
): Promise<void> {
  const { self, members } = await requireMembership(context);
  requirePending(await requireRequest(context.db, params.id, [self.id]));
  await context.db.cantGoRequests.delete({ id: params.id });
  await enqueueStateChange(context, getAdminIds(members));
}

/** Notifies the admins once more of a request that is still pending. */
export async function remindAdmins(
  context: TransactionContext,
  requestId: string,
): Promise<void> {
  const request = await context.db.cantGoRequests.get(requestId);
  if (!request?.remindAt) {
    return;
  }
  await context.db.cantGoRequests.update({ id: requestId }, { remindAt: null });
  const membership = await findMembership(context, request.childId);
  await enqueuePush(context, getAdminIds(membership?.members ?? []), {
    kind: "cantGoRequest",
    subjectId: requestId,
  });
}

export async function listCantGoRequests(
  db: Database,
  { self, members }: Membership,
): Promise<CantGoRequest[]> {
  const childId = self.role === "admin" ? getIds(members) : self.id;
  const records = await db.cantGoRequests.find({ childId });
  return records.map((record) => ({
    ...record,
    createdAt: record.createdAt.toISOString(),
  }));
}
