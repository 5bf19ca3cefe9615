import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../../components/Touchable';
import { radius } from '../../../../theme';
import { ImageViewer } from '../../../attachments/components/ImageViewer';
import { RemoteImage } from '../../../attachments/components/RemoteImage';
import { getAspectRatio } from '../../../attachments/services/imageGeometry';
import type { ImageAttributes } from '../../services/pageDocument';
import { toAttachment } from '../../services/pageImages';
import { usePageContentOptions } from './PageContentContext';

export function PageImage({ attributes }: { attributes: ImageAttributes }): ReactNode {
  const { t } = useTranslation('docs');
  const { spaceId } = usePageContentOptions();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const image = toAttachment(attributes, t('page.image'));

  return (
    <>
      <Touchable
        aria-label={image.name}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { maxWidth: image.width }]}
      >
        <RemoteImage
          attachmentId={image.id}
          scopeId={spaceId}
          label={image.name}
          contentFit="contain"
          style={[styles.image, { aspectRatio: getAspectRatio(image) }]}
        />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          images={[image]}
          initialIndex={0}
          scopeId={spaceId}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%' },
  image: { width: '100%', borderRadius: radius.card },
});
