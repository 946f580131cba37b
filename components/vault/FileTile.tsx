import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import { getFileKind, type FileKind } from '@/lib/vault/getFileKind';

const FILE_TILES: Record<FileKind, IconTileProps> = {
  pdf: { icon: 'picture-as-pdf', fill: 'dangerFill' },
  image: { icon: 'image', fill: 'success' },
  text: { icon: 'notes', fill: 'warning' },
  other: { icon: 'insert-drive-file', fill: 'secondary' },
};

interface FileTileProps {
  /** Null for a file that cannot be decrypted. */
  mimeType: string | null;
}

export function FileTile({ mimeType }: FileTileProps) {
  if (mimeType === null) return <IconTile icon="question-mark" fill="dangerFill" />;
  return <IconTile {...FILE_TILES[getFileKind({ mimeType })]} />;
}
