import { equalBytes, hexToBytes } from "@noble/curves/utils.js";
import { Hex, HmacSHA256 } from "crypto-es";

type MacFields = (string | number)[];

/** HMAC-SHA256 in hex over `fields` as a JSON array, which keeps their boundaries unambiguous. */
export function computeMac(key: string, fields: MacFields): string {
  return HmacSHA256(JSON.stringify(fields), Hex.parse(key)).toString();
}

/** Compares in constant time. */
export function isValidMac(
  key: string,
  fields: MacFields,
  mac: string,
): boolean {
  return equalBytes(hexToBytes(computeMac(key, fields)), hexToBytes(mac));
}
