import type { Colors } from '../../../theme/colors';
import { radius, sizes } from '../../../theme/metrics';
import { fontFamilies, typography } from '../../../theme/typography';
import { HEADING_VARIANTS, pageMetrics as metrics } from '../services/pageMetrics';

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

const CODE_FONT: FontStyle = {
  fontFamily: 'Menlo, monospace',
  fontSize: metrics.codeFontSize,
  lineHeight: metrics.codeLineHeight,
};

/** Gives the editor the look of the native blocks in components/content. */
export function buildEditorCss(colors: Colors, fontScale: number): string {
  const declareFont = ({ fontFamily, fontSize, lineHeight, letterSpacing = 0 }: FontStyle) => `
    font: ${fontSize * fontScale}px/${lineHeight * fontScale}px ${fontFamily}, sans-serif;
    letter-spacing: ${letterSpacing}px;`;

  const declarationsBySelector = {
    '': `position: absolute; inset: 0; display: flex; flex-direction: column; overflow-y: auto;
      caret-color: ${colors.accent}; -webkit-text-size-adjust: none;
      -webkit-tap-highlight-color: transparent;`,
    '*': 'box-sizing: border-box; margin: 0; padding: 0; outline: none;',
    '> *': `flex: none; align-self: center; width: 100%; padding: 0 ${metrics.horizontalPadding}px;
      max-width: ${sizes.pageWidth + 2 * metrics.horizontalPadding}px;`,

    // A hidden copy of the title shares the grid cell, which makes the textarea grow with its text.
    '.title': `display: grid; padding-top: ${metrics.topPadding}px; color: ${colors.text};
      ${declareFont(typography.display)}`,
    '.title::after': `content: attr(data-text) ' '; grid-area: 1 / 1; visibility: hidden;
      white-space: pre-wrap; overflow-wrap: anywhere;`,
    textarea: `grid-area: 1 / 1; width: 100%; border: 0; background: none; color: inherit;
      font: inherit; letter-spacing: inherit; resize: none; overflow: hidden;
      min-height: ${sizes.touchTarget}px;`,
    '::placeholder': `color: ${colors.textMuted};`,

    '.content': 'flex: 1 0 auto; display: flex;',
    '.tiptap': `flex: 1; min-width: 0; padding-bottom: ${metrics.bottomPadding}px;
      color: ${colors.textBody}; white-space: pre-wrap; ${declareFont(typography.page)}`,
    '.tiptap > *': `margin-top: ${metrics.blockGap}px;`,
    '.tiptap > :is(h1, h2, h3)': `margin-top: ${metrics.headingGap}px;`,
    '.is-editor-empty:only-child::before': `content: attr(data-placeholder); float: left;
      height: 0; color: ${colors.textMuted}; pointer-events: none;`,

    ':is(h1, h2, h3)': `color: ${colors.text};`,
    h1: declareFont(typography[HEADING_VARIANTS[1]]),
    h2: declareFont(typography[HEADING_VARIANTS[2]]),
    h3: declareFont(typography[HEADING_VARIANTS[3]]),
    a: `color: ${colors.accentText}; font-family: ${fontFamilies.semibold}; text-decoration: none;`,
    strong: `font-family: ${fontFamilies.bold}; font-weight: normal;`,
    em: `font-family: ${fontFamilies.italic}; font-style: normal;`,
    ':is(strong em, em strong)': `font-family: ${fontFamilies.boldItalic};`,
    code: `background: ${colors.fill}; ${declareFont(CODE_FONT)} line-height: inherit;`,

    pre: `padding: ${metrics.codePadding}px; border: 1px solid ${colors.divider};
      border-radius: ${radius.control}px; background: ${colors.surface}; ${declareFont(CODE_FONT)}`,
    'pre code': 'background: none;',
    blockquote: `padding-left: ${metrics.quotePadding}px;
      border-left: ${metrics.quoteBorderWidth}px solid ${colors.accent};`,
    'blockquote > * + *': `margin-top: ${metrics.blockGap}px;`,
    hr: `box-sizing: content-box; height: 1px; padding: ${metrics.rulePadding}px 0; border: 0;
      background: ${colors.border} content-box;`,
    'img:not(.ProseMirror-separator)': `display: block; max-width: 100%;
      border-radius: ${radius.card}px; background: ${colors.fill};`,
    '.ProseMirror-selectednode': `outline: 2px solid ${colors.accent}; outline-offset: 2px;`,
    '.ProseMirror-gapcursor::after': `border-color: ${colors.accent};`,

    ':is(ul, ol)': 'list-style: none;',
    li: `position: relative; padding-left: ${metrics.markerWidth * fontScale}px;`,
    ':is(li + li, li > * + *, li > div > * + *)': `margin-top: ${metrics.listGap}px;`,
    'li::before': `position: absolute; left: 0; text-align: right; white-space: nowrap;
      width: ${metrics.markerWidth * fontScale - metrics.markerGap}px;`,
    'ul > li:not([data-checked])::before': "content: '•';",
    'ol > li::before': "content: counter(list-item) '.';",

    'li[data-checked]': `margin: 0; padding-left: ${metrics.markerWidth}px;`,
    'li[data-checked] > div': `margin: 0; padding: ${metrics.taskItemPadding}px 0;`,
    "li[data-checked='true'] > div > p": `color: ${colors.textMuted};
      text-decoration: line-through;`,
    'li > label': `position: absolute; left: ${metrics.markerWidth - sizes.touchTarget}px;
      display: grid; place-items: center; width: ${sizes.touchTarget}px;
      height: ${sizes.touchTarget}px;`,
    input: `appearance: none; display: grid; place-content: center; width: 19px; height: 19px;
      border: 1.5px solid ${colors.textMuted}; border-radius: 3px;`,
    'input:checked': `border-color: ${colors.accent}; background: ${colors.accent};`,
    'input:checked::after': `content: ''; width: 4px; height: 9px;
      border: solid ${colors.background}; border-width: 0 1.5px 1.5px 0;
      transform: translateY(-1px) rotate(42deg);`,
  };

  return Object.entries(declarationsBySelector)
    .map(([selector, declarations]) => `.page-editor ${selector} { ${declarations} }`)
    .join('\n');
}
