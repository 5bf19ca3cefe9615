import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayLabel } from '../../../../utils/dates';
import type { TimelineRow } from '../../services/timelineRows';
import { MessageRow } from '../message/MessageRow';
import { TimelineDivider } from './TimelineDivider';

/** Takes the row's fields as props, so that `memo` skips a row whose message has not changed. */
export const TimelineItem = memo(function TimelineItem({
  message,
  isFirstOfDay,
  isFirstUnread,
  isThreadRoot,
  ...rowProps
}: TimelineRow & { isHighlighted: boolean }) {
  const { t } = useTranslation('chat');
  const dividerLabels = [
    ...(isFirstOfDay ? [formatDayLabel(message.sentAt)] : []),
    ...(isFirstUnread ? [t('timeline.new')] : []),
  ];
  return (
    <>
      {dividerLabels.length > 0 && (
        <TimelineDivider label={dividerLabels.join(' · ')} isAccented={isFirstUnread} />
      )}
      <MessageRow message={message} hasDate={isThreadRoot} {...rowProps} />
      {isThreadRoot && (
        <TimelineDivider label={t('thread.replyCount', { count: message.replyCount })} />
      )}
    </>
  );
});
