import { useEffect, useState } from "react";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { listConnectionOptions } from "../../../core/planning/nextConnections";
import type { Connection } from "../../../models/Connection";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";

/** Null while they load, and empty if they cannot be read. */
export function useConnectionOptions(
  occurrence: OccurrenceWithPlan,
): Connection[] | null {
  const runtime = useRuntime();
  const [connections, setConnections] = useState<Connection[] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const showOptions = (options: Connection[]) =>
      isCurrent && setConnections(options);
    listConnectionOptions(runtime, occurrence).then(showOptions, () =>
      showOptions([]),
    );
    return () => {
      isCurrent = false;
    };
  }, [runtime, occurrence]);

  return connections;
}
