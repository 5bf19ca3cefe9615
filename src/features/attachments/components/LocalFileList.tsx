import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { LocalFile } from '../../../device/DeviceServices';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useUploadProgress } from '../../../sync';
import { radius, spacing } from '../../../theme';
import { getLocalFileQueryKey } from '../queryKeys';
import { FileCard, FileCardStack } from './FileCard';

interface LocalFileListProps {
  files: LocalFile[];
  /** A horizontal strip of files that are not queued yet. Otherwise each shows its upload state. */
  isTray?: boolean;
  /** The caller deletes the local copy. */
  onRemove?: (file: LocalFile) => void;
}

export function LocalFileList({ files, isTray = false, onRemove }: LocalFileListProps): ReactNode {
  const cards = files.map((file) => (
    <LocalFileCard
      key={file.id}
      file={file}
      isQueued={!isTray}
      onRemove={onRemove && (() => onRemove(file))}
    />
  ));
  if (!isTray) return <FileCardStack>{cards}</FileCardStack>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.tray}
      contentContainerStyle={styles.trayContent}
    >
      {cards}
    </ScrollView>
  );
}

interface LocalFileCardProps {
  file: LocalFile;
  isQueued: boolean;
  onRemove?: () => void;
}

function LocalFileCard({ file, isQueued, onRemove }: LocalFileCardProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { fileStore } = useDeviceServices();
  const progress = useUploadProgress(file.id);
  const { data: uri } = useQuery({
    queryKey: getLocalFileQueryKey(file.id),
    queryFn: () => fileStore.getLocalFileUri(file),
    enabled: file.mimeType.startsWith('image/'),
    networkMode: 'always',
  });
  const removeLabel = t(isQueued ? 'cancelUpload' : 'removeFile', { name: file.name });

  return (
    <FileCard
      file={file}
      preview={uri ? <Image source={{ uri }} cachePolicy="memory" style={styles.preview} /> : null}
      statusText={isQueued ? t('waitingToUpload') : undefined}
      progress={progress}
      removeAction={onRemove && { label: removeLabel, onPress: onRemove }}
      style={!isQueued && styles.trayCard}
    />
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0 },
  trayContent: { gap: spacing.sm },
  trayCard: { width: 248 },
  preview: { position: 'absolute', inset: 0, borderRadius: radius.control },
});
