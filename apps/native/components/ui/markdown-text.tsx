import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import Markdown, {
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from "react-native-markdown-display";

import { Text } from "./text";

// The library's default parser rewrites quotes and dashes, which would alter the user's titles.
const PARSER = new MarkdownIt({ typographer: false });

function renderBlocks(node: ASTNode, children: ReactNode[], className?: string): ReactNode {
  return (
    <View key={node.key} className={className}>
      {children}
    </View>
  );
}

function renderLinkText(node: ASTNode, children: ReactNode[]): ReactNode {
  return <Fragment key={node.key}>{children}</Fragment>;
}

function renderCodeBlock(node: ASTNode): ReactNode {
  return (
    <Text key={node.key} className="rounded-tile bg-default px-3 py-2">
      {node.content.trimEnd()}
    </Text>
  );
}

const RULES: RenderRules = {
  body: (node, children) => renderBlocks(node, children, "gap-2.5"),
  paragraph: (node, children) => renderBlocks(node, children),
  bullet_list: (node, children) => renderBlocks(node, children, "gap-1"),
  ordered_list: (node, children) => renderBlocks(node, children, "gap-1"),
  blockquote: (node, children) => renderBlocks(node, children, "border-l-2 border-accent pl-3"),
  table: (node, children) => renderBlocks(node, children),
  tr: (node, children) => renderBlocks(node, children, "flex-row border-b border-border"),
  hr: (node) => <View key={node.key} className="h-px bg-border" />,
  list_item: (node, children, [list]) => (
    <View key={node.key} className="flex-row gap-2">
      <Text aria-hidden={list?.type === "bullet_list"} weight="bold" color="accent">
        {list?.type === "ordered_list" ? `${(list.attributes.start ?? 1) + node.index}.` : "•"}
      </Text>
      <View className="shrink gap-1">{children}</View>
    </View>
  ),
  textgroup: (node, children, [block]) => (
    <Text key={node.key} variant={block?.type.startsWith("heading") ? "row" : "body"}>
      {children}
    </Text>
  ),
  strong: (node, children) => (
    <Text key={node.key} weight="bold">
      {children}
    </Text>
  ),
  em: (node, children) => (
    <Text key={node.key} style={{ fontFamily: "Raleway_500Medium_Italic" }}>
      {children}
    </Text>
  ),
  text: (node) => node.content,
  code_inline: (node) => node.content,
  code_block: renderCodeBlock,
  fence: renderCodeBlock,
  link: renderLinkText,
  blocklink: renderLinkText,
  image: () => null,
};

/** Markdown from the coach. A model may have written it, so images are omitted and links are text. */
export function MarkdownText({ children }: { children: string }): ReactNode {
  return (
    <Markdown markdownit={PARSER} rules={RULES}>
      {children}
    </Markdown>
  );
}
