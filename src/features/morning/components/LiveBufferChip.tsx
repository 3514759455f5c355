import type { ComponentProps, ReactElement } from "react";

import { BufferChip } from "../../../components/BufferChip";
import type { LiveBuffer } from "../../../core/occurrence/getLiveBuffer";

interface LiveBufferChipProps extends Omit<
  ComponentProps<typeof BufferChip>,
  "level" | "bufferMin"
> {
  buffer: LiveBuffer;
}

export function LiveBufferChip({
  buffer,
  ...chipProps
}: LiveBufferChipProps): ReactElement {
  return (
    <BufferChip
      level={buffer.level}
      bufferMin={buffer.bufferMin ?? undefined}
      {...chipProps}
    />
  );
}
