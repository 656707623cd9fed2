import isEqual from 'lodash/isEqual';

import type { Scene } from '@/lib/domain/catalog/scene';

import { solveCommand } from './commands';
import { evaluateCondition, parseBranches } from './conditions';
import { createDrawing, requireOne } from './drawing';

/**
 * Answers a direction from its words and from what `scene` draws, sharing no code with the
 * generator. Throws unless exactly one branch applies and every branch has exactly one answer.
 * `taps` are sorted by id where order does not matter; `mentions` are the same ids in spoken order.
 */
export function solveDirection(text: string, scene: Scene) {
  const drawing = createDrawing(scene);
  const branches = parseBranches(text);
  if (branches.length === 1 && branches[0].condition) {
    throw new Error(`"${text}" has no second branch.`);
  }

  const trueBranches = branches.filter(
    ({ condition }) => condition && evaluateCondition(condition, drawing.items),
  );
  const defaultBranches = branches.filter(({ condition }) => !condition);
  const branch = requireOne(trueBranches.length > 0 ? trueBranches : defaultBranches, text);
  const branchIndex = branches.indexOf(branch);

  const solutions = branches.map(({ command }) => solveCommand(command, drawing));
  const alternates = solutions.filter((_, index) => index !== branchIndex);
  return {
    ...solutions[branchIndex],
    branchIndex,
    alternateTaps: alternates.map(({ taps }) => taps),
  };
}

export function isCorrectAnswer(text: string, scene: Scene, taps: string[]) {
  const solution = solveDirection(text, scene);
  return isEqual(solution.taps, solution.orderMatters ? taps : [...taps].sort());
}
