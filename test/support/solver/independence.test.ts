import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_FILE_NAMES = readdirSync(__dirname).filter((name) => !name.endsWith('.test.ts'));

// Code shared with the generator would let one mistake produce an answer and also confirm it.
it.each(SOURCE_FILE_NAMES)('%s imports code only from lodash and the solver', (fileName) => {
  const source = readFileSync(path.join(__dirname, fileName), 'utf8');
  const valueImports = source.match(/^import (?!type )[^;]+;/gm) ?? [];

  expect(valueImports.filter((statement) => !/from '(lodash|\.)\//.test(statement))).toEqual([]);
});
