import BearFace from 'fluentui-emoji/icons/flat/bear.svg';
import CatFace from 'fluentui-emoji/icons/flat/cat-face.svg';
import DogFace from 'fluentui-emoji/icons/flat/dog-face.svg';
import PigFace from 'fluentui-emoji/icons/flat/pig-face.svg';

import BearLying from '@/assets/images/animals/bear-lying.svg';
import BearUpright from '@/assets/images/animals/bear-upright.svg';
import BearWalking from '@/assets/images/animals/bear-walking.svg';
import CatLying from '@/assets/images/animals/cat-lying.svg';
import CatUpright from '@/assets/images/animals/cat-upright.svg';
import CatWalking from '@/assets/images/animals/cat-walking.svg';
import CowFace from '@/assets/images/animals/cow-face.svg';
import CowLying from '@/assets/images/animals/cow-lying.svg';
import CowUpright from '@/assets/images/animals/cow-upright.svg';
import CowWalking from '@/assets/images/animals/cow-walking.svg';
import DogLying from '@/assets/images/animals/dog-lying.svg';
import DogUpright from '@/assets/images/animals/dog-upright.svg';
import DogWalking from '@/assets/images/animals/dog-walking.svg';
import DuckLying from '@/assets/images/animals/duck-lying.svg';
import ElephantLying from '@/assets/images/animals/elephant-lying.svg';
import HorseFace from '@/assets/images/animals/horse-face.svg';
import HorseLying from '@/assets/images/animals/horse-lying.svg';
import HorseUpright from '@/assets/images/animals/horse-upright.svg';
import MonkeyFace from '@/assets/images/animals/monkey-face.svg';
import MonkeyLying from '@/assets/images/animals/monkey-lying.svg';
import MonkeyUpright from '@/assets/images/animals/monkey-upright.svg';
import MonkeyWalking from '@/assets/images/animals/monkey-walking.svg';
import PigLying from '@/assets/images/animals/pig-lying.svg';
import PigUpright from '@/assets/images/animals/pig-upright.svg';
import PigWalking from '@/assets/images/animals/pig-walking.svg';
import RabbitFace from '@/assets/images/animals/rabbit-face.svg';
import RabbitLying from '@/assets/images/animals/rabbit-lying.svg';
import RabbitUpright from '@/assets/images/animals/rabbit-upright.svg';
import RabbitWalking from '@/assets/images/animals/rabbit-walking.svg';
import TurtleLying from '@/assets/images/animals/turtle-lying.svg';
import type { ActionAnimal, Noun } from '@/lib/domain/catalog/vocabulary';

import type { SvgImage } from './layer';

/** A face, and a headless body for each pose. */
type AnimalImages = Record<'face' | 'upright' | 'lying' | 'walking', SvgImage>;

/** An animal keeps one face in every pose, so that a child recognizes it in each. */
export const ANIMAL_IMAGES: Record<ActionAnimal, AnimalImages> = {
  bear: { face: BearFace, upright: BearUpright, lying: BearLying, walking: BearWalking },
  cat: { face: CatFace, upright: CatUpright, lying: CatLying, walking: CatWalking },
  cow: { face: CowFace, upright: CowUpright, lying: CowLying, walking: CowWalking },
  dog: { face: DogFace, upright: DogUpright, lying: DogLying, walking: DogWalking },
  horse: { face: HorseFace, upright: HorseUpright, lying: HorseLying, walking: HorseUpright },
  monkey: { face: MonkeyFace, upright: MonkeyUpright, lying: MonkeyLying, walking: MonkeyWalking },
  pig: { face: PigFace, upright: PigUpright, lying: PigLying, walking: PigWalking },
  rabbit: { face: RabbitFace, upright: RabbitUpright, lying: RabbitLying, walking: RabbitWalking },
};

/** The lying pose of the animals that have no separate face image. */
export const WHOLE_LYING_IMAGES: Partial<Record<Noun, SvgImage>> = {
  duck: DuckLying,
  elephant: ElephantLying,
  turtle: TurtleLying,
};
