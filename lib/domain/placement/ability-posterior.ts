import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

/** Attention lapses keep even an easy level below 100% correct. */
const MAX_SUCCESS_PROBABILITY = 0.95;
/** The slope of the logistic curve, in logits a level. */
const SLOPE = 1.5;
/** An ability may lie between two levels. */
const ABILITY_STEP = 0.5;
/** Mastering the top level takes an ability above it. Without this margin it is never suggested. */
const ABILITY_MARGIN = 2;

export type Difficulty = { level: number; guessProbability: number };

export type Observation = Difficulty & { isCorrect: boolean };

/** An ability is the level at which a child is halfway between guessing and mastery. */
export type AbilityPosterior = { ability: number; probability: number }[];

function getSuccessProbability(ability: number, { level, guessProbability }: Difficulty): number {
  const mastery = 1 / (1 + Math.exp(-SLOPE * (ability - level)));
  return guessProbability + (MAX_SUCCESS_PROBABILITY - guessProbability) * mastery;
}

function getLikelihood(ability: number, observations: Observation[]): number {
  return observations.reduce((likelihood, observation) => {
    const successProbability = getSuccessProbability(ability, observation);
    return likelihood * (observation.isCorrect ? successProbability : 1 - successProbability);
  }, 1);
}

/** Applies Bayes' rule to a uniform prior over the abilities from 1 to just above `levelCount`. */
export function getAbilityPosterior(
  levelCount: number,
  observations: Observation[],
): AbilityPosterior {
  const maxAbility = levelCount + ABILITY_MARGIN;
  const hypotheses = range(1, maxAbility + ABILITY_STEP, ABILITY_STEP).map((ability) => ({
    ability,
    likelihood: getLikelihood(ability, observations),
  }));
  const totalLikelihood = sumBy(hypotheses, 'likelihood');
  return hypotheses.map(({ ability, likelihood }) => ({
    ability,
    probability: likelihood / totalLikelihood,
  }));
}

function getExpectation(
  posterior: AbilityPosterior,
  getValue: (ability: number) => number,
): number {
  return sumBy(posterior, ({ ability, probability }) => probability * getValue(ability));
}

export function getMeanAbility(posterior: AbilityPosterior): number {
  return getExpectation(posterior, (ability) => ability);
}

/** Returns the standard deviation of the ability, in levels. */
export function getAbilityDeviation(posterior: AbilityPosterior): number {
  const meanAbility = getMeanAbility(posterior);
  return Math.sqrt(getExpectation(posterior, (ability) => (ability - meanAbility) ** 2));
}

export function predictSuccess(posterior: AbilityPosterior, difficulty: Difficulty): number {
  return getExpectation(posterior, (ability) => getSuccessProbability(ability, difficulty));
}

/** Returns by how much one trial at `difficulty` is expected to reduce the ability's variance. */
export function predictVarianceReduction(
  posterior: AbilityPosterior,
  difficulty: Difficulty,
): number {
  const meanAbility = getMeanAbility(posterior);
  const successProbability = predictSuccess(posterior, difficulty);
  const covariance = getExpectation(
    posterior,
    (ability) => (ability - meanAbility) * getSuccessProbability(ability, difficulty),
  );
  return covariance ** 2 / (successProbability * (1 - successProbability));
}
