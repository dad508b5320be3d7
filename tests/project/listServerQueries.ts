import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {OrderByDirection, WhereFilterOp} from 'firebase/firestore';
import ts from 'typescript';
import type {QueryShape} from './requiredIndex';

const SOURCE_DIRECTORY = 'functions/src';

/** Stands for an argument that is not a string literal. */
export const VARIABLE = '<variable>';

interface Call {
  name: string;
  values: string[];
}

/** The calls of a method chain, from the first to the last. */
function listChainedCalls(node: ts.Node): Call[] {
  if (!ts.isCallExpression(node)) {
    return [];
  }
  const values = node.arguments.map(argument =>
    ts.isStringLiteral(argument) ? argument.text : VARIABLE,
  );
  const callee = node.expression;
  return ts.isPropertyAccessExpression(callee)
    ? [...listChainedCalls(callee.expression), {name: callee.name.text, values}]
    : [{name: callee.getText(), values}];
}

function convertChain(calls: Call[]): QueryShape {
  const [orderField, direction = 'asc'] =
    calls.find(({name}) => name === 'orderBy')?.values ?? [];
  return {
    source:
      calls[0]?.name === 'collectionGroup' ? 'collectionGroup' : 'collection',
    path: calls[0]?.values.at(-1) ?? VARIABLE,
    filters: calls
      .filter(({name}) => name === 'where')
      .map(({values: [field = VARIABLE, operator]}) => [
        field,
        operator as WhereFilterOp,
        null,
      ]),
    order: orderField ? [orderField, direction as OrderByDirection] : undefined,
  };
}

function findQueries(node: ts.Node): QueryShape[] {
  const calls = listChainedCalls(node);
  const isQuery = calls.some(
    ({name}) => name === 'where' || name === 'orderBy',
  );
  return isQuery
    ? [convertChain(calls)]
    : node.getChildren().flatMap(findQueries);
}

/** Every chain of `where` and `orderBy` calls in the functions' source. */
export function listServerQueries(): QueryShape[] {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true, encoding: 'utf8'})
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => {
      const sourceText = readFileSync(
        path.join(SOURCE_DIRECTORY, fileName),
        'utf8',
      );
      return findQueries(
        ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true),
      );
    });
}
