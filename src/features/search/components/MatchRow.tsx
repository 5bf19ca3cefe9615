import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';
import { useMessagePreviewText } from '../../chat/hooks/useMessagePreviewText';
import { useSenderName } from '../../chat/hooks/useSenderName';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { useMatchLocation } from '../hooks/useMatchLocation';
import type { SearchMatch } from '../services/results';
import { HighlightedText } from './HighlightedText';

const ICON_SIZE = 36;
const TILES = {
  project: { icon: 'briefcase-outline', tone: 'orange' },
  task: { icon: 'clipboard-outline', tone: 'yellow' },
  message: { icon: 'flash', tone: 'orange' },
  page: { icon: 'document-text-outline', tone: 'blue' },
  file: { icon: 'attach', tone: 'purple' },
} as const;

interface MatchRowProps {
  match: SearchMatch;
  terms: string[];
  onSelect: (match: SearchMatch) => void;
}

export const MatchRow = memo(function MatchRow({
  match,
  terms,
  onSelect,
}: MatchRowProps): ReactNode {
  const location = useMatchLocation(match);
  const caption = [location, match.timestamp && formatRelativeTime(match.timestamp)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card onPress={() => onSelect(match)} style={styles.card}>
      <MatchIcon match={match} />
      <View style={styles.texts}>
        {match.type === 'message' ? (
          <MessageTexts match={match} terms={terms} />
        ) : (
          <>
            <HighlightedText variant="bodyStrong" text={match.title ?? ''} terms={terms} />
            {match.excerpt ? (
              <HighlightedText variant="callout" text={match.excerpt} terms={terms} />
            ) : null}
          </>
        )}
        {caption !== '' && (
          <AppText variant="secondary" numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </View>
    </Card>
  );
});

function MatchIcon({ match }: Pick<MatchRowProps, 'match'>): ReactNode {
  if (match.type === 'member') return <MemberAvatar userId={match.id} size={ICON_SIZE} />;
  if (match.messageKind === 'user')
    return <MemberAvatar userId={match.senderId ?? null} size={ICON_SIZE} />;
  return <IconTile {...TILES[match.type]} size={ICON_SIZE} />;
}

function MessageTexts({ match, terms }: Omit<MatchRowProps, 'onSelect'>): ReactNode {
  const getPreviewText = useMessagePreviewText();
  const senderName = useSenderName({
    kind: match.messageKind ?? 'user',
    senderId: match.senderId ?? null,
  });
  return (
    <>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {senderName}
      </AppText>
      <HighlightedText variant="callout" text={getPreviewText(match.excerpt ?? '')} terms={terms} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, marginBottom: spacing.sm },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
