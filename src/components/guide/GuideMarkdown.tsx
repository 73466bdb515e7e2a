import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, {
  hasParents,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';

import { colors, fonts, spacing } from '../../constants/theme';
import { AppText, type AppTextProps } from '../common/AppText';
import { NumberedStep } from '../common/NumberedStep';

/** Steps are the main text. The paragraphs after them are notes, and are set smaller. */
function getTextProps(parents: ASTNode[]): AppTextProps {
  return hasParents(parents, 'list_item')
    ? { variant: 'paragraph' }
    : { variant: 'body', color: colors.textSecondary };
}

const RENDER_RULES: RenderRules = {
  list_item: (node, children) => (
    <NumberedStep key={node.key} stepNumber={node.index + 1}>
      {children}
    </NumberedStep>
  ),
  paragraph: (_node, children) => children,
  textgroup: (node, children, parents) => (
    <AppText key={node.key} {...getTextProps(parents)}>
      {children}
    </AppText>
  ),
  strong: (node, children, parents) => (
    <AppText key={node.key} {...getTextProps(parents)} style={styles.appLabel}>
      {children}
    </AppText>
  ),
  text: (node) => node.content,
};

interface GuideMarkdownProps {
  markdown: string;
}

export function GuideMarkdown({ markdown }: GuideMarkdownProps): ReactElement {
  return (
    <Markdown rules={RENDER_RULES} style={{ body: styles.blocks, ordered_list: styles.blocks }}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  appLabel: { fontFamily: fonts.bold, color: colors.textMain },
});
