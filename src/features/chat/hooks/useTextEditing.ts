import { union } from 'es-toolkit';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import type { Member } from '../../../api/generated';
import { createMention, findMentionQuery, type EditableText } from '../services/mentions';
import { suggestMembers } from '../services/mentionSuggestions';

interface TextRange {
  start: number;
  end: number;
}

interface TextEditing {
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  /** The members who match the "@query" before the caret. */
  suggestions: Member[];
  insertMention: (member: Member) => void;
  insertText: (insertion: string) => void;
}

export function useTextEditing(
  { text, mentions }: EditableText,
  onChange: (value: EditableText) => void,
  members: Member[],
): TextEditing {
  const [reportedSelection, setReportedSelection] = useState<TextRange>();
  // `selection` is controlled only just after an insertion; otherwise it disturbs Android's IME.
  const [requestedSelection, setRequestedSelection] = useState<TextRange>();
  const selection = reportedSelection ?? { start: text.length, end: text.length };
  const mentionQuery = findMentionQuery(text, selection.end);

  function replaceRange({ start, end }: TextRange, insertion: string, nextMentions = mentions) {
    const textBeforeCaret = text.slice(0, start) + insertion;
    const caret = { start: textBeforeCaret.length, end: textBeforeCaret.length };
    onChange({ text: textBeforeCaret + text.slice(end), mentions: nextMentions });
    setReportedSelection(caret);
    setRequestedSelection(caret);
  }

  return {
    inputProps: {
      value: text,
      selection: text === '' ? undefined : requestedSelection,
      onChangeText(nextText) {
        setRequestedSelection(undefined);
        onChange({ text: nextText, mentions: nextText === '' ? [] : mentions });
      },
      onSelectionChange({ nativeEvent }) {
        setRequestedSelection(undefined);
        setReportedSelection(nativeEvent.selection);
      },
    },
    suggestions: mentionQuery ? suggestMembers(members, mentionQuery.query) : [],
    insertMention({ userId, displayName }) {
      const mention = createMention(mentions, userId, displayName);
      replaceRange(mentionQuery ?? selection, `@${mention.label} `, union(mentions, [mention]));
    },
    insertText: (insertion) => replaceRange(selection, insertion),
  };
}
