import { randomUUID } from 'expo-crypto';

import { buildAttachment } from '../../../testing/builders';

export function buildLocalFile(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Plan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    ...overrides,
  };
}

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
