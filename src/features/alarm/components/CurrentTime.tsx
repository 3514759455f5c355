import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { getBerlinTime } from "../../../core/time/berlinTime";

interface CurrentTimeProps {
  color: string;
}

export function CurrentTime({ color }: CurrentTimeProps): ReactElement {
  return (
    <AppText role="timer" variant="hero" color={color} isTabular isCentered>
      {getBerlinTime(useAtomValue(currentMinuteMsAtom))}
    </AppText>
  );
}
