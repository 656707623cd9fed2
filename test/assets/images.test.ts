import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import difference from 'lodash/difference';

// A browser also draws filters, CSS and text, which react-native-svg omits or draws differently.
const PORTABLE_ELEMENTS = ['svg', 'g', 'path', 'rect', 'circle', 'ellipse'];

const IMAGE_DIRECTORY = path.resolve(__dirname, '../../assets/images');

it.each(globSync('**/*.svg', { cwd: IMAGE_DIRECTORY }))(
  '%s uses only portable elements',
  (fileName) => {
    const source = readFileSync(path.join(IMAGE_DIRECTORY, fileName), 'utf8');
    expect(difference(source.match(/(?<=<)\w+/g), PORTABLE_ELEMENTS)).toEqual([]);
  },
);
