import Cookie from 'fluentui-emoji/icons/flat/cookie.svg';
import Cupcake from 'fluentui-emoji/icons/flat/cupcake.svg';
import Tree from 'fluentui-emoji/icons/flat/deciduous-tree.svg';
import Fish from 'fluentui-emoji/icons/flat/fish.svg';
import Strawberry from 'fluentui-emoji/icons/flat/strawberry.svg';

import Apple from '@/assets/images/objects/apple.svg';
import Ball from '@/assets/images/objects/ball.svg';
import Balloon from '@/assets/images/objects/balloon.svg';
import Banana from '@/assets/images/objects/banana.svg';
import Bed from '@/assets/images/objects/bed.svg';
import Boat from '@/assets/images/objects/boat.svg';
import Book from '@/assets/images/objects/book.svg';
import Bus from '@/assets/images/objects/bus.svg';
import Car from '@/assets/images/objects/car.svg';
import Carrot from '@/assets/images/objects/carrot.svg';
import Cup from '@/assets/images/objects/cup.svg';
import Duck from '@/assets/images/objects/duck.svg';
import Egg from '@/assets/images/objects/egg.svg';
import Elephant from '@/assets/images/objects/elephant.svg';
import Flower from '@/assets/images/objects/flower.svg';
import Hat from '@/assets/images/objects/hat.svg';
import House from '@/assets/images/objects/house.svg';
import Key from '@/assets/images/objects/key.svg';
import Kite from '@/assets/images/objects/kite.svg';
import Lemon from '@/assets/images/objects/lemon.svg';
import Shoe from '@/assets/images/objects/shoe.svg';
import Sock from '@/assets/images/objects/sock.svg';
import Spoon from '@/assets/images/objects/spoon.svg';
import Table from '@/assets/images/objects/table.svg';
import Turtle from '@/assets/images/objects/turtle.svg';
import type { ActionAnimal, Noun } from '@/lib/domain/catalog/vocabulary';

import type { SvgImage } from './layer';

/** The nouns that are drawn from one square image. */
export const NOUN_IMAGES: Record<Exclude<Noun, ActionAnimal>, SvgImage> = {
  apple: Apple,
  ball: Ball,
  balloon: Balloon,
  banana: Banana,
  bed: Bed,
  boat: Boat,
  book: Book,
  bus: Bus,
  car: Car,
  carrot: Carrot,
  cookie: Cookie,
  cup: Cup,
  cupcake: Cupcake,
  duck: Duck,
  egg: Egg,
  elephant: Elephant,
  fish: Fish,
  flower: Flower,
  hat: Hat,
  house: House,
  key: Key,
  kite: Kite,
  lemon: Lemon,
  shoe: Shoe,
  sock: Sock,
  spoon: Spoon,
  strawberry: Strawberry,
  table: Table,
  tree: Tree,
  turtle: Turtle,
};
