import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../../api/generated';
import { spacing } from '../../../theme';
import { AttachmentCard } from './AttachmentCard';
import { FileCardStack } from './FileCard';
import { ImageTile } from './ImageTile';
import { ImageViewer } from './ImageViewer';

interface AttachmentListProps {
  attachments: Attachment[];
  /** The project or conversation that holds the attachments. */
  scopeId: string;
  onRemove?: (attachment: Attachment) => void;
}

export function AttachmentList({ attachments, scopeId, onRemove }: AttachmentListProps): ReactNode {
  // An id, not an index: a virtualized list may recycle this component for another message.
  const [openedImageId, setOpenedImageId] = useState<string | null>(null);
  const [images, otherFiles] = partition(attachments, ({ thumbnailUrl }) => thumbnailUrl !== null);
  const openedIndex = images.findIndex(({ id }) => id === openedImageId);

  return (
    <View style={styles.list}>
      {images.length > 0 && (
        <View style={styles.images}>
          {images.map((image) => (
            <ImageTile
              key={image.id}
              image={image}
              scopeId={scopeId}
              isSingle={images.length === 1}
              onPress={() => setOpenedImageId(image.id)}
              onRemove={onRemove && (() => onRemove(image))}
            />
          ))}
        </View>
      )}
      {otherFiles.length > 0 && (
        <FileCardStack>
          {otherFiles.map((attachment) => (
            <AttachmentCard
              key={attachment.id}
              attachment={attachment}
              scopeId={scopeId}
              onRemove={onRemove && (() => onRemove(attachment))}
            />
          ))}
        </FileCardStack>
      )}
      {openedIndex >= 0 && (
        <ImageViewer
          images={images}
          initialIndex={openedIndex}
          scopeId={scopeId}
          onClose={() => setOpenedImageId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'stretch', gap: spacing.sm },
  images: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
