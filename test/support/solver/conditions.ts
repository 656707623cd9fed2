import sumBy from 'lodash/sumBy';

import { countContents, filterByDescription, showsNoun } from './descriptions';
import { type DrawnItem, requireOne } from './drawing';

/** A branch applies when its `condition` is true, and one without when no other branch does. */
type Branch = { condition?: string; command: string };

const BRANCH_PATTERNS = [
  /^(?:if not|otherwise), (?<command>.+)$/,
  /^if (?<condition>[^,]+), (?<command>.+)$/,
  /^(?<command>.+) if (?<condition>.+)$/,
];

/**
 * Returns the lowercase branches in spoken order. A direction without a condition is one branch.
 */
export function parseBranches(direction: string): Branch[] {
  const text = direction.toLowerCase().replace(/\.$/, '');
  const unless = /^(.+) unless (.+)\. in that case, (.+) instead$/.exec(text);
  if (unless) return [{ command: unless[1] }, { condition: unless[2], command: unless[3] }];
  if (!/\bif\b/.test(text)) return [{ command: text }];

  const subject = /^if (the \w+) is/.exec(text)?.[1];
  return text
    .replaceAll('if it is', `if ${subject} is`)
    .split('. ')
    .map((sentence) => {
      const match = BRANCH_PATTERNS.map((pattern) => pattern.exec(sentence)).find(Boolean);
      if (!match) throw new Error(`Cannot parse the branch "${sentence}".`);
      return match.groups as Branch;
    });
}

/**
 * For "you see a bear and (or) a carrot", returns the connective and whether each noun is shown.
 */
export function parseCompoundCondition(condition: string, items: DrawnItem[]) {
  const match = /^you see (?:both |either )?an? (\w+) (and|or) an? (\w+)$/.exec(condition);
  if (!match) return undefined;
  const [, firstNoun, connective, secondNoun] = match;
  const truths = [firstNoun, secondNoun].map((noun) => items.some((item) => showsNoun(item, noun)));
  return { connective, truths };
}

/** Looks at all `items`, as a child does, and not only at those in the frame. */
export function evaluateCondition(condition: string, items: DrawnItem[]) {
  const presence = /^there is an? (\w+)$/.exec(condition);
  if (presence) return items.some((item) => showsNoun(item, presence[1]));

  const attribute = /^the (\w+) is (not )?(\w+)$/.exec(condition);
  if (attribute) {
    const [, noun, negation, value] = attribute;
    const { color, action, spatialRelation } = requireOne(filterByDescription(items, noun), noun);
    const hasValue = [color, action, spatialRelation].some((shown) => shown === value);
    return negation ? !hasValue : hasValue;
  }

  const comparison = /^there are (more|fewer) (\w+) than (\w+)$/.exec(condition);
  if (comparison) {
    const [, comparative, ...nouns] = comparison;
    const [first, second] = nouns.map((noun) => sumBy(items, (item) => countContents(item, noun)));
    if (Math.abs(first - second) < 2) {
      throw new Error(`"${condition}" is ambiguous: the counts are ${first} and ${second}.`);
    }
    return comparative === 'more' ? first > second : first < second;
  }

  const compound = parseCompoundCondition(condition, items);
  if (!compound) throw new Error(`Cannot parse the condition "${condition}".`);
  const [first, second] = compound.truths;
  if (compound.connective === 'and') return first && second;
  if (first && second) throw new Error(`"${condition}" is ambiguous: both parts are true.`);
  return first || second;
}
