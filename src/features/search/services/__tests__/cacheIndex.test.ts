import {
  buildAttachment,
  buildMessage,
  buildPage,
  buildTask,
  USER_ID,
} from '../../../../testing/builders';
import { buildCacheIndex, searchCacheIndex } from '../cacheIndex';

function searchRows(rows, ...terms) {
  const emptyRows = { projects: [], tasks: [], messages: [], pages: [], members: [] };
  return searchCacheIndex(buildCacheIndex({ ...emptyRows, ...rows }), terms);
}

function buildPageWithText(text) {
  const content = [{ type: 'paragraph', content: [{ type: 'text', text }] }];
  return buildPage({ contentJson: JSON.stringify({ type: 'doc', content }) });
}

describe('searchCacheIndex', () => {
  it('ranks a title match above a description match', () => {
    const tasks = [
      buildTask({ title: 'Plan', description: 'budget' }),
      buildTask({ title: 'Budget' }),
    ];

    expect(searchRows({ tasks }, 'budget').map(({ title }) => title)).toEqual(['Budget', 'Plan']);
  });

  it('locates a file by its message', () => {
    const message = buildMessage({ attachments: [buildAttachment({ name: 'Budget.pdf' })] });

    expect(searchRows({ messages: [message] }, 'budget')).toMatchObject([
      { type: 'file', messageId: message.id },
    ]);
  });

  it('does not match the user id in a mention', () => {
    expect(searchRows({ messages: [buildMessage({ text: `<@${USER_ID}>` })] }, '4000')).toEqual([]);
  });

  it('does not match the structure of a page', () => {
    expect(searchRows({ pages: [buildPageWithText('Hello')] }, 'paragraph')).toEqual([]);
  });

  it('includes a match at the end of a long page in the excerpt', () => {
    const pages = [buildPageWithText(`${'word '.repeat(1000)}budget`)];

    expect(searchRows({ pages }, 'budget')[0].excerpt).toContain('budget');
  });
});
