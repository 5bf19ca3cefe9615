import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import type { Conversation, Member } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import type { IconName } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { useControlFillColor } from '../../../../components/SurfaceContext';
import { usePopover } from '../../../../components/usePopover';
import {
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../../../theme';
import { countCodePoints } from '../../../../utils/text';
import { useRecipients } from '../../hooks/useRecipients';
import { useTextEditing } from '../../hooks/useTextEditing';
import { encodeMentions, MENTION_PATTERN, type EditableText } from '../../services/mentions';
import { encodeTypedMentions } from '../../services/mentionSuggestions';
import { MAX_MESSAGE_LENGTH } from '../../services/messageRules';
import { EmojiPicker } from '../EmojiPicker';
import { LengthCounter } from './LengthCounter';
import { MentionSuggestions } from './MentionSuggestions';

interface ComposerInputProps {
  conversation: Conversation;
  value: EditableText;
  /** The placeholder and the accessible name. */
  label: string;
  submitButton: { icon: IconName; label: string };
  /** True when the message has files or tasks. */
  isTextOptional: boolean;
  autoFocus?: boolean;
  /** Inside the frame, above the text. */
  header?: ReactNode;
  leadingButton: ReactNode;
  onChange: (value: EditableText) => void;
  /** Receives the trimmed text, with its mentions encoded. */
  onSubmit: (encodedText: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

export function ComposerInput(props: ComposerInputProps): ReactNode {
  const { conversation, value, label, onChange, onSubmit, onFocusChange } = props;
  const { t } = useTranslation('chat');
  const { colors, isDark } = useTheme();
  const backgroundColor = useControlFillColor();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { anchorRef, isVisible: isPickingEmoji, open, close } = usePopover();
  const recipients = useRecipients(conversation);
  const editing = useTextEditing(value, onChange, recipients);

  const encodedText = encodeTypedMentions(encodeMentions(value), recipients).trim();
  const remainingLength = MAX_MESSAGE_LENGTH - countCodePoints(encodedText);
  const canSubmit = remainingLength >= 0 && (encodedText !== '' || props.isTextOptional);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = remainingLength < 0 ? colors.danger : validBorderColor;

  function handleFocusChange(hasFocus: boolean) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  function insertMention(member: Member) {
    editing.insertMention(member);
    inputRef.current?.focus();
  }

  function insertEmoji(emoji: string) {
    editing.insertText(emoji);
    inputRef.current?.focus();
  }

  return (
    <>
      <MentionSuggestions members={editing.suggestions} onSelect={insertMention} />
      <LengthCounter
        remainingLength={remainingLength}
        hasMentions={MENTION_PATTERN.test(encodedText)}
      />
      <View style={[styles.frame, { backgroundColor, borderColor }]}>
        {props.header}
        <View style={styles.row}>
          {props.leadingButton}
          <View style={styles.field}>
            {/* The native placeholder of a multiline input wraps a long name instead of truncating it. */}
            {value.text === '' && (
              <AppText
                aria-hidden
                color="textMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.placeholder}
              >
                {label}
              </AppText>
            )}
            <TextInput
              ref={inputRef}
              {...editing.inputProps}
              multiline
              autoFocus={props.autoFocus}
              aria-label={label}
              keyboardAppearance={isDark ? 'dark' : 'light'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              onFocus={() => handleFocusChange(true)}
              onBlur={() => handleFocusChange(false)}
              style={[styles.input, { color: colors.text }]}
            />
          </View>
          <IconButton
            ref={anchorRef}
            icon="happy-outline"
            label={t('composer.addEmoji')}
            onPress={open}
          />
          <IconButton
            {...props.submitButton}
            size={20}
            color={canSubmit ? 'onAccent' : 'textBody'}
            isDisabled={!canSubmit}
            onPress={() => onSubmit(encodedText)}
            style={canSubmit && { backgroundColor: colors.accentFill }}
          />
        </View>
      </View>
      {isPickingEmoji && (
        <EmojiPicker anchorRef={anchorRef} onSelect={insertEmoji} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 3, borderWidth: 1, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1, justifyContent: 'center' },
  placeholder: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  input: {
    ...typography.input,
    minHeight: sizes.touchTarget,
    maxHeight: 136,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
  },
});
