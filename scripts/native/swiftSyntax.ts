import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

/** The parser recovers from a missing token by inserting a node without text. */
function findErrorNodes(parent: SgNode): SgNode[] {
  return parent
    .children()
    .flatMap((node) =>
      node.kind() === 'ERROR' || node.text() === '' ? [node] : findErrorNodes(node),
    );
}

/** Returns the line number, from 1, of each syntax error. */
export function findSwiftErrorLines(source: string): number[] {
  const root = parse('swift', source).root();
  const errorNodes = root.kind() === 'ERROR' ? [root] : findErrorNodes(root);
  return errorNodes.map((node) => node.range().start.line + 1);
}
