import { type ComponentProps, type ReactElement, useState } from "react";

import { useLiveRegionFallback } from "../hooks/useLiveRegionFallback";
import { AppText } from "./AppText";

interface LiveTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** A text that a screen reader announces whenever it changes. */
export function LiveText(props: LiveTextProps): ReactElement {
  const text = props.children;
  const [initialText] = useState(text);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && text !== initialText) {
    setHasChanged(true);
  }
  useLiveRegionFallback(hasChanged ? text : undefined);

  // Unlike `View`, `Text` ignores `aria-live`.
  return <AppText accessibilityLiveRegion="polite" {...props} />;
}
