import chunk from 'lodash/chunk';

import { listShownNouns } from '../grammar';
import { createConditionLayout } from '../scenes/layouts';
import type { PictureSetBuilder } from '../scenes/picture-sets';
import type { Command, Draft, Variant } from '../types';
import { type CommandForm, createCommand, defineListForm } from './command';
import { type ConditionBuilder, pickActingAnimals } from './conditions';

type ConditionalForm = {
  /** The index of the branch that a true condition selects. */
  trueBranchIndex: number;
  formatText: (condition: string, first: string, second: string) => string;
};

type ConditionalOptions = {
  form: ConditionalForm;
  createCondition: ConditionBuilder;
  pickChoices: PictureSetBuilder;
  /** The two branches' forms, which have equal target counts. Each defaults to one tap. */
  branchForms?: CommandForm[];
};

const ONE_TAP = defineListForm(1);

export const IF_NOT: ConditionalForm = {
  trueBranchIndex: 0,
  formatText: (condition, first, second) => `if ${condition}, ${first}. if not, ${second}`,
};

export const IF_OTHERWISE: ConditionalForm = {
  trueBranchIndex: 0,
  formatText: (condition, first, second) => `if ${condition}, ${first}. otherwise, ${second}`,
};

export const MEDIAL_IF: ConditionalForm = {
  trueBranchIndex: 0,
  formatText: (condition, first, second) => `${first} if ${condition}. otherwise, ${second}`,
};

export const UNLESS: ConditionalForm = {
  trueBranchIndex: 1,
  formatText: (condition, first, second) =>
    `${first} unless ${condition}. in that case, ${second} instead`,
};

function selectBranch(
  branches: Command[],
  branchIndex: number,
): Pick<Draft, 'targets' | 'alternateCommands'> {
  return {
    targets: branches[branchIndex].targets,
    alternateCommands: branches.filter((_, index) => index !== branchIndex),
  };
}

/** Returns the variant of a two-branch conditional whose answer is the branch at `branchIndex`. */
export function createBranchVariant(options: ConditionalOptions, branchIndex: number): Variant {
  const { form, createCondition, pickChoices, branchForms = [ONE_TAP, ONE_TAP] } = options;
  const { targetCount, orderMatters } = branchForms[0];
  return {
    answerPattern: branchIndex,
    createDraft: (random) => {
      const condition = createCondition(random, branchIndex === form.trueBranchIndex);
      const conditionNouns = condition.pictures.flatMap(listShownNouns);
      const choices = pickChoices(random, 2 * targetCount, conditionNouns);
      const branches = chunk(choices.targets, targetCount).map((targets, index) =>
        createCommand(branchForms[index], targets),
      );
      return {
        ...selectBranch(branches, branchIndex),
        text: form.formatText(condition.text, branches[0].text, branches[1].text),
        layout: createConditionLayout(random, condition.pictures, choices.pictures),
        orderMatters,
      };
    },
  };
}

/** Returns the first-branch variant and the second-branch variant. */
export function createConditionalVariants(options: ConditionalOptions): Variant[] {
  return [createBranchVariant(options, 0), createBranchVariant(options, 1)];
}

/**
 * Crosses two conditionals with both branches. A block has five of each conditional and of each
 * branch.
 */
export function mixConditionalVariants(
  first: ConditionalOptions,
  overrides: Partial<ConditionalOptions>,
): Variant[] {
  const second = { ...first, ...overrides };
  return [
    createBranchVariant(first, 0),
    createBranchVariant(second, 1),
    createBranchVariant(first, 1),
    createBranchVariant(second, 0),
  ];
}

/** "If the pig is cooking, ... If it is painting, ... If it is reading, ..." */
export function createThreeWayVariant(
  pickChoices: PictureSetBuilder,
  branchIndex: number,
): Variant {
  return {
    answerPattern: branchIndex,
    createDraft: (random) => {
      const animals = pickActingAnimals(random, 3);
      const choices = pickChoices(random, animals.length);
      const branches = choices.targets.map((target) => createCommand(ONE_TAP, [target]));
      const sentences = animals.map(({ action }, index) => {
        const subject = index === 0 ? `the ${animals[branchIndex].noun}` : 'it';
        return `if ${subject} is ${action}, ${branches[index].text}`;
      });
      return {
        ...selectBranch(branches, branchIndex),
        text: sentences.join('. '),
        layout: createConditionLayout(random, animals, choices.pictures),
      };
    },
  };
}
