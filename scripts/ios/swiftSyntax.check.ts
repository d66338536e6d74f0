import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

registerDynamicLanguage({ swift });

/** The parser reports an unexpected token as an ERROR node, and a missing one as an empty node. */
function listErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(listErrorNodes);
}

function listErrorLineNumbers(source: string): number[] {
  return listErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}

describe('Swift syntax', () => {
  const paths = readdirSync('modules', { recursive: true, encoding: 'utf8' });

  for (const source of ['let = = 1', 'func run() { stop()']) {
    it(`rejects "${source}"`, () => {
      assert.notDeepEqual(listErrorLineNumbers(source), []);
    });
  }

  for (const path of paths.filter((name) => name.endsWith('.swift'))) {
    it(`accepts ${path}`, () => {
      assert.deepEqual(listErrorLineNumbers(readFileSync(join('modules', path), 'utf8')), []);
    });
  }
});
