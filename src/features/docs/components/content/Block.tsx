import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { radius, useTheme } from '../../../../theme';
import {
  getItemText,
  type BlockNode,
  type ListNode,
  type NodePath,
} from '../../services/pageDocument';
import { HEADING_VARIANTS, pageMetrics } from '../../services/pageMetrics';
import { InlineContent } from './InlineContent';
import { MarkedItemRow, TaskItemRow } from './ListItemRows';
import { PageImage } from './PageImage';

interface BlockProps {
  node: BlockNode;
  path: NodePath;
  /** Set for the blocks directly inside a ticked checklist item. */
  isCompleted?: boolean;
}

export function Block({ node, path, isCompleted = false }: BlockProps): ReactNode {
  const colors = useTheme().contentColors;

  switch (node.type) {
    case 'paragraph':
      return (
        <AppText
          selectable
          variant="page"
          color={isCompleted ? 'textMuted' : 'textBody'}
          style={isCompleted && styles.completed}
        >
          <InlineContent nodes={node.content} />
        </AppText>
      );
    case 'heading':
      return (
        <AppText selectable role="heading" variant={HEADING_VARIANTS[node.attrs.level]}>
          <InlineContent nodes={node.content} />
        </AppText>
      );
    case 'blockquote':
      return (
        <View style={[styles.quote, { borderLeftColor: colors.accent }]}>
          <ChildBlocks nodes={node.content} path={path} />
        </View>
      );
    case 'codeBlock':
      return (
        <View
          style={[
            styles.codeBlock,
            { backgroundColor: colors.surface, borderColor: colors.divider },
          ]}
        >
          <AppText selectable weight="monospace" style={styles.code}>
            <InlineContent nodes={node.content} />
          </AppText>
        </View>
      );
    case 'horizontalRule':
      return <View role="separator" style={[styles.rule, { backgroundColor: colors.border }]} />;
    case 'image':
      return <PageImage attributes={node.attrs} />;
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return <List node={node} path={path} />;
  }
}

function ChildBlocks({
  nodes,
  path,
  isCompleted,
}: Omit<BlockProps, 'node'> & { nodes: BlockNode[] }) {
  return nodes.map((node, index) => (
    <Block key={index} node={node} path={[...path, index]} isCompleted={isCompleted} />
  ));
}

function List({ node, path }: { node: ListNode; path: NodePath }) {
  return (
    <View role="list" style={node.type !== 'taskList' && styles.list}>
      {node.content.map((item, index) => {
        const itemPath = [...path, index];
        return item.type === 'taskItem' ? (
          <TaskItemRow
            key={index}
            label={getItemText(item)}
            isChecked={item.attrs.checked}
            path={itemPath}
          >
            <ChildBlocks nodes={item.content} path={itemPath} isCompleted={item.attrs.checked} />
          </TaskItemRow>
        ) : (
          <MarkedItemRow key={index} marker={getMarker(node, index)}>
            <ChildBlocks nodes={item.content} path={itemPath} />
          </MarkedItemRow>
        );
      })}
    </View>
  );
}

function getMarker(list: ListNode, index: number): string {
  return list.type === 'orderedList' ? `${(list.attrs?.start ?? 1) + index}.` : '•';
}

const styles = StyleSheet.create({
  completed: { textDecorationLine: 'line-through' },
  quote: {
    gap: pageMetrics.blockGap,
    paddingLeft: pageMetrics.quotePadding,
    borderLeftWidth: pageMetrics.quoteBorderWidth,
  },
  codeBlock: { padding: pageMetrics.codePadding, borderWidth: 1, borderRadius: radius.control },
  code: { fontSize: pageMetrics.codeFontSize, lineHeight: pageMetrics.codeLineHeight },
  rule: { height: 1, marginVertical: pageMetrics.rulePadding },
  list: { gap: pageMetrics.listGap },
});
