import { buildDocSpace, buildPage, renderApp, SPACE_ID } from '../../../../testing';

export const SAVE_ROUTE = 'PATCH /docs/{pageId}';

export const buildParagraph = (text: string) => ({
  type: 'paragraph',
  content: [{ type: 'text', text }],
});

export const buildContentJson = (...blocks: object[]) =>
  JSON.stringify({ type: 'doc', content: blocks });

export const welcomePage = buildPage({
  title: 'Welcome',
  order: 0,
  contentJson: buildContentJson(buildParagraph('Hello team')),
});

/** Renders `route` for the first of `pages`. */
export function renderDocs(route: string, { pages = [welcomePage], ...options } = {}) {
  const params = { spaceId: SPACE_ID, pageId: pages[0]?.id };
  return renderApp({
    route,
    params,
    size: 'phone',
    store: { docSpaces: [buildDocSpace()], pages },
    ...options,
  });
}
