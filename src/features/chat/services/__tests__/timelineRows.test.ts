import { buildMessage } from '../../../../testing/builders';
import { buildTimelineRows, findInitialIndex } from '../timelineRows';

const buildMessageAt = (time, overrides = {}) =>
  buildMessage({ sentAt: `2027-01-08T${time}:00`, ...overrides });

describe('buildTimelineRows', () => {
  const first = buildMessageAt('23:50');

  it('groups a sender’s messages that are under five minutes apart', () => {
    const rows = buildTimelineRows([first, buildMessageAt('23:54')]);

    expect(rows.map((row) => row.isFirstOfGroup)).toEqual([true, false]);
  });

  it.each([
    ['five minutes later', buildMessageAt('23:55')],
    ['from another sender', buildMessageAt('23:51', { senderId: 'other' })],
    ['that is pinned', buildMessageAt('23:51', { pinnedAt: first.sentAt })],
    ['that replies to the previous one', buildMessageAt('23:51', { parentId: first.id })],
  ])('starts a group at a message %s', (_description, second) => {
    expect(buildTimelineRows([first, second])[1].isFirstOfGroup).toBe(true);
  });

  it('starts a group at the first unread message', () => {
    const second = buildMessageAt('23:51');

    const rows = buildTimelineRows([first, second], { firstUnreadId: second.id });

    expect(rows[1]).toMatchObject({ isFirstUnread: true, isFirstOfGroup: true });
  });

  it('keeps the header of a row to which a page was prepended', () => {
    const second = buildMessageAt('23:51');

    const rows = buildTimelineRows([first, second], { pageStartIds: new Set([second.id]) });

    expect(rows[1].isFirstOfGroup).toBe(true);
  });

  it('starts a day at local midnight', () => {
    const nextDayMessage = buildMessage({ sentAt: '2027-01-09T00:00:00' });

    const rows = buildTimelineRows([first, buildMessageAt('23:59'), nextDayMessage]);

    expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
  });

  it('does not start a day at the first loaded message while older ones exist', () => {
    expect(buildTimelineRows([first], { hasOlder: true })[0].isFirstOfDay).toBe(false);
  });
});

describe('findInitialIndex', () => {
  const target = buildMessage();

  it('includes a short message above the target', () => {
    expect(findInitialIndex(buildTimelineRows([buildMessage(), target]), target.id)).toBe(0);
  });

  it('skips a long message above the target', () => {
    const rows = buildTimelineRows([buildMessage({ text: 'a'.repeat(4000) }), target]);

    expect(findInitialIndex(rows, target.id)).toBe(1);
  });
});
