import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { projectRoot } from './environment';

function listNativeSourcePaths(): string[] {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', '*.swift', '*.kt'];
  return execFileSync('git', args, { cwd: projectRoot, encoding: 'utf8' })
    .split('\n')
    .filter(Boolean);
}

/** The parser marks unexpected text as ERROR, and inserts an empty leaf for a missing token. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findSyntaxErrors);
}

/** Parses each Swift and Kotlin file. It needs no mobile SDK, and so checks no names or types. */
export function checkNativeSyntax(): void {
  registerDynamicLanguage({ kotlin, swift });
  const messages = listNativeSourcePaths().flatMap(sourcePath => {
    const language = sourcePath.endsWith('.swift') ? 'swift' : 'kotlin';
    const root = parse(language, readFileSync(path.join(projectRoot, sourcePath), 'utf8')).root();
    return findSyntaxErrors(root).map(
      node => `${sourcePath}:${node.range().start.line + 1}: syntax error`,
    );
  });
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}
