import * as fc from 'fast-check';

import {
  createContent,
  createSource,
  createStorage,
  getSha256,
} from '@/test/vault/storageFixtures';

import { CHUNK_BYTES, METADATA_BYTES, TAG_BYTES, type BlobServices } from './blobFormat';
import { readBlob } from './readBlob';
import { writeBlob } from './writeBlob';

const SEED = 5;
const STORED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;
const KEY_ID_OFFSETS = { first: 5, last: 36 };

async function readContent(services: BlobServices): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  await readBlob(services, 'blob', (blob) =>
    blob.decryptContent((chunk) => void chunks.push(chunk)),
  );
  return Buffer.concat(chunks);
}

async function createBlob(sizeBytes: number, displayName = 'a.txt') {
  const storage = createStorage();
  await writeBlob(storage, 'blob', createSource(displayName, createContent(sizeBytes)));
  return {
    bytes: Buffer.from(storage.fileStore.vaultFiles.get('blob') ?? []),
    /** Stores `parts` instead of the blob, and returns why reading it fails. */
    getFailure: (...parts: Uint8Array[]): Promise<string> => {
      storage.fileStore.vaultFiles.set('blob', Buffer.concat(parts));
      return readContent(storage).then(
        () => 'none',
        (error) => error.reason,
      );
    },
  };
}

function changeByte(bytes: Buffer, offset: number, mask: number): Buffer {
  const changedBytes = Buffer.from(bytes);
  changedBytes.writeUInt8(bytes.readUInt8(offset) ^ mask, offset);
  return changedBytes;
}

async function expectRoundTrip(sizeBytes: number, readSizeBytes?: number) {
  const storage = createStorage();
  const content = createContent(sizeBytes);
  await writeBlob(storage, 'blob', createSource('a.txt', content, readSizeBytes));

  expect(getSha256(await readContent(storage))).toBe(getSha256(content));
  expect(await readBlob(storage, 'blob', (blob) => blob.summary.sizeBytes)).toBe(sizeBytes);
}

describe('an intact blob', () => {
  it.each([
    0,
    1,
    ...[1, 2].flatMap((count) => [-1, 0, 1].map((step) => count * CHUNK_BYTES + step)),
  ])('round-trips %i bytes', (sizeBytes) => expectRoundTrip(sizeBytes));

  it('round-trips any size, in reads of any size', async () => {
    const sizes = fc.integer({ min: 0, max: 3 * CHUNK_BYTES });
    const readSizes = fc.integer({ min: 1000, max: 3 * CHUNK_BYTES });

    await fc.assert(fc.asyncProperty(sizes, readSizes, expectRoundTrip), {
      seed: SEED,
      numRuns: 40,
    });
  });

  it('has the same size for any name', async () => {
    const [first, second] = await Promise.all([createBlob(9, 'a'), createBlob(9, 'é'.repeat(120))]);

    expect(first.bytes.length).toBe(second.bytes.length);
  });
});

describe('an altered blob', () => {
  it('is refused for every changed byte of a small file', async () => {
    const { bytes, getFailure } = await createBlob(10);

    for (const offset of bytes.keys()) {
      const isKeyId = offset >= KEY_ID_OFFSETS.first && offset <= KEY_ID_OFFSETS.last;
      const expectedFailure = isKeyId ? 'fileUnreadable' : 'fileDamaged';
      expect(await getFailure(changeByte(bytes, offset, 1))).toBe(expectedFailure);
    }
  });

  it('is refused for a changed byte in any chunk', async () => {
    const { bytes, getFailure } = await createBlob(2.5 * CHUNK_BYTES);
    const offsets = fc.integer({ min: KEY_ID_OFFSETS.last + 1, max: bytes.length - 1 });

    await fc.assert(
      fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
        expect(await getFailure(changeByte(bytes, offset, mask))).toBe('fileDamaged');
      }),
      { seed: SEED },
    );
  });

  it('is refused for any truncation', async () => {
    const { bytes, getFailure } = await createBlob(2 * CHUNK_BYTES);
    const chunkBoundaries = [0, 1, 2].map((count): [number] => [
      bytes.length - TAG_BYTES - count * STORED_CHUNK_BYTES,
    ]);

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.nat(bytes.length - 1), fc.nat(2 * METADATA_BYTES)),
        async (length) => {
          expect(await getFailure(bytes.subarray(0, length))).toBe('fileDamaged');
        },
      ),
      { seed: SEED, examples: chunkBoundaries },
    );
  });

  it.each([0, 100, CHUNK_BYTES])('is refused for any extension of %i bytes', async (sizeBytes) => {
    const { bytes, getFailure } = await createBlob(sizeBytes);
    const repeatedEnds = fc
      .integer({ min: 1, max: bytes.length })
      .map((length) => bytes.subarray(-length));

    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array({ minLength: 1 }), repeatedEnds), async (suffix) => {
        expect(await getFailure(bytes, suffix)).toBe('fileDamaged');
      }),
      { seed: SEED, numRuns: 30 },
    );
  });

  it('is refused for any reordered, repeated or omitted chunk', async () => {
    const { bytes, getFailure } = await createBlob(3 * CHUNK_BYTES);
    const contentOffset = bytes.length - TAG_BYTES - 3 * STORED_CHUNK_BYTES;
    const getChunk = (index: number) =>
      bytes.subarray(contentOffset + index * STORED_CHUNK_BYTES).subarray(0, STORED_CHUNK_BYTES);
    const orders = fc.oneof(
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 3 }),
      fc.array(fc.nat(3), { maxLength: 5 }),
    );

    await fc.assert(
      fc.asyncProperty(orders, async (order) => {
        const failure = await getFailure(bytes.subarray(0, contentOffset), ...order.map(getChunk));
        expect(failure).toBe(order.join() === '0,1,2,3' ? 'none' : 'fileDamaged');
      }),
      { seed: SEED, examples: [[[0, 1, 2, 3]], [[1, 0, 2, 3]]] },
    );
  });
});
