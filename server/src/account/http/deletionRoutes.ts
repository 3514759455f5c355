import { emailSchema, type Language } from "@startklar/api-schema/account";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";

import type { ApiServer } from "../../shared/createBaseServer";
import type { AccountDependencies } from "../AccountDependencies";
import { AccountError } from "../AccountError";
import { deleteAccount } from "../accounts/accounts";
import { toAsciiAddress } from "../auth/emailAddress";
import { redeemSignInCode, sendSignInCode } from "../auth/signIn";
import { type DeletionPage, renderDeletionPage } from "./deletionPage";
import { logServiceError } from "./logServiceError";

const formSchema = z.object({
  email: z.string().max(1_000),
  code: z.string().trim().max(100).optional(),
});

function getLanguage(request: FastifyRequest): Language {
  return request.headers["accept-language"]?.startsWith("de") ? "de" : "en";
}

function sendPage(reply: FastifyReply, page: DeletionPage): FastifyReply {
  return reply
    .type("text/html; charset=utf-8")
    .send(renderDeletionPage(page, getLanguage(reply.request)));
}

/** Mails a code, or with a code deletes the account. Neither answer shows whether the account existed. */
async function submitForm(
  dependencies: AccountDependencies,
  request: FastifyRequest,
  form: z.infer<typeof formSchema>,
): Promise<DeletionPage> {
  const address = emailSchema.safeParse(form.email).data;
  if (!address) {
    throw new AccountError("invalid_request", "email is not an address");
  }
  const email = toAsciiAddress(address);
  const now = new Date(dependencies.clock.getNowMs());
  const context = { dependencies, now, clientAddress: request.ip };
  if (form.code === undefined) {
    await sendSignInCode(context, {
      email,
      language: getLanguage(request),
      purpose: "deletion",
    });
    return { step: "code", email };
  }
  await redeemSignInCode(context, { email, code: form.code }, async (db) => {
    const [account] = await db.accounts.find({ email });
    if (account) {
      await deleteAccount({ db, now }, account.id);
    }
  });
  return { step: "deleted" };
}

/** Google Play requires a way to delete the account without the app. */
export async function registerDeletionRoutes(
  server: ApiServer,
  { dependencies }: { dependencies: AccountDependencies },
): Promise<void> {
  server.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    async (_request: FastifyRequest, body: string) =>
      Object.fromEntries(new URLSearchParams(body)),
  );

  server.get(
    "/account-deletion",
    { schema: { hide: true } },
    (_request, reply) => sendPage(reply, { step: "email" }),
  );

  server.post(
    "/account-deletion",
    { schema: { body: formSchema } },
    async (request, reply) => {
      try {
        return sendPage(
          reply,
          await submitForm(dependencies, request, request.body),
        );
      } catch (error) {
        if (!(error instanceof AccountError)) {
          throw error;
        }
        logServiceError(request, error);
        return sendPage(reply.code(error.statusCode), {
          step: request.body.code === undefined ? "email" : "code",
          email: request.body.email,
          error: error.statusCode === 400 ? "invalidInput" : "unavailable",
        });
      }
    },
  );
}
