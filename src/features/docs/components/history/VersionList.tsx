import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PageVersionSummary } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Pill } from '../../../../components/Pill';
import { Touchable } from '../../../../components/Touchable';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import { radius, spacing, useLayout, useTheme } from '../../../../theme';
import { formatDateTime } from '../../../../utils/dates';
import { MemberAvatar } from '../../../members/components/MemberAvatar';
import { useMemberLookup } from '../../../members/hooks/useMemberLookup';

interface VersionListProps {
  /** Newest first. */
  versions: PageVersionSummary[];
  selectedVersion: number | null;
  onSelect: (version: number) => void;
  onEndReached: () => void;
  onRefresh: () => unknown;
}

export function VersionList({
  versions,
  selectedVersion,
  onSelect,
  onEndReached,
  onRefresh,
}: VersionListProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      data={versions}
      keyExtractor={({ version }) => String(version)}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      contentContainerStyle={styles.rows}
      renderItem={({ item, index }) => (
        <VersionRow
          summary={item}
          isCurrent={index === 0}
          isSelected={item.version === selectedVersion}
          onPress={() => onSelect(item.version)}
        />
      )}
    />
  );
}

interface VersionRowProps {
  summary: PageVersionSummary;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function VersionRow({ summary, isCurrent, isSelected, onPress }: VersionRowProps) {
  const { t } = useTranslation('docs');
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const getMember = useMemberLookup();
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.accentTint }]}
    >
      <MemberAvatar userId={summary.updatedBy} size={32} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isSelected ? 'accentText' : 'text'}>
          {formatDateTime(summary.updatedAt)}
        </AppText>
        <View style={styles.details}>
          <AppText variant="secondary" numberOfLines={1} style={styles.name}>
            {getMember(summary.updatedBy).displayName}
          </AppText>
          {isCurrent && <Pill tone="green" label={t('history.current')} style={styles.pill} />}
        </View>
      </View>
      {isCompact && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rows: { padding: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  pill: { flexShrink: 0 },
});
