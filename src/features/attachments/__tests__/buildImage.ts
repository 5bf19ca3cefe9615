import { buildAttachment } from '../../../testing/builders';

export function buildImage(name) {
  const thumbnailUrl = `/uploads/${name}/thumbnail`;
  return buildAttachment({
    id: name,
    name,
    mimeType: 'image/png',
    thumbnailUrl,
    width: 800,
    height: 600,
  });
}
