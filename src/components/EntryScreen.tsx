import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { radius, sizes, spacing, useLayout, useTheme } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { SurfaceContext } from './SurfaceContext';

/** Keeps the submit button below the focused field visible above the keyboard. */
const KEYBOARD_OFFSET = 120;

interface EntryScreenProps {
  title: string;
  titleVariant?: 'display' | 'title';
  hint?: string;
  /** Pass false to omit the card that frames the content on a tablet. */
  isFramed?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of the sign-in and set-up screens: the logo centered over a form. */
export function EntryScreen({
  title,
  titleVariant = 'title',
  hint,
  isFramed = true,
  onBack,
  children,
}: EntryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact, isShort } = useLayout();
  const hasCard = isFramed && !isCompact && !isShort;
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.divider }];
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      {onBack && (
        <IconButton icon="arrow-back" label={t('back')} onPress={onBack} style={styles.back} />
      )}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.column, hasCard && cardStyle]}>
          <View style={styles.introduction}>
            <Logo size={92} />
            <AppText role="heading" variant={titleVariant} align="center">
              {title}
            </AppText>
            {hint !== undefined && (
              <AppText color="textMuted" align="center">
                {hint}
              </AppText>
            )}
          </View>
          <SurfaceContext value={hasCard ? 'surface' : 'background'}>{children}</SurfaceContext>
        </View>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  back: { margin: spacing.sm },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  column: { gap: spacing.lg, width: '100%', maxWidth: 400 },
  card: { maxWidth: sizes.formWidth, padding: 40, borderRadius: radius.dialog, borderWidth: 1 },
  introduction: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
});
