import { readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './nativeProject';

export const FONT_FILE_NAMES = readdirSync(path.join(PROJECT_ROOT, 'assets/fonts'))
  .filter((fileName) => fileName.endsWith('.ttf'))
  .sort();
