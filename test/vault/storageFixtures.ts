import { createHash } from 'node:crypto';

import { VaultRepository } from '@/lib/vault/storage/VaultRepository';
import type { BlobSource } from '@/lib/vault/storage/writeBlob';

import { FakeFileStore } from '../fakes/FakeFileStore';
import { FakeKeyStore } from '../fakes/FakeKeyStore';
import { NodeCryptoProvider } from '../fakes/NodeCryptoProvider';

export function createStorage() {
  const services = {
    crypto: new NodeCryptoProvider(),
    fileStore: new FakeFileStore(),
    keyStore: new FakeKeyStore(),
  };
  return { ...services, repository: new VaultRepository(services) };
}

/** Deterministic bytes in which no two chunks are equal. */
export function createContent(byteCount: number): Buffer {
  return createHash('shake128', { outputLength: byteCount }).update('content').digest();
}

export function getSha256(bytes: Uint8Array | undefined): string | undefined {
  return bytes && createHash('sha256').update(bytes).digest('hex');
}

export function createSource(
  displayName: string,
  content: Uint8Array = Buffer.from(`content of ${displayName}`),
  readSizeBytes = 65_536,
): BlobSource {
  let offset = 0;
  return {
    metadata: { displayName, mimeType: 'text/plain', createdAt: 0 },
    sizeBytes: content.length,
    readChunk: async () => {
      const chunk = content.subarray(offset, offset + readSizeBytes);
      offset += chunk.length;
      return chunk.length > 0 ? chunk : null;
    },
  };
}

/** Returns the text of every readable item, by name. */
export async function readAllItems(repository: VaultRepository): Promise<Record<string, string>> {
  const textByName: Record<string, string> = {};
  for (const item of await repository.listItems()) {
    if (item.failure !== null) continue;
    const chunks: Uint8Array[] = [];
    await repository.decryptItem(item, (chunk) => void chunks.push(chunk));
    textByName[item.displayName] = Buffer.concat(chunks).toString();
  }
  return textByName;
}

/** Inverts the byte at `offset`. A negative `offset` counts from the end. */
export function damageFile(fileStore: FakeFileStore, fileName: string, offset = -1): void {
  const bytes = Buffer.from(fileStore.vaultFiles.get(fileName) ?? []);
  const index = offset < 0 ? bytes.length + offset : offset;
  bytes.writeUInt8(bytes.readUInt8(index) ^ 0xff, index);
  fileStore.vaultFiles.set(fileName, bytes);
}

/** Every file name and byte inside the app, as Latin-1 text. */
export function dumpStoredBytes({ vaultFiles, temporaryFiles }: FakeFileStore): string {
  return [...vaultFiles, ...temporaryFiles]
    .map(([fileName, bytes]) => fileName + Buffer.from(bytes).toString('latin1'))
    .join();
}

export function failCalls(fileStore: FakeFileStore, failingMethod: string): void {
  fileStore.beforeCall = (method) => {
    if (method === failingMethod) throw new Error(`Injected failure in ${method}`);
  };
}

/** Suspends calls of `pausedMethod` until the returned function is called. */
export function pauseCalls(fileStore: FakeFileStore, pausedMethod: string): () => void {
  let resumeCalls = () => {};
  const pause = new Promise<void>((resolve) => (resumeCalls = resolve));
  fileStore.beforeCall = (method) => (method === pausedMethod ? pause : undefined);
  return resumeCalls;
}
