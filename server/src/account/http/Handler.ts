import type {
  AccountRouteName,
  AccountRouteResponse,
  AccountRoutes,
} from "@startklar/api-schema/account";
import type { z } from "zod";

import type { AccountDependencies } from "../AccountDependencies";
import type { Caller } from "../auth/Caller";
import type { Database, SessionSummary } from "../store/AccountStore";

/** The validated `params` and `body` of a route. */
export type RouteInput<Name extends AccountRouteName> = {
  [Part in keyof AccountRoutes[Name] & ("params" | "body")]: z.output<
    AccountRoutes[Name][Part]
  >;
};

export interface RequestContext<Session = SessionSummary> {
  dependencies: AccountDependencies;
  routeName: AccountRouteName;
  now: Date;
  clientAddress: string;
  idempotencyKey: string | undefined;
  session: Session;
}

export type Handler<Name extends AccountRouteName> = (
  request: RequestContext<
    AccountRoutes[Name]["authentication"] extends "session"
      ? SessionSummary
      : SessionSummary | null
  >,
  input: RouteInput<Name>,
) => Promise<AccountRouteResponse<Name>>;

export interface TransactionContext {
  db: Database;
  now: Date;
}

export interface CallerContext extends TransactionContext {
  caller: Caller;
}
