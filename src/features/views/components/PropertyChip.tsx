import type { ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import { usePopover } from '../../../components/usePopover';
import { useMemberLookup } from '../../members/hooks/useMemberLookup';
import { ValuePicker } from '../../tasks/components/properties/ValuePicker';
import { formatPropertyValue } from '../../tasks/services/propertyText';
import {
  PROPERTY_ICONS,
  type TaskProperty,
  type TaskValue,
} from '../../tasks/services/taskProperties';

interface PropertyChipProps {
  property: TaskProperty;
  value: TaskValue;
  onChange: (value: TaskValue) => void;
}

/** Picks a value for a task that does not exist yet. While empty it shows the property's name. */
export function PropertyChip({ property, value, onChange }: PropertyChipProps): ReactNode {
  const getMember = useMemberLookup();
  const { anchorRef, isVisible, open, close } = usePopover();
  const valueText = formatPropertyValue(property, value, getMember);

  return (
    <>
      <Chip
        ref={anchorRef}
        icon={PROPERTY_ICONS[property.type]}
        label={valueText || property.name}
        aria-label={valueText ? `${property.name}: ${valueText}` : property.name}
        onPress={open}
      />
      {isVisible && (
        <ValuePicker
          anchorRef={anchorRef}
          property={property}
          value={value}
          onChange={onChange}
          onClose={close}
        />
      )}
    </>
  );
}
