import type { Attachment } from '../../../api/generated';
import type { ImageAttributes } from './pageDocument';

export const IMAGE_PATH_PREFIX = '/uploads/';

export function getImageAttachmentId(imagePath: string): string {
  return imagePath.slice(IMAGE_PATH_PREFIX.length);
}

/** The node carries the attachment's details, so a page lays out and opens its images offline. */
export function toImageAttributes(attachment: Attachment): ImageAttributes {
  const { url, name, width, height, mimeType, sizeBytes } = attachment;
  return { src: url, alt: name, width, height, mimeType, sizeBytes };
}

export function toAttachment(attributes: ImageAttributes, defaultName: string): Attachment {
  const id = getImageAttachmentId(attributes.src);
  return {
    id,
    handle: id,
    url: attributes.src,
    thumbnailUrl: `${attributes.src}/thumbnail`,
    name: attributes.alt || defaultName,
    width: attributes.width ?? null,
    height: attributes.height ?? null,
    mimeType: attributes.mimeType ?? 'image/*',
    sizeBytes: attributes.sizeBytes ?? 0,
    uploadedBy: null,
    uploadedAt: '',
  };
}
