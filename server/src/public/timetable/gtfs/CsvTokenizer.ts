const TAB = 0x09;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const QUOTE = 0x22;
const COMMA = 0x2c;
const INCOMPLETE = -1;

function isLineEnd(byte: number): boolean {
  return byte === LINE_FEED || byte === CARRIAGE_RETURN;
}

function isDelimiter(byte: number): boolean {
  return byte <= COMMA && (byte === COMMA || isLineEnd(byte));
}

function isBlank(byte: number): boolean {
  return byte === SPACE || byte === TAB;
}

/**
 * Splits CSV bytes into records of byte ranges. It creates no strings, which a general CSV library
 * does for every field, at several times the cost of the whole national import.
 */
export class CsvTokenizer {
  buffer: Buffer = Buffer.alloc(0);
  /** The current record: its first line and its fields, trimmed and without enclosing quotes. */
  lineNumber = 1;
  fieldCount = 0;
  readonly fieldStarts: number[] = [];
  readonly fieldEnds: number[] = [];

  private position = 0;
  /** End of the last complete line, so that every scan meets a delimiter before it. */
  private limit = 0;
  private nextLineNumber = 1;
  private quotedLineFeedCount = 0;
  private escapedFields: number[] = [];

  get pendingByteCount(): number {
    return this.buffer.length - this.position;
  }

  appendChunk(chunk: Uint8Array): void {
    this.buffer = Buffer.concat([this.buffer.subarray(this.position), chunk]);
    this.position = 0;
    // A carriage return in the last byte may be half of a CRLF.
    this.limit =
      Math.max(
        this.buffer.lastIndexOf(LINE_FEED),
        this.buffer.lastIndexOf(CARRIAGE_RETURN, -2),
      ) + 1;
  }

  /** Advances to the next record; returns false if that needs another chunk. */
  readRecord(): boolean {
    const { buffer } = this;
    this.lineNumber = this.nextLineNumber;
    this.fieldCount = 0;
    this.quotedLineFeedCount = 0;
    if (this.position >= this.limit) {
      return false;
    }
    let end = this.readField(this.position);
    while (end !== INCOMPLETE && buffer[end] === COMMA) {
      end = this.readField(end + 1);
    }
    if (end === INCOMPLETE) {
      this.escapedFields = [];
      return false;
    }
    if (this.escapedFields.length > 0) {
      this.escapedFields.splice(0).forEach(this.unescapeField, this);
    }
    const isCrlf =
      buffer[end] === CARRIAGE_RETURN && buffer[end + 1] === LINE_FEED;
    this.position = end + (isCrlf ? 2 : 1);
    this.nextLineNumber += 1 + this.quotedLineFeedCount;
    return true;
  }

  /** Each `read…Field` method adds one field and returns the position of its delimiter. */
  private readField(position: number): number {
    const { buffer } = this;
    let start = position;
    while (isBlank(buffer[start])) {
      start++;
    }
    return buffer[start] === QUOTE
      ? this.readQuotedField(start)
      : this.readPlainField(start);
  }

  private readPlainField(start: number): number {
    const { buffer } = this;
    let end = start;
    while (!isDelimiter(buffer[end])) {
      end++;
    }
    this.addField(start, end);
    return end;
  }

  private readQuotedField(start: number): number {
    const { buffer, limit } = this;
    let lineFeedCount = 0;
    let hasEscapes = false;
    for (let position = start + 1; position < limit; position++) {
      const byte = buffer[position];
      if (byte !== QUOTE) {
        lineFeedCount += byte === LINE_FEED ? 1 : 0;
      } else if (buffer[position + 1] === QUOTE) {
        hasEscapes = true;
        position++;
      } else if (isDelimiter(buffer[position + 1])) {
        if (hasEscapes) {
          this.escapedFields.push(this.fieldCount);
        }
        this.quotedLineFeedCount += lineFeedCount;
        this.addField(start + 1, position);
        return position + 1;
      } else {
        return this.readMisquotedField(start);
      }
    }
    return INCOMPLETE;
  }

  /**
   * Reads a field with unescaped quotes, such as `"Gasthaus "Linde", Nord"`. It ends where its
   * quotes are balanced or, if they never are on this line, at the first quote before a delimiter.
   */
  private readMisquotedField(start: number): number {
    const { buffer } = this;
    let firstClosingEnd: number | undefined;
    let isBalanced = false;
    let end = start + 1;
    while (!isLineEnd(buffer[end]) && !(isBalanced && buffer[end] === COMMA)) {
      if (buffer[end++] === QUOTE) {
        isBalanced = !isBalanced;
        firstClosingEnd ??= isDelimiter(buffer[end]) ? end : undefined;
      }
    }
    if (!isBalanced) {
      if (firstClosingEnd === undefined) {
        return this.readPlainField(start);
      }
      end = firstClosingEnd;
    }
    let last = end - 1;
    while (isBlank(buffer[last])) {
      last--;
    }
    if (buffer[last] === QUOTE) {
      this.addField(start + 1, last);
    } else {
      this.addField(start, end);
    }
    return end;
  }

  private addField(untrimmedStart: number, untrimmedEnd: number): void {
    const { buffer } = this;
    let start = untrimmedStart;
    let end = untrimmedEnd;
    while (start < end && isBlank(buffer[start])) {
      start++;
    }
    while (start < end && isBlank(buffer[end - 1])) {
      end--;
    }
    this.fieldStarts[this.fieldCount] = start;
    this.fieldEnds[this.fieldCount++] = end;
  }

  /** Replaces each `""` with `"` in place. */
  private unescapeField(field: number): void {
    const { buffer } = this;
    let target = this.fieldStarts[field];
    for (let source = target; source < this.fieldEnds[field]; source++) {
      buffer[target++] = buffer[source];
      source += buffer[source] === QUOTE ? 1 : 0;
    }
    this.fieldEnds[field] = target;
  }
}
