// Lists the members of a module, as its TypeScript binding uses them and as its native definition
// declares them, in one notation: "Event onBackground", or "Function closeRequest/1" with its arity.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import { listSourcePaths, MODULE_DIRECTORY, type PlatformName } from './moduleSources';

/** Maps the TypeScript construct that takes a type argument to what that type's members are. */
const MEMBER_KINDS: Record<string, string> = { NativeModule: 'Event', requireNativeView: 'Prop' };

function listNodes(node: ts.Node): ts.Node[] {
  return [node, ...node.getChildren().flatMap(listNodes)];
}

function isAvailable(member: ts.Node, platform: PlatformName): boolean {
  const platformTag = ts.getJSDocTags(member).find((tag) => tag.tagName.text === 'platform');
  return platformTag === undefined || platformTag.comment === platform;
}

function listTypeMembers(nodes: ts.Node[], typeName: string): ts.TypeElement[] {
  const declaration = nodes
    .filter((node) => ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node))
    .find((node) => node.name.text === typeName);
  if (declaration && ts.isInterfaceDeclaration(declaration)) return [...declaration.members];
  if (declaration && ts.isTypeLiteralNode(declaration.type)) return [...declaration.type.members];
  throw new Error(`The members of ${typeName} must be declared in the binding's index.ts`);
}

export function listUsedMembers(moduleName: string, platform: PlatformName): string[] {
  const source = readFileSync(path.join(MODULE_DIRECTORY, moduleName, 'index.ts'), 'utf8');
  const nodes = listNodes(ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true));
  const nativeName = /require\w+<\w+>\(\s*'(\w+)'/.exec(source)?.[1];

  const functions = nodes
    .filter(ts.isMethodDeclaration)
    .filter((method) => isAvailable(method, platform))
    .map(({ name, parameters, type }) => {
      const kind = type?.getText().startsWith('Promise<') ? 'AsyncFunction' : 'Function';
      return `${kind} ${name.getText()}/${parameters.length}`;
    });

  const eventsAndProps = nodes
    .filter((node) => ts.isCallExpression(node) || ts.isExpressionWithTypeArguments(node))
    .flatMap(({ expression, typeArguments }) => {
      const kind = MEMBER_KINDS[expression.getText()];
      const typeName = typeArguments?.[0]?.getText();
      if (!kind || !typeName) return [];
      return listTypeMembers(nodes, typeName)
        .filter((member) => isAvailable(member, platform))
        .map((member) => `${kind} ${member.name?.getText()}`);
    });

  return [`Name ${nativeName}`, ...functions, ...eventsAndProps].sort();
}

/** Counts each `name: Type`, except for the `Promise` parameter and inside a Swift dictionary type. */
function countParameters(closureHeader: string): number {
  const parameterList = /^(.*)(?:->|\bin)$/.exec(closureHeader)?.[1] ?? '';
  return parameterList.match(/\w: (?!Promise\b)(?![\w?]+\])/g)?.length ?? 0;
}

export function listDeclaredMembers(moduleName: string, platform: PlatformName): string[] {
  const source = listSourcePaths(platform, [moduleName])
    .filter((sourcePath) => /Module\.\w+$/.test(sourcePath))
    .map((sourcePath) => readFileSync(sourcePath, 'utf8'))
    .join('\n');

  const namesAndProps = [...source.matchAll(/^\s*(Name|Prop)\("(\w+)"/gm)].map(
    ([, kind, name]) => `${kind} ${name}`,
  );
  const functions = [
    ...source.matchAll(/^\s*((?:Async)?Function)(?:<.+>)?\("(\w+)"\)(.*?(?:->|\bin\b|$))/gm),
  ].map(([, kind, name, closure = '']) => `${kind} ${name}/${countParameters(closure)}`);
  const eventList = /^\s*Events\(([^)]*)\)/m.exec(source)?.[1] ?? '';
  const events = [...eventList.matchAll(/"(\w+)"/g)].map(([, name]) => `Event ${name}`);

  return [...namesAndProps, ...functions, ...events].sort();
}
