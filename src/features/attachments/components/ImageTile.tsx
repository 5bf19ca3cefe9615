import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Attachment } from '../../../api/generated';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { applyOpacity, radius, sizes, spacing, useTheme } from '../../../theme';
import { getAspectRatio } from '../services/imageGeometry';
import { RemoteImage } from './RemoteImage';

const MAX_WIDTH = 328;
const MAX_HEIGHT = 260;
// A more extreme image is cropped, so that it remains a usable touch target.
const MIN_ASPECT_RATIO = 0.5;
const MAX_ASPECT_RATIO = 3;
/** Two tiles fit side by side in a message on a phone. */
const GRID_TILE_STYLE: ViewStyle = { aspectRatio: 1.25, width: '48%', maxWidth: 160 };

interface ImageTileProps {
  image: Attachment;
  scopeId: string;
  /** A single image keeps its proportions; several are cropped to tiles of one size. */
  isSingle: boolean;
  onPress: () => void;
  onRemove?: () => void;
}

function getSingleTileStyle(image: Attachment): ViewStyle {
  const aspectRatio = clamp(getAspectRatio(image), MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return { aspectRatio, width: '100%', maxWidth: Math.min(MAX_WIDTH, MAX_HEIGHT * aspectRatio) };
}

export function ImageTile({
  image,
  scopeId,
  isSingle,
  onPress,
  onRemove,
}: ImageTileProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const { name } = image;
  // Yoga applies `aspectRatio` before `maxWidth`, so the two must be on different views.
  const { aspectRatio, ...widthStyle } = isSingle ? getSingleTileStyle(image) : GRID_TILE_STYLE;

  return (
    <View style={widthStyle}>
      <Touchable aria-label={t('viewImage', { name })} onPress={onPress}>
        <RemoteImage
          attachmentId={image.id}
          scopeId={scopeId}
          label={name}
          style={[styles.image, { aspectRatio }]}
        />
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('removeFile', { name })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View
            style={[styles.removeIcon, { backgroundColor: applyOpacity(colors.backdrop, 0.6) }]}
          >
            <Icon name="close" size={16} color="onAccent" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radius.card },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radius.full },
});
