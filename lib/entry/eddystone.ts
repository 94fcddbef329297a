export const EDDYSTONE_SERVICE = 'feaa';

const UID_FRAME_TYPE = 0x00;
const UID_FRAME_LENGTHS = [18, 20];

/** The 16-byte identifier of an Eddystone-UID frame in hexadecimal, or undefined for any other service data. */
export function parseEddystoneUid(bytes: number[]): string | undefined {
  if (bytes[0] !== UID_FRAME_TYPE || !UID_FRAME_LENGTHS.includes(bytes.length)) return undefined;
  return bytes
    .slice(2, 18)
    .map((byte) => (byte & 0xff).toString(16).padStart(2, '0'))
    .join('');
}
