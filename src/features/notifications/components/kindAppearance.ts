import type { NotificationKind } from '../../../api/generated';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme';

export interface KindAppearance {
  icon: IconName;
  tone: Tone;
}

export const KIND_APPEARANCES: Record<NotificationKind, KindAppearance> = {
  mention: { icon: 'at', tone: 'orange' },
  direct_message: { icon: 'chatbubble', tone: 'blue' },
  thread_reply: { icon: 'arrow-undo', tone: 'purple' },
  assignment: { icon: 'checkmark-circle', tone: 'green' },
  guest_message: { icon: 'person', tone: 'yellow' },
};
