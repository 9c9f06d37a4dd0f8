/**
 * A 64-bit hash as 16 hex digits, from two multiplicative lanes. Origins are stored, so it must never change.
 * It guards against repeats, not attackers, and costs a phone a fraction of SHA-1 in JavaScript.
 */
export function originOf(text: string): string {
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let at = 0; at < text.length; at += 1) {
    low = Math.imul(low ^ text.charCodeAt(at), 0x85ebca6b);
    low ^= low >>> 15;
    high = Math.imul(high ^ low, 0xc2b2ae35);
    high ^= high >>> 13;
  }
  return hex(high) + hex(low);
}

const hex = (lane: number): string => (lane >>> 0).toString(16).padStart(8, '0');
