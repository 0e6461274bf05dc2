import { ok } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

// Not project dependencies: an install script of theirs downloads a binary that this check does not use.
const PARSER_PACKAGES = ['tree-sitter@0.22.4', 'tree-sitter-swift@0.7.1'];

type SyntaxNode = {
  hasError: boolean;
  startPosition: { row: number };
  children: SyntaxNode[];
};

type SwiftParser = {
  setLanguage(language: unknown): void;
  parse(source: string): { rootNode: SyntaxNode };
};

function loadParser(installDirectory: string): SwiftParser {
  const installArguments = ['install', '--ignore-scripts', '--prefix', installDirectory];
  execFileSync('npm', [...installArguments, ...PARSER_PACKAGES]);
  const requireInstalled = createRequire(join(installDirectory, 'package.json'));
  const Parser: new () => SwiftParser = requireInstalled('tree-sitter');
  const parser = new Parser();
  parser.setLanguage(requireInstalled('tree-sitter-swift'));
  return parser;
}

function findErrorLineNumber(node: SyntaxNode): number {
  const invalidChild = node.children.find((child) => child.hasError);
  return invalidChild ? findErrorLineNumber(invalidChild) : node.startPosition.row + 1;
}

/** Throws at the first syntax error. Returns the number of files parsed. */
export function checkSwiftSyntax(installDirectory: string): number {
  const parser = loadParser(installDirectory);
  const paths = ['modules', 'targets'].flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.swift'))
      .map((path) => join(directory, path)),
  );

  for (const path of paths) {
    const { rootNode } = parser.parse(readFileSync(path, 'utf8'));
    ok(!rootNode.hasError, `Swift syntax error at ${path}:${findErrorLineNumber(rootNode)}`);
  }
  return paths.length;
}
