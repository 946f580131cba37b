export type FileKind = 'pdf' | 'image' | 'text' | 'other';

const IMAGE_TYPE_PATTERN = /^image\/(a?png|avif|bmp|gif|hei[cf]|p?jpe?g|webp)$/;

// HTML and SVG match, so they are shown as source and never rendered.
const TEXT_TYPE_PATTERN =
  /^text\/|[/+](json|xml)$|^application\/(javascript|sql|toml|x-sh|x-subrip|yaml)$/;

/** Selects the viewer and the icon. It depends on the MIME type alone, which a rename keeps. */
export function getFileKind({ mimeType }: { mimeType: string | null }): FileKind {
  if (mimeType === null) return 'other';
  if (mimeType === 'application/pdf') return 'pdf';
  if (IMAGE_TYPE_PATTERN.test(mimeType)) return 'image';
  return TEXT_TYPE_PATTERN.test(mimeType) ? 'text' : 'other';
}

export function isPdfOrImage(file: { mimeType: string | null }): boolean {
  const kind = getFileKind(file);
  return kind === 'pdf' || kind === 'image';
}
