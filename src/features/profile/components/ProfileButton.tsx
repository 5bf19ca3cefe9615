import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Touchable } from '../../../components/Touchable';
import { useUser } from '../../../contexts/SessionContext';
import { sizes } from '../../../theme';

export function ProfileButton(): ReactNode {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Touchable
      aria-label={t('title')}
      onPress={() => navigation.navigate('Profile', undefined, { pop: true })}
      style={styles.button}
    >
      <Avatar name={user.displayName} avatarUrl={user.avatarUrl} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
