import {
  type ComponentProps,
  type ReactElement,
  useEffect,
  useRef,
} from "react";

import { announceWithoutLiveRegion } from "../hooks/useLiveRegionFallback";
import { AppText } from "./AppText";

interface LiveTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** A text that a screen reader announces whenever it changes. */
export function LiveText(props: LiveTextProps): ReactElement {
  const text = props.children;
  const previousText = useRef(text);

  useEffect(() => {
    if (text !== previousText.current) {
      previousText.current = text;
      announceWithoutLiveRegion(text);
    }
  }, [text]);

  // Unlike `View`, `Text` ignores `aria-live`.
  return <AppText accessibilityLiveRegion="polite" {...props} />;
}
