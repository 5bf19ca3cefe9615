import { once } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  EmojiKeyboard,
  emojisByCategory as bundledCategories,
  useRecentPicksPersistence,
  type EmojisByCategory,
  type EmojiType,
} from 'rn-emoji-keyboard';
import emojiGroups from 'unicode-emoji-json/data-by-group.json';

import { Popover, type PopoverProps } from '../../../components/Popover';
import { usePreference } from '../../../sync';
import { radius, sizes, spacing, typography, useTheme } from '../../../theme';
import { useStableCallback } from '../hooks/useStableCallback';
import { normalizeSkinTone } from '../services/emoji';

type EmojiEntries = EmojisByCategory['data'];

/** Fits every category's tab. */
const POPOVER_WIDTH = 500;
const MAX_RECENT_COUNT = 48;
const NO_RECENT_EMOJI: EmojiEntries = [];

/** The library bundles Emoji 11, so only its search keywords are kept. */
const getCategories = once((): EmojisByCategory[] => {
  const keywordsByEmoji = new Map(
    bundledCategories.flatMap(({ data }) => data.map(({ emoji, keywords }) => [emoji, keywords])),
  );
  return emojiGroups.map((group) => ({
    title: group.slug as EmojisByCategory['title'],
    data: group.emojis.map((entry) => ({
      emoji: entry.emoji,
      name: entry.name,
      v: entry.emoji_version,
      toneEnabled: entry.skin_tone_support,
      // A keyboard's suggestion ends in a space, which the library's search does not trim.
      keywords: [entry.name, ...(keywordsByEmoji.get(entry.emoji) ?? [])].map((word) => `${word} `),
    })),
  }));
});

interface EmojiPickerProps extends Pick<PopoverProps, 'isVisible' | 'anchorRef' | 'onClose'> {
  onSelect: (emoji: string) => void;
}

/**
 * Closes after a selection. This is the only user of rn-emoji-keyboard, which has no options for
 * roles, labels or target sizes; its patch in patches/ adds them.
 */
export function EmojiPicker({ onSelect, ...popoverProps }: EmojiPickerProps): ReactNode {
  const { t } = useTranslation('chat');
  // The library's cells keep the first callback that they receive.
  const selectEmoji = useStableCallback(({ emoji }: EmojiType) => {
    popoverProps.onClose();
    onSelect(normalizeSkinTone(emoji));
  });
  return (
    <Popover title={t('emoji.title')} width={POPOVER_WIDTH} {...popoverProps}>
      <EmojiGrid onSelect={selectEmoji} />
    </Popover>
  );
}

function EmojiGrid({ onSelect }: { onSelect: (emoji: EmojiType) => void }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [recentEmoji, setRecentEmoji] = usePreference('recentEmoji', NO_RECENT_EMOJI);
  useRecentPicksPersistence({
    initialization: async () => recentEmoji,
    onStateChange: (entries) => setRecentEmoji(entries.slice(0, MAX_RECENT_COUNT)),
  });

  return (
    <View style={styles.frame}>
      <EmojiKeyboard
        // The library does not realign its pages after a rotation.
        key={width}
        emojisByCategory={getCategories()}
        onEmojiSelected={onSelect}
        emojiSize={26}
        enableSearchBar
        hideSearchBarClearIcon
        enableRecentlyUsed
        // The last tabs are off a phone's screen until the bar scrolls.
        categoryOrder={['recently_used']}
        enableSearchAnimation={false}
        enableCategoryChangeAnimation={false}
        categoryPosition="bottom"
        disableSafeArea
        translation={t('emoji.categories', { returnObjects: true })}
        theme={{
          container: colors.surface,
          header: colors.textMuted,
          skinTonesContainer: colors.fill,
          category: {
            icon: colors.textMuted,
            iconActive: colors.accentText,
            container: colors.surface,
            containerActive: colors.accentTint,
          },
          search: {
            background: colors.background,
            text: colors.text,
            placeholder: colors.textMuted,
            icon: colors.textMuted,
          },
        }}
        styles={{
          container: styles.keyboard,
          header: typography.label,
          searchBar: {
            container: { ...styles.search, borderColor: colors.border },
            text: styles.searchInput,
          },
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 400, flexShrink: 1 },
  keyboard: { shadowOpacity: 0, elevation: 0 },
  search: {
    marginTop: spacing.md,
    marginRight: 0,
    borderRadius: radius.control,
  },
  searchInput: { ...typography.input, minHeight: sizes.touchTarget },
});
