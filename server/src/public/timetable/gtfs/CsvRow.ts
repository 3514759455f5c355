import { isUtf8 } from "node:buffer";

import { NOT_FOUND, type TextPool } from "../collections/InternPool";
import { toEpochDay } from "../epochDays";
import type { CsvTokenizer } from "./CsvTokenizer";
import { FeedError, type FeedLocation } from "./FeedError";

const DIGIT_ZERO = 0x30;
const COLON = 0x3a;
const MAX_INTEGER = 2 ** 31 - 1;
const MAX_TIME_HOURS = 240;
const MAX_QUOTED_VALUE_LENGTH = 60;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Returns NaN unless the range consists of one or more digits. */
function parseDigits(buffer: Buffer, start: number, end: number): number {
  let value = start < end ? 0 : NaN;
  for (let position = start; position < end; position++) {
    const digit = buffer[position] - DIGIT_ZERO;
    if (digit < 0 || digit > 9) {
      return NaN;
    }
    value = value * 10 + digit;
  }
  return value;
}

/**
 * Typed access by column name to the tokenizer's current record. A column that the file or the
 * record lacks reads as empty. A getter without a default throws a `FeedError` for an empty value.
 */
export class CsvRow {
  /** The byte range that `selectField` selected. */
  private start = 0;
  private end = 0;
  /** By `YYYYMMDD`. A file repeats few dates in many rows. */
  private readonly epochDays = new Map<number, number>();

  constructor(
    private readonly fileName: string,
    private readonly tokenizer: CsvTokenizer,
    private readonly columnIndexes: ReadonlyMap<string, number>,
  ) {}

  get lineNumber(): number {
    return this.tokenizer.lineNumber;
  }

  getLocation(columnName: string): FeedLocation {
    return { fileName: this.fileName, lineNumber: this.lineNumber, columnName };
  }

  createError(columnName: string, expectation: string): FeedError {
    const value = this.selectField(columnName)
      ? JSON.stringify(this.decodeField().slice(0, MAX_QUOTED_VALUE_LENGTH))
      : "no value";
    return new FeedError(
      `expected ${expectation}, got ${value}`,
      this.getLocation(columnName),
    );
  }

  hasValue(columnName: string): boolean {
    return this.selectField(columnName);
  }

  /** Returns "" for an empty value. */
  getText(columnName: string): string {
    if (!this.selectField(columnName)) {
      return "";
    }
    const text = this.decodeField();
    if (
      text.includes("\uFFFD") &&
      !isUtf8(this.tokenizer.buffer.subarray(this.start, this.end))
    ) {
      throw this.createError(columnName, "UTF-8 text");
    }
    return text;
  }

  /** Text that users see: composed, and with single spaces for any blanks or control characters. */
  getLabel(columnName: string): string {
    return this.getText(columnName)
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim();
  }

  /** Returns the index of the value in `pool`, or `NOT_FOUND`. */
  findId(columnName: string, pool: TextPool): number {
    this.selectId(columnName);
    return pool.findRange(this.tokenizer.buffer, this.start, this.end);
  }

  internId(columnName: string, pool: TextPool): number {
    this.selectId(columnName);
    return pool.internRange(this.tokenizer.buffer, this.start, this.end);
  }

  /** Like `pool.internText(getLabel(columnName))`, but decodes a repeated value only once. */
  internLabel(columnName: string, pool: TextPool): number {
    this.selectField(columnName);
    const index = pool.findRange(this.tokenizer.buffer, this.start, this.end);
    return index === NOT_FOUND
      ? pool.internText(this.getLabel(columnName))
      : index;
  }

  getInteger(columnName: string, defaultValue?: number): number {
    if (!this.selectField(columnName) && defaultValue !== undefined) {
      return defaultValue;
    }
    const value = parseDigits(this.tokenizer.buffer, this.start, this.end);
    if (value <= MAX_INTEGER) {
      return value;
    }
    // Data frame libraries write an integer column that has gaps as `1.0`.
    const wholeNumber = /^(\d{1,9})\.0+$/.exec(this.decodeField());
    if (!wholeNumber) {
      throw this.createError(columnName, "a non-negative 32-bit integer");
    }
    return Number(wholeNumber[1]);
  }

  getEnum(columnName: string, maxValue: number, defaultValue?: number): number {
    const value = this.getInteger(columnName, defaultValue);
    if (value > maxValue) {
      throw this.createError(columnName, `a value from 0 to ${maxValue}`);
    }
    return value;
  }

  getDegrees(columnName: string, limit: number): number {
    const text = this.selectField(columnName) ? this.decodeField() : "";
    const degrees = DECIMAL_PATTERN.test(text) ? Number(text) : NaN;
    if (!(Math.abs(degrees) <= limit)) {
      throw this.createError(
        columnName,
        `decimal degrees from -${limit} to ${limit}`,
      );
    }
    return degrees;
  }

  getEpochDay(columnName: string): number {
    this.selectField(columnName);
    const compactDate = parseDigits(
      this.tokenizer.buffer,
      this.start,
      this.end,
    );
    const epochDay = this.epochDays.get(compactDate) ?? toEpochDay(compactDate);
    if (epochDay === null) {
      throw this.createError(columnName, "a date as YYYYMMDD");
    }
    this.epochDays.set(compactDate, epochDay);
    return epochDay;
  }

  /** Parses `HH:MM:SS` or `H:MM:SS`; the hours may exceed 24. */
  getTimeSec(columnName: string, defaultValue?: number): number {
    if (!this.selectField(columnName) && defaultValue !== undefined) {
      return defaultValue;
    }
    const { start, end } = this;
    const { buffer } = this.tokenizer;
    if (buffer[end - 3] === COLON && buffer[end - 6] === COLON) {
      const hours = parseDigits(buffer, start, end - 6);
      const minutes = parseDigits(buffer, end - 5, end - 3);
      const seconds = parseDigits(buffer, end - 2, end);
      if (hours < MAX_TIME_HOURS && minutes < 60 && seconds < 60) {
        return hours * 3600 + minutes * 60 + seconds;
      }
    }
    throw this.createError(
      columnName,
      `a time as HH:MM:SS below ${MAX_TIME_HOURS} hours`,
    );
  }

  private selectId(columnName: string): void {
    if (!this.selectField(columnName)) {
      throw this.createError(columnName, "an ID");
    }
  }

  /** Returns whether the field has a value. */
  private selectField(columnName: string): boolean {
    const { tokenizer } = this;
    const field = this.columnIndexes.get(columnName);
    const isPresent = field !== undefined && field < tokenizer.fieldCount;
    this.start = isPresent ? tokenizer.fieldStarts[field] : 0;
    this.end = isPresent ? tokenizer.fieldEnds[field] : 0;
    return this.start < this.end;
  }

  private decodeField(): string {
    return this.tokenizer.buffer.toString("utf8", this.start, this.end);
  }
}
