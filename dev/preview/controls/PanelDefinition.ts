import type { ComponentType } from "react";

import type { Phone } from "../phone/Phone";
import type { Workbench } from "../workbench/createWorkbench";

export interface PanelProps {
  phone: Phone;
  workbench: Workbench;
}

/** Each file `panels/*Panel.tsx` exports one as `panel`. It is drawn again twice a second. */
export interface PanelDefinition {
  title: string;
  sortIndex: number;
  Component: ComponentType<PanelProps>;
}
