import { compact, round } from 'es-toolkit';

import type { IconName } from '../../../components/Icon';
import type { LocalFile } from '../../../device/DeviceServices';
import { i18n } from '../../../i18n';
import type { Tone } from '../../../theme';

/** The fields that an Attachment and a LocalFile share. */
export type FileMetadata = Pick<LocalFile, 'name' | 'mimeType' | 'sizeBytes'>;

interface FileIcon {
  icon: IconName;
  tone: Tone;
}

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;
const EXTENSION_PATTERN = /.\.([a-z0-9]{1,8})$/i;

const DEFAULT_ICON: FileIcon = { icon: 'document', tone: 'gray' };
const ICONS_BY_MIME_TYPE: [RegExp, FileIcon][] = [
  [/^image\//, { icon: 'image', tone: 'green' }],
  [/^video\//, { icon: 'videocam', tone: 'purple' }],
  [/^audio\//, { icon: 'musical-notes', tone: 'pink' }],
  [/pdf$/, { icon: 'document-text', tone: 'red' }],
  [/spreadsheet|excel|csv/, { icon: 'grid', tone: 'green' }],
  [/presentation|powerpoint/, { icon: 'easel', tone: 'orange' }],
  [/zip|compressed|x-tar/, { icon: 'archive', tone: 'yellow' }],
  [/^text\/|word|opendocument/, { icon: 'document-text', tone: 'blue' }],
];

export function getFileIcon(mimeType: string): FileIcon {
  return ICONS_BY_MIME_TYPE.find(([pattern]) => pattern.test(mimeType))?.[1] ?? DEFAULT_ICON;
}

/** Uses binary units, like the upload limit: 104,857,600 bytes is "100 MB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < KIBIBYTE) {
    return i18n.t('attachments:sizes.bytes', { value: sizeBytes });
  }
  if (sizeBytes < MEBIBYTE) {
    return i18n.t('attachments:sizes.kilobytes', { value: round(sizeBytes / KIBIBYTE) });
  }
  return i18n.t('attachments:sizes.megabytes', { value: round(sizeBytes / MEBIBYTE, 1) });
}

/** "PDF · 5.2 MB", or only the size for a name without an extension. */
export function describeFile({ name, sizeBytes }: FileMetadata): string {
  const extension = EXTENSION_PATTERN.exec(name)?.[1]?.toUpperCase();
  return compact([extension, formatFileSize(sizeBytes)]).join(' · ');
}
