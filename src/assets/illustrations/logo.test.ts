import { readFileSync } from 'node:fs';
import path from 'node:path';

import { logoPath } from './logo';

it.each(['icon.svg', 'icon-foreground.svg'])('%s shows the same mark as the app', fileName => {
  expect(readFileSync(path.join(__dirname, '../icon', fileName), 'utf8')).toContain(logoPath);
});
