import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { SearchResultType } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { spacing, useLayout } from '../../../theme';
import { RESULT_TYPES } from '../services/results';

interface TypeFilterProps {
  /** Undefined selects every type. */
  value: SearchResultType | undefined;
  onChange: (type: SearchResultType | undefined) => void;
}

export function TypeFilter({ value, onChange }: TypeFilterProps): ReactNode {
  const { t } = useTranslation('search');
  const { gutter, isCompact } = useLayout();
  const { canUseDocs } = useWorkspace().permissions;
  const types = RESULT_TYPES.filter((type) => canUseDocs || type !== 'page');
  const scrollViewRef = useRef<ScrollView>(null);

  // "See all" can select a chip that is outside a phone's viewport.
  const isNearEnd = isCompact && value !== undefined && types.indexOf(value) >= types.length / 2;
  useEffect(() => {
    if (isNearEnd) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isNearEnd]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('filterLabel')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      {[undefined, ...types].map((type) => (
        <Chip
          key={type ?? 'all'}
          role="radio"
          label={t(`types.${type ?? 'all'}`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingVertical: spacing.sm },
});
