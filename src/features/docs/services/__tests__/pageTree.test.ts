import { PageTree } from '../pageTree';

/** Each string is a chain of page ids, from a top-level page down. */
function buildTree(...chains: string[]) {
  return new PageTree(
    chains.flatMap((chain, order) =>
      [...chain].map((id, index) => ({ id, parentId: chain[index - 1] ?? null, order })),
    ),
  );
}

function getRefusal(tree, pageId, parentId) {
  return tree.listMoveTargets(pageId).find(({ page }) => page.id === parentId).refusal;
}

it('lists the children of expanded pages only', () => {
  const entries = buildTree('abc', 'xy').listDescendants(null, ({ id }) => id === 'a');

  expect(entries.map(({ page, level }) => `${page.id}${level}`)).toEqual(['a1', 'b2', 'x1']);
});

it('returns the path from the top level', () => {
  expect(
    buildTree('abc')
      .getPath('c')
      .map(({ id }) => id),
  ).toEqual(['a', 'b', 'c']);
});

it.each([
  ['d', true],
  ['e', false],
])('allows children down to level 5: under %s is %s', (parentId, expected) => {
  expect(buildTree('abcde').canAddChild(parentId)).toBe(expected);
});

it.each(['a', 'c'])('refuses a move of a page under %s in its own subtree', (parentId) => {
  expect(getRefusal(buildTree('abc'), 'a', parentId)).toBe('cycle');
});

it('allows a move whose subtree ends at level 5', () => {
  expect(getRefusal(buildTree('abcd', 'xy'), 'x', 'c')).toBeUndefined();
});

it('refuses a move whose subtree passes level 5', () => {
  expect(getRefusal(buildTree('abcd', 'xy'), 'x', 'd')).toBe('tooDeep');
});
