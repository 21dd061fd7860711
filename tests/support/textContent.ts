type TextNode = string | { children: TextNode[] };

/** Includes nested texts, such as the runs that Text sets in a second font. */
export function getTextContent(node: TextNode): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}
