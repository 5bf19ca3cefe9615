import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Dialog } from '../../../../components/Dialog';
import { MenuRow } from '../../../../components/MenuRow';
import { TextField } from '../../../../components/TextField';
import { spacing } from '../../../../theme';
import { parseLink } from '../../../../utils/links';
import type { EditorCommand } from '../../editor/editorProtocol';
import { usePageLinkSuggestions } from '../../hooks/usePageLinkSuggestions';
import { normalizeLinkUrl } from '../../services/linkUrls';

interface LinkDialogProps {
  /** The address of the link at the cursor, if any. */
  currentUrl: string | null;
  onCommand: (command: EditorCommand) => void;
  onClose: () => void;
}

export function LinkDialog({ currentUrl, onCommand, onClose }: LinkDialogProps): ReactNode {
  const { t } = useTranslation('docs');
  // The app's own links consist of ids, which mean nothing to the user.
  const [text, setText] = useState(currentUrl && !parseLink(currentUrl) ? currentUrl : '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const suggestions = usePageLinkSuggestions(text);
  const url = normalizeLinkUrl(text);

  function submitCommand(command: EditorCommand) {
    onClose();
    onCommand(command);
  }

  function submitAddress() {
    setIsSubmitted(true);
    if (url) submitCommand({ type: 'setLink', url, text: text.trim() });
  }

  const footer = (
    <>
      <Button size="large" label={t(currentUrl ? 'save' : 'link.add')} onPress={submitAddress} />
      {currentUrl !== null && (
        <Button
          variant="secondary"
          label={t('link.remove')}
          onPress={() => submitCommand({ type: 'removeLink' })}
        />
      )}
    </>
  );

  return (
    <Dialog title={t(currentUrl ? 'link.edit' : 'link.add')} footer={footer} onClose={onClose}>
      <TextField
        label={t('link.address')}
        placeholder={t('link.addressPlaceholder')}
        error={isSubmitted && !url ? t('link.invalid') : null}
        value={text}
        onChangeText={setText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitAddress}
      />
      {suggestions.length > 0 && (
        <View role="menu" style={styles.suggestions}>
          {suggestions.map((page) => (
            <MenuRow
              key={page.url}
              item={{
                icon: 'document-text-outline',
                label: page.title,
                description: page.spaceName,
              }}
              onPress={() => submitCommand({ type: 'setLink', url: page.url, text: page.title })}
            />
          ))}
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.md },
});
