import { constants, crc32, deflateRawSync } from 'node:zlib';

// Deflate streams that end on a flush can be laid end to end. So a large answer is compressed in pieces, each only when
// it changes, and zlib has no call that joins them. Several gzip members would be simpler, but browsers read only one.

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 3]);

export interface Piece {
  bytes: Buffer;
  deflated: Buffer;
}

export const pieceOf = (bytes: Buffer): Piece => ({
  bytes,
  deflated: deflateRawSync(bytes, { finishFlush: constants.Z_SYNC_FLUSH }),
});

/** Returns the function that gives the gzip of these pieces and an ending. */
export function gzipAfter(pieces: Piece[]): (ending: Buffer) => Buffer {
  const checksum = pieces.reduce((sum, { bytes }) => crc32(bytes, sum), 0);
  const length = pieces.reduce((sum, { bytes }) => sum + bytes.length, 0);
  return (ending) => {
    const trailer = Buffer.alloc(8);
    trailer.writeUInt32LE(crc32(ending, checksum));
    trailer.writeUInt32LE(length + ending.length, 4);
    return Buffer.concat([GZIP_HEADER, ...pieces.map(({ deflated }) => deflated), deflateRawSync(ending), trailer]);
  };
}
