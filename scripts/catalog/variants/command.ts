import type { Picture } from '@/lib/domain/catalog/scene';

import { describePicture, formatList } from '../grammar';
import { createShuffledLayout } from '../scenes/layouts';
import type { PictureSetBuilder } from '../scenes/picture-sets';
import type { Command, Variant } from '../types';

export type CommandForm = {
  targetCount: number;
  orderMatters: boolean;
  /** `phrases` are the targets in tap order, such as "the red cup". */
  formatText: (phrases: string[]) => string;
};

/** "Touch the egg, the bus and the pig", in any order. */
export function defineListForm(targetCount: number): CommandForm {
  return {
    targetCount,
    orderMatters: false,
    formatText: (phrases) => `touch ${formatList(phrases)}`,
  };
}

export function createCommand(form: CommandForm, targets: Picture[]): Command {
  return {
    text: form.formatText(targets.map((target) => `the ${describePicture(target)}`)),
    targets,
  };
}

/** Returns the tap numbers in spoken order: "21" for "touch 2 after you touch 1". */
function getMentionOrder({ targetCount, formatText }: CommandForm): string {
  return formatText(['1', '2', '3'].slice(0, targetCount)).replace(/\D/g, '');
}

/** Returns a variant for each of `forms`, over a shuffled grid of the picture set. */
export function createCommandVariants(
  forms: CommandForm[],
  pickPictures: PictureSetBuilder,
): Variant[] {
  return forms.map((form) => ({
    answerPattern: getMentionOrder(form),
    createDraft: (random) => {
      const { pictures, targets } = pickPictures(random, form.targetCount);
      return {
        ...createCommand(form, targets),
        layout: createShuffledLayout(random, pictures),
        orderMatters: form.orderMatters,
      };
    },
  }));
}

export function createListVariants(
  targetCount: number,
  pickPictures: PictureSetBuilder,
): Variant[] {
  return createCommandVariants([defineListForm(targetCount)], pickPictures);
}
