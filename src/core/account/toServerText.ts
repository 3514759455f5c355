/** Shortens `text` to what the account API stores: `maxLength` UTF-16 units, without U+0000 or half a surrogate pair. */
export function toServerText(text: string, maxLength: number): string {
  return text
    .replaceAll("\0", "")
    .trim()
    .slice(0, maxLength)
    .replace(/[\ud800-\udfff]/gu, "");
}
