import { memo, type ReactNode, useState } from 'react';
import { Text as NativeText, ScrollView, StyleSheet, type TextStyle } from 'react-native';
import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';

import { Button, Inline, Touchable } from '@/components';
import { useValueQuery } from '@/core/queries';
import {
  createStyles,
  radius,
  spacing,
  typography,
  useFontScale,
  useScaledTextStyle,
} from '@/theme';

import { SiteImageView } from './SiteImageView';
import { openLink } from '../link-actions';
import { isAllowedLink, parseImageId, resolveLink } from '../link-targets';
import { siteQuery } from '../website.api';

/** Raw HTML stays text and quotes stay as typed, as on the public site. */
const parser = MarkdownIt({ html: false, typographer: false });

const MIN_COLUMN_WIDTH = 84;

function useLinkOpener(): (target: string) => void {
  const siteUrl = useValueQuery(siteQuery, undefined).data?.url;
  return (target) => {
    const url = resolveLink(target, siteUrl);
    if (url) {
      void openLink(url);
    }
  };
}

function TextLink({ target, children }: { target: string; children: ReactNode }) {
  const { link } = useMarkdownStyles();
  const openTarget = useLinkOpener();
  return isAllowedLink(target) ? (
    <NativeText role="link" onPress={() => openTarget(target)} style={link}>
      {children}
    </NativeText>
  ) : (
    <NativeText>{children}</NativeText>
  );
}

function BlockLink({ target, children }: { target: string; children: ReactNode }) {
  const openTarget = useLinkOpener();
  return (
    <Touchable role="link" onPress={() => openTarget(target)} style={styles.block}>
      {children}
    </Touchable>
  );
}

function getNodeText(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(getNodeText).join('') : node.content;
}

/** Returns the links of a paragraph that holds nothing else, and otherwise an empty array. */
function listButtonLinks(paragraph: ASTNode): ASTNode[] {
  const nodes = paragraph.children
    .flatMap((node) => (node.type === 'textgroup' ? node.children : node))
    .filter((node) => node.type === 'image' || getNodeText(node).trim() !== '');
  const isLink = (node: ASTNode) => node.type === 'link' && isAllowedLink(node.attributes.href);
  return nodes.every(isLink) ? nodes : [];
}

function LinkButtons({ links }: { links: ASTNode[] }) {
  const openTarget = useLinkOpener();
  return links.map((link, index) => (
    <Button
      key={link.key}
      variant={index === 0 ? 'primary' : 'secondary'}
      label={getNodeText(link)}
      onPress={() => openTarget(link.attributes.href)}
      style={styles.button}
    />
  ));
}

/** Loads only library images. Any other source becomes a link, so no third party is contacted. */
function MarkdownImage({ source, altText }: { source: string; altText: string }) {
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  const imageId = parseImageId(source);
  return imageId ? (
    <SiteImageView
      imageId={imageId}
      label={altText}
      onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
      style={[styles.image, { aspectRatio }]}
    />
  ) : (
    <TextLink target={source}>{altText || source}</TextLink>
  );
}

/** Scrolls sideways when its columns would be too narrow, as on the public site. */
function Table({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  const [visibleWidth, setVisibleWidth] = useState(0);
  const width = Math.max(visibleWidth, columnCount * MIN_COLUMN_WIDTH * useFontScale());
  return (
    <ScrollView
      horizontal
      onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
      contentContainerStyle={{ flexDirection: 'column', width }}
    >
      {children}
    </ScrollView>
  );
}

const rules: RenderRules = {
  table({ key, children: [header] }, children) {
    const columnCount = header?.children[0]?.children.length ?? 1;
    return (
      <Table key={key} columnCount={columnCount}>
        {children}
      </Table>
    );
  },
  paragraph(node, children) {
    const links = listButtonLinks(node);
    return (
      <Inline key={node.key} wraps gap="sm">
        {links.length > 0 ? <LinkButtons links={links} /> : children}
      </Inline>
    );
  },
  link: ({ key, attributes }, children) => (
    <TextLink key={key} target={attributes.href}>
      {children}
    </TextLink>
  ),
  blocklink: ({ key, attributes }, children) => (
    <BlockLink key={key} target={attributes.href}>
      {children}
    </BlockLink>
  ),
  image: ({ key, attributes }) => (
    <MarkdownImage key={key} source={attributes.src} altText={attributes.alt} />
  ),
};

function useScaledElementStyle(style: TextStyle): TextStyle {
  return StyleSheet.flatten(useScaledTextStyle(style));
}

/** The renderer draws its own text elements, so the text size setting reaches them as styles. */
function useScaledMarkdownStyles() {
  const baseStyles = useMarkdownStyles();
  const majorHeading = useScaledElementStyle({ ...typography.headline, marginTop: spacing.sm });
  const minorHeading = useScaledElementStyle(typography.rowTitle);
  return {
    ...baseStyles,
    body: useScaledElementStyle(baseStyles.body),
    table: useScaledElementStyle(baseStyles.table),
    th: useScaledElementStyle(baseStyles.th),
    heading1: majorHeading,
    heading2: majorHeading,
    heading3: useScaledElementStyle(typography.heading),
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
  };
}

export const MarkdownView = memo(function MarkdownView({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={parser} rules={rules} style={useScaledMarkdownStyles()}>
      {markdown}
    </Markdown>
  );
});

const styles = StyleSheet.create({
  block: { width: '100%' },
  button: { flexGrow: 1, flexShrink: 1 },
  image: { width: '100%', borderRadius: radius.iconBox },
});

const useMarkdownStyles = createStyles((colors) => {
  const code = { borderWidth: 0, backgroundColor: colors.surfaceVariant };
  return {
    // The system font, because the bundled one has no italic face and iOS does not synthesize it.
    body: {
      gap: spacing.md,
      fontSize: typography.input.fontSize,
      lineHeight: 24,
      color: colors.text,
    },
    textgroup: { flexShrink: 1 },
    link: { color: colors.primary, textDecorationLine: 'underline' },
    blockquote: {
      gap: spacing.sm,
      marginLeft: 0,
      paddingHorizontal: spacing.md,
      borderLeftWidth: 3,
      borderColor: colors.primary,
      backgroundColor: 'transparent',
      color: colors.textMuted,
      fontStyle: 'italic',
    },
    bullet_list: { gap: spacing.xs },
    ordered_list: { gap: spacing.xs },
    hr: { backgroundColor: colors.border },
    code_inline: code,
    code_block: code,
    fence: code,
    table: { fontSize: typography.caption.fontSize, lineHeight: 18 },
    tr: { paddingVertical: spacing.xs, borderColor: colors.border },
    th: { ...typography.captionStrong, color: colors.textSubtle },
  };
});
