import type { ReactElement } from "react";

import type { Occurrence } from "../../../models/Occurrence";
import { SharingIndicator } from "../../family/components/SharingIndicator";
import { CantGoBanner } from "./CantGoBanner";
import { TimeZoneBanner } from "./TimeZoneBanner";

interface OccurrenceBannersProps {
  occurrence: Occurrence;
}

/** What every screen of a running occurrence says above its content. */
export function OccurrenceBanners({
  occurrence,
}: OccurrenceBannersProps): ReactElement {
  return (
    <>
      <SharingIndicator occurrence={occurrence} />
      <CantGoBanner occurrence={occurrence} />
      <TimeZoneBanner />
    </>
  );
}
