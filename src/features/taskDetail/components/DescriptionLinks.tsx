import { uniqBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useOpenLink } from '../../../contexts/LinkContext';
import { sizes, spacing } from '../../../theme';
import { listLinks } from '../../chat/services/parseMessageText';

/** Lists the links in `description`, because text inside a text input cannot be pressed. */
export function DescriptionLinks({ description }: { description: string }): ReactNode {
  const openLink = useOpenLink();
  const links = useMemo(() => uniqBy(listLinks(description), (link) => link.url), [description]);

  return links.map(({ text, url }) => (
    <Touchable
      key={url}
      role="link"
      aria-label={text}
      onPress={() => openLink(url)}
      style={styles.link}
    >
      <Icon name="link-outline" size={18} color="accentText" />
      <AppText variant="callout" color="accentText" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  text: { flexShrink: 1 },
});
