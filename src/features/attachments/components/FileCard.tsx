import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { radius, spacing, useTheme } from '../../../theme';
import {
  describeFile,
  formatFileSize,
  getFileIcon,
  type FileMetadata,
} from '../services/fileDescriptions';

interface FileCardProps {
  file: FileMetadata;
  /** Covers the icon of the file's type. */
  preview?: ReactNode;
  /** Replaces the file's type and size. */
  statusText?: string;
  /** The transferred fraction, while an upload or a download is running. */
  progress?: number;
  primaryAction?: { label: string; icon: IconName; onPress: () => void };
  removeAction?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function FileCard({
  file,
  preview,
  statusText,
  progress,
  primaryAction,
  removeAction,
  style,
}: FileCardProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const description =
    progress === undefined
      ? (statusText ?? describeFile(file))
      : t('progress', {
          percentage: Math.floor(progress * 100),
          size: formatFileSize(file.sizeBytes),
        });

  const content = (
    <>
      <View>
        <IconTile {...getFileIcon(file.mimeType)} size={40} />
        {preview}
      </View>
      <View style={styles.texts}>
        <AppText
          variant="callout"
          weight="semibold"
          color="text"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {file.name}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {description}
        </AppText>
      </View>
    </>
  );

  return (
    <View
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    >
      {primaryAction ? (
        <Touchable
          aria-label={primaryAction.label}
          onPress={primaryAction.onPress}
          style={styles.content}
        >
          {content}
          <Icon name={primaryAction.icon} color="textMuted" />
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {removeAction && <IconButton icon="close" size={20} color="textMuted" {...removeAction} />}
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar fraction={progress} label={file.name} color="accent" />
        </View>
      )}
    </View>
  );
}

export function FileCardStack({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm, width: '100%', maxWidth: 360 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1 },
  progress: { position: 'absolute', right: 0, bottom: -2, left: 0 },
});
