export interface FeedLocation {
  fileName: string;
  lineNumber?: number;
  columnName?: string;
}

export function formatLocation(location: FeedLocation): string {
  const { fileName, lineNumber, columnName } = location;
  return [
    fileName,
    lineNumber !== undefined && `line ${lineNumber}`,
    columnName !== undefined && `column ${columnName}`,
  ]
    .filter(Boolean)
    .join(", ");
}

/** A feed that the import refuses. The message is written for the operator. */
export class FeedError extends Error {
  constructor(reason: string, location?: FeedLocation) {
    super(location ? `${formatLocation(location)}: ${reason}` : reason);
    this.name = "FeedError";
  }
}
