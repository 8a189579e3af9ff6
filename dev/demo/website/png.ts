import { crc32, deflateSync } from 'node:zlib';

/** Red, green, blue and alpha, each from 0 to 255. */
export type Color = number[];

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const RGBA_COLOR_TYPE = 6;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

export function renderPng(
  width: number,
  height: number,
  getPixel: (x: number, y: number) => Color,
): Buffer<ArrayBuffer> {
  // Each row starts with its filter type, which stays 0 (none).
  const rowLength = 1 + 4 * width;
  const rows = Buffer.alloc(rowLength * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      rows.set(getPixel(x, y), y * rowLength + 1 + 4 * x);
    }
  }
  const format = Buffer.from([BIT_DEPTH, RGBA_COLOR_TYPE, 0, 0, 0]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), format])),
    encodeChunk('IDAT', deflateSync(rows)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
