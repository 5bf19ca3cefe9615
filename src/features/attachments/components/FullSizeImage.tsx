import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Attachment } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { spacing, useTheme } from '../../../theme';
import { useCachedFileUri } from '../hooks/useCachedFileUri';
import { buildFileRequest, buildThumbnailRequest } from '../services/downloadRequests';

/** Android cannot draw a bitmap of more than 100 MB, and a pixel takes 4 bytes. */
const MAX_ORIGINAL_PIXELS = 25_000_000;
/** A larger original is downloaded only when the user saves or shares it. */
const MAX_ORIGINAL_BYTES = 20 * 1024 * 1024;

interface FullSizeImageProps {
  image: Attachment;
  scopeId: string;
}

function canShowOriginal({ width, height, sizeBytes }: Attachment): boolean {
  return (width ?? 0) * (height ?? 0) <= MAX_ORIGINAL_PIXELS && sizeBytes <= MAX_ORIGINAL_BYTES;
}

/** Shows the thumbnail, which is usually cached, until the original has been downloaded. */
export function FullSizeImage({ image, scopeId }: FullSizeImageProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const thumbnail = useCachedFileUri(buildThumbnailRequest(image.id, scopeId));
  const original = useCachedFileUri(buildFileRequest(image, scopeId), canShowOriginal(image));
  const uri = original.data ?? thumbnail.data;

  if (uri) {
    return (
      <Image
        accessible
        accessibilityLabel={image.name}
        source={{ uri }}
        placeholder={{ uri: thumbnail.data }}
        contentFit="contain"
        placeholderContentFit="contain"
        // The default decodes at the view's size, which is blurred when zoomed in.
        allowDownscaling={false}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (thumbnail.isFetching) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('loading')}
        color={colors.onAccent}
        style={styles.status}
      />
    );
  }
  return (
    <View style={styles.status}>
      <AppText role="alert" color="onAccent" align="center">
        {t('downloadFailed', { name: image.name })}
      </AppText>
      <Button label={t('retry')} onPress={thumbnail.refetch} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
