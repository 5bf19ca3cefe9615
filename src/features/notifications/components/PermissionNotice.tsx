import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Renders nothing once the device permits notifications. */
export function PermissionNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation('notifications');
  const device = useDeviceServices();
  const { status, requestPermission } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;

  return (
    <View style={style}>
      <ListSection>
        <ListRow
          leading={<IconTile icon="notifications-off" tone="yellow" />}
          title={t(`permission.${status}.title`)}
          subtitle={t(`permission.${status}.hint`)}
          hasChevron
          onPress={() => (status === 'denied' ? void device.openSettings() : requestPermission())}
        />
      </ListSection>
    </View>
  );
}
