// JSZip's `checkCRC32` option unpacks every entry at once, with no size limit and no yielding.

const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const SIGNATURE_FIRST_BYTE = 0x50;
const CHECKSUM_OFFSET = 16;
const CENTRAL_HEADER_LENGTH = 46;
const CRC32_POLYNOMIAL = 0xedb88320;

const CRC32_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit += 1) value = (value >>> 1) ^ (value & 1 ? CRC32_POLYNOMIAL : 0);
  return value;
});

/** Continues `checksum`, which starts at 0, over `bytes`. */
export function updateCrc32(checksum: number, bytes: Uint8Array): number {
  return ~bytes.reduce(
    (value, byte) => (value >>> 8) ^ (CRC32_TABLE[(value ^ byte) & 0xff] ?? 0),
    ~checksum,
  );
}

/** Returns the CRC-32 that the zip's central directory records for each entry. */
export function readRecordedChecksums(zipBytes: Uint8Array): Set<number> {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.length);
  const checksums = new Set<number>();
  let offset = zipBytes.indexOf(SIGNATURE_FIRST_BYTE);
  while (offset >= 0 && offset + CENTRAL_HEADER_LENGTH <= zipBytes.length) {
    if (view.getUint32(offset, true) === CENTRAL_HEADER_SIGNATURE)
      checksums.add(view.getInt32(offset + CHECKSUM_OFFSET, true));
    offset = zipBytes.indexOf(SIGNATURE_FIRST_BYTE, offset + 1);
  }
  return checksums;
}
