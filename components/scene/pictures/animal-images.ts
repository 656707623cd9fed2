import BearFace from 'fluentui-emoji/icons/flat/bear.svg';
import CatFace from 'fluentui-emoji/icons/flat/cat-face.svg';
import CowFace from 'fluentui-emoji/icons/flat/cow-face.svg';
import DogFace from 'fluentui-emoji/icons/flat/dog-face.svg';
import MonkeyFace from 'fluentui-emoji/icons/flat/monkey-face.svg';
import PigFace from 'fluentui-emoji/icons/flat/pig-face.svg';
import RabbitFace from 'fluentui-emoji/icons/flat/rabbit-face.svg';

import BearLying from '@/assets/images/animals/bear-lying.svg';
import BearUpright from '@/assets/images/animals/bear-upright.svg';
import CatLying from '@/assets/images/animals/cat-lying.svg';
import CatUpright from '@/assets/images/animals/cat-upright.svg';
import CowLying from '@/assets/images/animals/cow-lying.svg';
import CowUpright from '@/assets/images/animals/cow-upright.svg';
import DogLying from '@/assets/images/animals/dog-lying.svg';
import DogUpright from '@/assets/images/animals/dog-upright.svg';
import HorseFace from '@/assets/images/animals/horse-face.svg';
import HorseLying from '@/assets/images/animals/horse-lying.svg';
import HorseUpright from '@/assets/images/animals/horse-upright.svg';
import MonkeyLying from '@/assets/images/animals/monkey-lying.svg';
import MonkeyUpright from '@/assets/images/animals/monkey-upright.svg';
import PigLying from '@/assets/images/animals/pig-lying.svg';
import PigUpright from '@/assets/images/animals/pig-upright.svg';
import RabbitLying from '@/assets/images/animals/rabbit-lying.svg';
import RabbitUpright from '@/assets/images/animals/rabbit-upright.svg';
import type { ActionAnimal } from '@/lib/domain/catalog/vocabulary';

import type { SvgImage } from './layer';

type AnimalImages = { face: SvgImage; uprightBody: SvgImage; lyingBody: SvgImage };

/** An animal keeps one face in every pose, so that a child recognizes it in each. */
export const ANIMAL_IMAGES: Record<ActionAnimal, AnimalImages> = {
  bear: { face: BearFace, uprightBody: BearUpright, lyingBody: BearLying },
  cat: { face: CatFace, uprightBody: CatUpright, lyingBody: CatLying },
  cow: { face: CowFace, uprightBody: CowUpright, lyingBody: CowLying },
  dog: { face: DogFace, uprightBody: DogUpright, lyingBody: DogLying },
  horse: { face: HorseFace, uprightBody: HorseUpright, lyingBody: HorseLying },
  monkey: { face: MonkeyFace, uprightBody: MonkeyUpright, lyingBody: MonkeyLying },
  pig: { face: PigFace, uprightBody: PigUpright, lyingBody: PigLying },
  rabbit: { face: RabbitFace, uprightBody: RabbitUpright, lyingBody: RabbitLying },
};
