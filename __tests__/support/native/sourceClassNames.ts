import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { compact, uniq } from 'es-toolkit';
import ts from 'typescript';

/** The strings that `expression` can evaluate to, leaving out those in its conditions. */
function listStringValues(expression) {
  if (ts.isStringLiteral(expression)) return [expression.text];
  if (ts.isConditionalExpression(expression)) {
    return [expression.whenTrue, expression.whenFalse].flatMap(listStringValues);
  }
  if (ts.isBinaryExpression(expression)) return listStringValues(expression.right);
  return expression.getChildren().flatMap(listStringValues);
}

/** The strings of each prop, property, variable and function that has "class" in its name. */
function listClassStrings(node) {
  if (/class/i.test(node.name?.text ?? '')) return listStringValues(node);
  return node.getChildren().flatMap(listClassStrings);
}

function parseFile(path) {
  return ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest, true);
}

export function listSourceClassNames() {
  const classStrings = readdirSync('src', { recursive: true })
    .filter(path => path.endsWith('.tsx') && !path.includes('pdf'))
    .flatMap(path => listClassStrings(parseFile(join('src', path))));
  return uniq(compact(classStrings.join(' ').split(' ')));
}
