import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { InlineError } from '../../../components/InlineError';
import { ListRow } from '../../../components/ListRow';
import { Popover, type PopoverProps } from '../../../components/Popover';
import type { FileSource, LocalFile } from '../../../device/DeviceServices';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { spacing, useTheme } from '../../../theme';
import { usePickFiles } from '../hooks/usePickFiles';
import { useSourcePermission } from '../hooks/useSourcePermission';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '../services/attachmentLimits';
import { formatFileSize } from '../services/fileDescriptions';

const SOURCE_ROWS = [
  { source: 'photoLibrary', icon: 'images', tone: 'green' },
  { source: 'camera', icon: 'camera', tone: 'purple' },
  { source: 'documents', icon: 'document-attach', tone: 'blue' },
] as const;

interface AttachOptionsProps {
  /** The number of files that can still be attached. */
  remainingCount: number;
  isImageOnly?: boolean;
  /** Offers the platform's square crop. */
  isCropped?: boolean;
  extraOption?: { icon: IconName; label: string; onPress: () => void };
  /** Receives the files that are within the limits; the caller then owns their local copies. */
  onPick: (files: LocalFile[]) => void;
  /** Also called after a pick, unless the sheet stays open to explain a rejected file. */
  onClose: () => void;
}

export function AttachSheet({
  isVisible,
  anchorRef,
  ...props
}: AttachOptionsProps & Pick<PopoverProps, 'isVisible' | 'anchorRef'>): ReactNode {
  const { t } = useTranslation('attachments');
  const title = t(props.isImageOnly ? 'sheet.imageTitle' : 'sheet.title');
  return (
    <Popover isVisible={isVisible} anchorRef={anchorRef} title={title} onClose={props.onClose}>
      <AttachOptions {...props} />
    </Popover>
  );
}

function AttachOptions({
  remainingCount,
  isImageOnly = false,
  isCropped = false,
  extraOption,
  onPick,
  onClose,
}: AttachOptionsProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const { openSettings } = useDeviceServices();
  const permissions = {
    photoLibrary: useSourcePermission('photoLibrary'),
    camera: useSourcePermission('camera'),
    documents: useSourcePermission('documents'),
  };
  const pickFiles = usePickFiles(
    { maxCount: remainingCount, isImageOnly, isCropped },
    ({ acceptedFiles, rejections }) => {
      if (acceptedFiles.length === 0) return;
      onPick(acceptedFiles);
      if (rejections.length === 0) onClose();
    },
  );
  const isFull = remainingCount <= 0;
  const limits = {
    sizeLimit: formatFileSize(MAX_ATTACHMENT_BYTES),
    countLimit: MAX_ATTACHMENT_COUNT,
  };

  async function openSource(source: FileSource): Promise<void> {
    if (await permissions[source].requestAccess()) pickFiles.mutate(source);
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {SOURCE_ROWS.map(({ source, icon, tone }) => (
        <ListRow
          key={source}
          title={t(`sheet.${source}`)}
          subtitle={permissions[source].isDenied ? t('sheet.accessOff') : null}
          leading={<IconTile icon={icon} tone={tone} />}
          trailing={
            pickFiles.isPending &&
            pickFiles.variables === source && <ActivityIndicator color={colors.textMuted} />
          }
          isDisabled={isFull || pickFiles.isPending}
          onPress={() => void openSource(source)}
        />
      ))}
      {extraOption && (
        <ListRow
          title={extraOption.label}
          leading={<IconTile icon={extraOption.icon} tone="orange" />}
          onPress={() => {
            onClose();
            extraOption.onPress();
          }}
        />
      )}
      <View style={styles.notes}>
        {pickFiles.isError && <InlineError message={t('sheet.pickFailed')} />}
        {pickFiles.data?.rejections.map(({ file, reason }) => (
          <InlineError
            key={file.id}
            message={t(`rejections.${reason}`, { name: file.name, ...limits })}
          />
        ))}
        {Object.values(permissions).some(({ isDenied }) => isDenied) && (
          <Button
            variant="tinted"
            icon="settings-outline"
            label={t('sheet.openSettings')}
            onPress={openSettings}
          />
        )}
        {!isImageOnly && (
          <AppText variant="secondary">{t(isFull ? 'sheet.full' : 'sheet.limits', limits)}</AppText>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  notes: { gap: spacing.md, paddingBottom: spacing.md },
});
