import { useEffect, useRef, useState } from "react";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { requestPermission } from "../../../core/readiness/permissionService";
import type { PlaceLocation } from "../placeForm";

const MAX_PRECISE_ACCURACY_METERS = 75;

interface CurrentLocation {
  status: "idle" | "locating" | "denied" | "failed";
  requestLocation: () => Promise<void>;
}

/** Asks for the permission where it is missing. A fix that arrives after unmounting is dropped. */
export function useCurrentLocation(
  onLocate: (location: PlaceLocation) => void,
): CurrentLocation {
  const runtime = useRuntime();
  const [status, setStatus] = useState<CurrentLocation["status"]>("idle");
  const listenerRef = useRef<typeof onLocate | null>(null);

  useEffect(() => {
    listenerRef.current = onLocate;
    return () => {
      listenerRef.current = null;
    };
  }, [onLocate]);

  async function requestLocation(): Promise<void> {
    setStatus("locating");
    try {
      if ((await requestPermission(runtime, "location")) !== "granted") {
        setStatus("denied");
        return;
      }
      const { lat, lon, accuracyMeters } =
        await runtime.dependencies.location.getCurrentFix();
      setStatus("idle");
      listenerRef.current?.({
        lat,
        lon,
        address: "",
        isApproximate: accuracyMeters > MAX_PRECISE_ACCURACY_METERS,
      });
    } catch {
      setStatus("failed");
    }
  }

  return { status, requestLocation };
}
