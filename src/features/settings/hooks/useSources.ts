import type { SourcesResponse } from "@startklar/api-schema/public";
import { useAtom } from "jotai";
import { atomWithRefresh, unwrap } from "jotai/utils";
import { useState } from "react";

import { runtimeAtom } from "../../../atoms/runtimeAtoms";

function createSourcesAtom() {
  const requestAtom = atomWithRefresh((get) =>
    get(runtimeAtom)
      .dependencies.publicApi.getSources()
      .catch(() => "failed" as const),
  );
  return unwrap(requestAtom, () => "loading" as const);
}

/** Asks the server each time that a screen mounts, and on `reload`. */
export function useSources(): [
  sources: SourcesResponse | "loading" | "failed",
  reload: () => void,
] {
  const [sourcesAtom] = useState(createSourcesAtom);
  return useAtom(sourcesAtom);
}
