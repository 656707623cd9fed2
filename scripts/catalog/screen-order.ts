import isEqual from 'lodash/isEqual';
import orderBy from 'lodash/orderBy';

import type { Draft } from './types';

const SCAN_ORDERS = [
  { name: 'top to bottom', paths: ['bounds.y', 'bounds.x'], direction: 'asc' },
  { name: 'bottom to top', paths: ['bounds.y', 'bounds.x'], direction: 'desc' },
  { name: 'left to right', paths: ['bounds.x', 'bounds.y'], direction: 'asc' },
  { name: 'right to left', paths: ['bounds.x', 'bounds.y'], direction: 'desc' },
] as const;

/**
 * A child who finds the named pictures can guess their tap order, or the branch, by scanning the
 * screen. Returns a key for each such guess that is correct for `draft`.
 */
export function listCorrectScanGuesses(draft: Draft): string[] {
  const { layout, targets, orderMatters, alternateCommands = [] } = draft;
  const namedPictures = [...targets, ...alternateCommands.flatMap((command) => command.targets)];

  return SCAN_ORDERS.flatMap(({ name, paths, direction }) => {
    const scannedPictures = orderBy(layout.placements, paths, [direction, direction])
      .map(({ picture }) => picture)
      .filter((picture) => namedPictures.includes(picture));
    const scannedTargets = scannedPictures.filter((picture) => targets.includes(picture));

    const guesses: string[] = [];
    if (orderMatters && isEqual(scannedTargets, targets)) guesses.push(`order ${name}`);
    if (alternateCommands.length > 0 && targets.includes(scannedPictures[0])) {
      guesses.push(`branch ${name}`);
    }
    return guesses;
  });
}
