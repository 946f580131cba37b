const CONTENT_BLOB_PATTERN = /^([0-9a-f]{32})\.blob$/;
const INDEX_PATTERN = /^index\.([1-9]\d*)$/;

export function getBlobFileName(itemId: string): string {
  return `${itemId}.blob`;
}

export function getIndexFileName(generation: number): string {
  return `index.${generation}`;
}

/** The name of a blob until it is complete. */
export function getPartialFileName(fileName: string): string {
  return `${fileName}.partial`;
}

export function isPartialDownload(fileName: string): boolean {
  return fileName.endsWith('.blob.partial');
}

export function getItemIds(fileNames: string[]): string[] {
  return fileNames.flatMap((fileName) => CONTENT_BLOB_PATTERN.exec(fileName)?.[1] ?? []);
}

/** Newest first. */
export function getIndexGenerations(fileNames: string[]): number[] {
  return fileNames
    .flatMap((fileName) => INDEX_PATTERN.exec(fileName)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
}
