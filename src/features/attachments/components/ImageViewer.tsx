import { clamp } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Attachment } from '../../../api/generated';
import { FocusHeading } from '../../../components/accessibility/FocusScope';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Overlay } from '../../../components/overlay/Overlay';
import { sizes, spacing, useTheme } from '../../../theme';
import { useAnnouncement } from '../../../utils/useAnnouncement';
import { describeFile } from '../services/fileDescriptions';
import { getAspectRatio } from '../services/imageGeometry';
import { FullSizeImage } from './FullSizeImage';
import { ShareImageButton } from './ShareImageButton';
import { ZoomView } from './ZoomView';

interface ImageViewerProps {
  images: Attachment[];
  initialIndex: number;
  scopeId: string;
  onClose: () => void;
}

export function ImageViewer({
  images,
  initialIndex,
  scopeId,
  onClose,
}: ImageViewerProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  // Someone else can remove an image while the viewer is open.
  const index = clamp(requestedIndex, 0, images.length - 1);
  const image = images[index];
  useAnnouncement(image?.name);
  if (!image) return null;

  const moveIndex = (step: number) => setRequestedIndex(index + step);

  return (
    <Overlay onClose={onClose}>
      <StatusBar style="light" />
      <SafeAreaView
        role="dialog"
        aria-label={image.name}
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <View style={styles.bar}>
          <IconButton icon="close" label={t('close')} color="onAccent" onPress={onClose} />
          <View style={styles.fill}>
            <FocusHeading variant="bodyStrong" color="onAccent" align="center" numberOfLines={1}>
              {image.name}
            </FocusHeading>
            <AppText variant="secondary" color="onAccent" align="center" style={styles.muted}>
              {describeFile(image)}
            </AppText>
          </View>
          <ShareImageButton key={image.id} image={image} scopeId={scopeId} />
        </View>
        <ZoomView
          key={image.id}
          aspectRatio={getAspectRatio(image)}
          onSwipeHorizontal={moveIndex}
          onSwipeVertical={onClose}
        >
          <FullSizeImage image={image} scopeId={scopeId} />
        </ZoomView>
        {images.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label={t('viewer.previous')}
              color="onAccent"
              isDisabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <AppText variant="callout" color="onAccent">
              {t('viewer.position', { position: index + 1, total: images.length })}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label={t('viewer.next')}
              color="onAccent"
              isDisabled={index === images.length - 1}
              onPress={() => moveIndex(1)}
            />
          </View>
        )}
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    minHeight: sizes.headerHeight,
    paddingHorizontal: spacing.sm,
  },
  muted: { opacity: 0.7 },
});
