import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { OfflineNotice } from './OfflineNotice';

/** Small fits a pane or a card, and textOnly a sidebar or part of a pane. */
export type EmptyViewSize = 'regular' | 'small' | 'textOnly';

interface EmptyViewProps {
  illustration?: IllustrationName;
  /** Displayed in place of the illustration. */
  graphic?: ReactNode;
  title: string;
  hint?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  size?: EmptyViewSize;
}

export function EmptyView({
  illustration = 'welcome',
  graphic,
  title,
  hint,
  action,
  secondaryAction,
  size = 'regular',
}: EmptyViewProps): ReactNode {
  const isSmall = size !== 'regular';
  const buttonSize = isSmall ? 'regular' : 'large';
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {size !== 'textOnly' &&
        (graphic ?? <Illustration name={illustration} height={isSmall ? 108 : 168} />)}
      <View style={styles.texts}>
        <AppText role="heading" variant={isSmall ? 'section' : 'heading'} align="center">
          {title}
        </AppText>
        {hint ? (
          <AppText color="textMuted" align="center">
            {hint}
          </AppText>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button size={buttonSize} {...action} />}
          {secondaryAction && <Button size={buttonSize} variant="secondary" {...secondaryAction} />}
          {action?.requiresConnection && <OfflineNotice />}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 360 },
  actions: { gap: spacing.md, width: '100%', maxWidth: 326, marginTop: spacing.md },
});
