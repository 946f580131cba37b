import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import {
  appBackgrounded,
  appForegrounded,
  externalSaveDialogClosed,
  externalSaveDialogOpened,
  sessionReset,
  sessionUnlocked,
} from '@/lib/session/sessionSlice';

import type { StorageFailure } from './storage/storageError';
import type { VaultItem } from './vaultItem';
import type { ViewerState } from './viewer/viewerState';

export type VaultListing =
  | { status: 'loading' }
  /** `items` is sorted newest first. */
  | { status: 'ready'; items: VaultItem[] }
  | { status: 'failed'; reason: StorageFailure };

interface VaultState {
  listing: VaultListing;
  viewer: ViewerState | null;
  /** Equals the session's flag, which this reducer cannot read. */
  isExternalSaveDialogOpen: boolean;
}

const initialState: VaultState = {
  listing: { status: 'loading' },
  viewer: null,
  isExternalSaveDialogOpen: false,
};

/** The owner's names and content. It resets on every action that ends owner verification. */
export const vaultSlice = createSlice({
  name: 'vault',
  initialState,
  reducers: {
    listingChanged(vault, action: PayloadAction<VaultListing>) {
      vault.listing = action.payload;
    },
    viewerChanged(vault, action: PayloadAction<ViewerState | null>) {
      vault.viewer = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionReset, () => initialState)
      .addCase(sessionUnlocked, (vault, { payload }) =>
        payload.isOwnerVerified ? vault : initialState,
      )
      .addCase(appBackgrounded, (vault) => (vault.isExternalSaveDialogOpen ? vault : initialState))
      .addCase(externalSaveDialogOpened, (vault) => {
        vault.isExternalSaveDialogOpen = true;
      })
      .addMatcher(isAnyOf(externalSaveDialogClosed, appForegrounded), (vault) => {
        vault.isExternalSaveDialogOpen = false;
      });
  },
  selectors: {
    selectVaultListing: (vault) => vault.listing,
    selectVaultItem: ({ listing }, itemId: string) =>
      listing.status === 'ready' ? listing.items.find(({ id }) => id === itemId) : undefined,
    selectViewer: (vault) => vault.viewer,
  },
});

export const { listingChanged, viewerChanged } = vaultSlice.actions;

export const { selectVaultListing, selectVaultItem, selectViewer } = vaultSlice.selectors;
