import type { AppThunk } from '@/lib/store';

import { getStorageFailure, StorageError } from './storage/storageError';
import type { ReadableItem } from './vaultItem';
import {
  listingChanged,
  selectVaultItem,
  selectVaultListing,
  type VaultListing,
} from './vaultSlice';

/** Loads or refreshes the listing. Does nothing unless the owner is verified. */
export function loadVault(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { vault }) => {
    if (!getState().session.isOwnerVerified) return;
    let listing: VaultListing;
    try {
      listing = { status: 'ready', items: await vault.repository.listItems() };
    } catch (error) {
      listing = { status: 'failed', reason: getStorageFailure(error) };
    }
    if (getState().session.isOwnerVerified) dispatch(listingChanged(listing));
  };
}

/**
 * Loads the listing if it lacks `itemId`. Rejects with a `StorageError`, whose reason is
 * `fileMissing` for every item unless the owner is verified.
 */
export function loadReadableItem(itemId: string): AppThunk<Promise<ReadableItem>> {
  return async (dispatch, getState) => {
    if (!selectVaultItem(getState(), itemId)) await dispatch(loadVault());
    const listing = selectVaultListing(getState());
    if (listing.status === 'failed') throw new StorageError(listing.reason);
    const item = selectVaultItem(getState(), itemId);
    if (!item) throw new StorageError('fileMissing');
    if (item.failure !== null) throw new StorageError(item.failure);
    return item;
  };
}
