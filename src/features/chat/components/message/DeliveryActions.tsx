import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { InlineError } from '../../../../components/InlineError';
import { getErrorText } from '../../../../i18n';
import { useOutbox, useOutboxEntries, type LocalMessage } from '../../../../sync';
import { spacing } from '../../../../theme';
import { useMemberName } from '../../hooks/useMemberName';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { decodeMentions, encodeMentions } from '../../services/mentions';

interface DeliveryActionsProps {
  message: LocalMessage;
  entryId: string;
}

/** The reason that a queued change to `message` failed, with Retry and Discard. */
export function DeliveryActions({ message, entryId }: DeliveryActionsProps): ReactNode {
  const { t } = useTranslation('chat');
  const { retry, discard } = useOutbox();
  const [entry] = useOutboxEntries(({ id }) => id === entryId);

  if (message.localState !== 'failed') {
    return message.localFiles?.length ? (
      <CancelUploadButton message={message} entryId={entryId} />
    ) : null;
  }
  return (
    <View style={styles.failure}>
      <InlineError message={getErrorText(entry?.error)} />
      <View style={styles.buttons}>
        <Button variant="link" icon="refresh" label={t('retry')} onPress={() => retry(entryId)} />
        <Button variant="ghost" label={t('discard')} onPress={() => discard(entryId)} />
      </View>
    </View>
  );
}

/** Discards the message and returns its text to the composer. */
function CancelUploadButton({ message, entryId }: DeliveryActionsProps) {
  const { t } = useTranslation('chat');
  const { discard } = useOutbox();
  const getName = useMemberName();
  const { draft, setText } = useMessageDraft(message.conversationId, message.parentId);

  function cancelUpload() {
    setText(decodeMentions(compact([message.text, encodeMentions(draft)]).join('\n'), getName));
    discard(entryId);
  }

  return (
    <View style={styles.buttons}>
      <Button variant="link" label={t('message.cancelUpload')} onPress={cancelUpload} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { marginTop: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
