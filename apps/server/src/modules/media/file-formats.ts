import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

export type VoiceFormat = 'm4a' | 'aac';
type FileFormat = 'jpg' | VoiceFormat;

const SIGNATURE_BYTES = 12;

/** Patterns over the first bytes of a file, read as Latin-1. */
const FILE_SIGNATURES: { format: FileFormat; pattern: RegExp }[] = [
  { format: 'jpg', pattern: /^\xff\xd8\xff/ },
  // An MP4 file starts with a 4-byte box size and "ftyp". So do HEIF and AVIF images, under their own brands.
  { format: 'm4a', pattern: /^.{4}ftyp(?!hei|mif1|avif)/s },
  // An ADTS frame starts with a 12-bit sync word and layer 0.
  { format: 'aac', pattern: /^\xff[\xf0\xf1\xf8\xf9]/ },
];

export async function detectFileFormat(filePath: string): Promise<FileFormat | undefined> {
  const firstBytes = await buffer(createReadStream(filePath, { end: SIGNATURE_BYTES - 1 }));
  return FILE_SIGNATURES.find(({ pattern }) => pattern.test(firstBytes.toString('latin1')))?.format;
}
