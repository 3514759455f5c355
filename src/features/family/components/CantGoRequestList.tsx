import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { ownMemberAtom, snapshotAtom } from "../../../atoms/accountAtoms";
import { CantGoRequestCard } from "./CantGoRequestCard";

/** The requests that wait for an admin. Answering needs no keys, so any signed-in phone can. */
export function CantGoRequestList(): ReactElement {
  const isAdmin = useAtomValue(ownMemberAtom)?.role === "admin";
  const requests = useAtomValue(snapshotAtom)?.cantGoRequests ?? [];
  return (
    <>
      {requests
        .filter(({ answer }) => isAdmin && answer === "pending")
        .map((request) => (
          <CantGoRequestCard key={request.id} request={request} />
        ))}
    </>
  );
}
