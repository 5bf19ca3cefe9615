import type { Extensions } from '@tiptap/core';
import { Image } from '@tiptap/extension-image';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import { Placeholder } from '@tiptap/extensions';
import { StarterKit } from '@tiptap/starter-kit';

import { isAllowedLinkUrl } from '../../../utils/links';
import { getImageAttachmentId, IMAGE_PATH_PREFIX } from '../services/pageImages';

type ReadImageDataUrl = (attachmentId: string) => Promise<string>;

/** An <img> sends no Authorization header, so the native side supplies each image's data. */
function createUploadedImageExtension(readImageDataUrl: ReadImageDataUrl): Extensions[number] {
  return Image.extend({
    addAttributes() {
      return { ...this.parent?.(), mimeType: {}, sizeBytes: {} };
    },
    parseHTML: () => [{ tag: `img[src^="${IMAGE_PATH_PREFIX}"]` }],
    // The default rule turns `![alt](url)` into an image from any address.
    addInputRules: () => [],
    addNodeView:
      () =>
      ({ node }) => {
        const image = document.createElement('img');
        const { src, alt, width, height } = node.attrs;
        if (width && height) {
          image.width = width;
          image.style.aspectRatio = `${width} / ${height}`;
        }
        readImageDataUrl(getImageAttachmentId(src)).then(
          (dataUrl) => Object.assign(image, { src: dataUrl, alt: alt ?? '' }),
          // Offline and uncached: the frame shows the alt text, and the node stays in the page.
          () => Object.assign(image, { alt: alt ?? '' }),
        );
        return { dom: image };
      },
  });
}

export function createEditorExtensions(
  placeholder: string,
  readImageDataUrl: ReadImageDataUrl,
): Extensions {
  return [
    StarterKit.configure({
      heading: { levels: [1, 2, 3] },
      link: {
        openOnClick: false,
        isAllowedUri: isAllowedLinkUrl,
        shouldAutoLink: isAllowedLinkUrl,
      },
    }),
    TaskList,
    TaskItem.configure({ nested: true, a11y: { checkboxLabel: (node) => node.textContent } }),
    Placeholder.configure({ placeholder }),
    createUploadedImageExtension(readImageDataUrl),
  ];
}
