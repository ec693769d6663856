import type { SqlValue } from '@/types/adapters';

export interface SqlStatement {
  text: string;
  parameters: SqlValue[];
}

export type SqlOperand = SqlStatement | SqlValue | boolean;

function convertOperand(operand: SqlOperand): SqlStatement {
  if (typeof operand === 'object' && operand !== null) return operand;
  return { text: '?', parameters: [typeof operand === 'boolean' ? Number(operand) : operand] };
}

/** Template tag. A value becomes a bound parameter, and a statement is inlined. */
export function buildSql(strings: TemplateStringsArray, ...operands: SqlOperand[]): SqlStatement {
  const statements = operands.map(convertOperand);
  return {
    text: strings.map((text, index) => text + (statements[index]?.text ?? '')).join(''),
    parameters: statements.flatMap(({ parameters }) => parameters),
  };
}

/** Joins `operands` with commas, for `IN` and `VALUES` lists. */
export function joinSql(operands: SqlOperand[]): SqlStatement {
  const statements = operands.map(convertOperand);
  return {
    text: statements.map(({ text }) => text).join(', '),
    parameters: statements.flatMap(({ parameters }) => parameters),
  };
}

/** Joins `conditions` with OR. Without any, the result is false. */
export function buildDisjunction(conditions: SqlStatement[]): SqlStatement {
  if (conditions.length === 0) return buildSql`FALSE`;
  return buildSql`(${conditions.reduce((first, second) => buildSql`${first} OR ${second}`)})`;
}
