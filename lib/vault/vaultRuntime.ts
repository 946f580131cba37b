import { OperationRegistry } from './OperationRegistry';
import type { PageFileReader } from './pageFiles/PageFileReader';
import type { BlobServices } from './storage/blobFormat';
import { VaultRepository } from './storage/VaultRepository';
import type { ExportDestination } from './vaultServices';

/** The vault's objects that cannot be Redux state. */
export interface VaultRuntime {
  readonly repository: VaultRepository;
  readonly operations: OperationRegistry;
  /** One entry for each `blob:` or `data:` download. */
  readonly tabIdsByFileReader: Map<PageFileReader, string>;
  /** Resumes the download that waits at the prompt. */
  acceptPrompt: (() => void) | null;
  /** The open viewer's temporary file. */
  viewerFileName: string | null;
  /** A chosen destination that nothing has been written to. */
  pendingExport: { itemId: string; destination: ExportDestination } | null;
}

export function createVaultRuntime(services: BlobServices): VaultRuntime {
  return {
    repository: new VaultRepository(services),
    operations: new OperationRegistry(),
    tabIdsByFileReader: new Map(),
    acceptPrompt: null,
    viewerFileName: null,
    pendingExport: null,
  };
}
