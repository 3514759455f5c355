import type {
  Coordinate,
  PlaceSearchResult,
} from "@startklar/api-schema/public";

import { resolveOrNull } from "../api/resolveOrNull";
import type { AppContext } from "../state/Reconciler";
import { searchTowns } from "./towns";

interface PlaceSearch {
  results: PlaceSearchResult[];
  isServerUnreachable: boolean;
}

/** Falls back to the bundled towns if the server is unreachable or finds nothing. */
export async function searchPlaces(
  { dependencies }: AppContext,
  { text, near }: { text: string; near: Coordinate | null },
): Promise<PlaceSearch> {
  const serverResults = await resolveOrNull(
    dependencies.publicApi.searchPlaces(text, near),
  );
  const results = serverResults?.length
    ? serverResults
    : searchTowns(text, near).map((town): PlaceSearchResult => ({
        ...town,
        kind: "town",
        detail: "",
      }));
  return { results, isServerUnreachable: serverResults === null };
}
