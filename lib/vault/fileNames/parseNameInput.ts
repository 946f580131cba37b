import { isFileNameTooLong, sanitizeFileName, splitFileName } from './fileName';
import { getTypeForFileName } from './mimeTypes';

export type NameInputFailure = 'nameEmpty' | 'nameTooLong';

type ParsedName = { failure: null; fileName: string } | { failure: NameInputFailure };

/** Equal for `a.JPG` and `b.jpeg`. */
function getFileFormat(fileName: string): string {
  return getTypeForFileName(fileName) ?? splitFileName(fileName).extension.toLowerCase();
}

/** Keeps the format of `currentName`, so that other apps can open an exported copy. */
export function parseNameInput(input: string, currentName: string): ParsedName {
  const { extension } = splitFileName(currentName);
  const name = sanitizeFileName(input);
  const isExtensionAlone = input.trim().toLowerCase() === extension.toLowerCase();
  if (name === '' || isExtensionAlone) return { failure: 'nameEmpty' };

  const fileName = getFileFormat(name) === getFileFormat(currentName) ? name : name + extension;
  return isFileNameTooLong(fileName) ? { failure: 'nameTooLong' } : { failure: null, fileName };
}
