import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { sizes, spacing } from '../../../../theme';
import { PROPERTY_ICONS } from '../../../tasks/services/taskProperties';
import { useConditionSummary } from '../../hooks/useConditionSummary';
import type { ActiveCondition } from '../../services/taskFilter';

interface FilterPropertyRowProps extends ActiveCondition {
  onPress: () => void;
}

export function FilterPropertyRow({
  property,
  condition,
  onPress,
}: FilterPropertyRowProps): ReactNode {
  const summary = useConditionSummary({ property, condition });
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={PROPERTY_ICONS[property.type]} size={18} color="textMuted" />
      <AppText color="text" numberOfLines={1} style={styles.name}>
        {property.name}
      </AppText>
      <AppText
        variant="callout"
        color="accentText"
        align="right"
        numberOfLines={1}
        style={styles.summary}
      >
        {summary}
      </AppText>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.xl,
  },
  name: { maxWidth: '55%' },
  summary: { flex: 1 },
});
