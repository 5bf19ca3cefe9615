import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { useOpenLink } from '../../../../contexts/LinkContext';
import { fontFamilies, useTheme } from '../../../../theme';
import type { InlineNode, TextMark, TextNode } from '../../services/pageDocument';
import { pageMetrics } from '../../services/pageMetrics';

type MarkTypes = ReadonlySet<TextMark['type']>;

/** Renders inside a Text, from which it inherits its size and color. */
export function InlineContent({ nodes = [] }: { nodes?: InlineNode[] }): ReactNode {
  // An empty paragraph takes one line, as it does in the editor.
  if (nodes.length === 0) return ' ';
  return nodes.map((node, index) => {
    if (node.type === 'hardBreak') return '\n';
    return node.marks?.length ? <MarkedText key={index} node={node} /> : node.text;
  });
}

function MarkedText({ node: { text, marks = [] } }: { node: TextNode }) {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const markTypes = new Set(marks.map(({ type }) => type));
  const link = marks.find((mark) => mark.type === 'link');

  return (
    <Text
      role={link && 'link'}
      onPress={link && (() => openLink(link.attrs.href))}
      style={[
        link && [styles.link, { color: colors.accentText }],
        getFontStyle(markTypes),
        getDecorationStyle(markTypes),
        markTypes.has('code') && [styles.code, { backgroundColor: colors.fill }],
      ]}
    >
      {text}
    </Text>
  );
}

function getFontStyle(markTypes: MarkTypes): TextStyle | null {
  if (markTypes.has('bold')) return markTypes.has('italic') ? styles.boldItalic : styles.bold;
  return markTypes.has('italic') ? styles.italic : null;
}

function getDecorationStyle(markTypes: MarkTypes): TextStyle | null {
  if (markTypes.has('underline')) {
    return markTypes.has('strike') ? styles.underlineStrike : styles.underline;
  }
  return markTypes.has('strike') ? styles.strike : null;
}

const styles = StyleSheet.create({
  link: { fontFamily: fontFamilies.semibold },
  bold: { fontFamily: fontFamilies.bold },
  italic: { fontFamily: fontFamilies.italic },
  boldItalic: { fontFamily: fontFamilies.boldItalic },
  underline: { textDecorationLine: 'underline' },
  strike: { textDecorationLine: 'line-through' },
  underlineStrike: { textDecorationLine: 'underline line-through' },
  code: { fontFamily: fontFamilies.monospace, fontSize: pageMetrics.codeFontSize },
});
