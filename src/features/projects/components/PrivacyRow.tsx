import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';

interface PrivacyRowProps {
  isPrivate: boolean;
  onChange: (isPrivate: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PrivacyRow({ isPrivate, style, ...toggleProps }: PrivacyRowProps): ReactNode {
  const { t } = useTranslation('projects');
  return (
    <ListRow
      icon="lock-closed"
      title={t('private')}
      subtitle={t('form.privateHint')}
      trailing={<Toggle label={t('private')} value={isPrivate} {...toggleProps} />}
      style={style}
    />
  );
}
