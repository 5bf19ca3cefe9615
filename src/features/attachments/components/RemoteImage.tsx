import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme';
import { useCachedFileUri } from '../hooks/useCachedFileUri';
import { buildThumbnailRequest } from '../services/downloadRequests';

interface RemoteImageProps {
  attachmentId: string;
  scopeId: string;
  label: string;
  contentFit?: ImageContentFit;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

/** An attachment's thumbnail. It is cached with its scope, so it is purged when access ends. */
export function RemoteImage({
  attachmentId,
  scopeId,
  label,
  contentFit = 'cover',
  style,
}: RemoteImageProps): ReactNode {
  const { colors } = useTheme();
  const { data: uri, isError } = useCachedFileUri(buildThumbnailRequest(attachmentId, scopeId));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: colors.fill }, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={attachmentId}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={isError ? 'cloud-offline-outline' : 'image-outline'}
          size={28}
          color="textMuted"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
