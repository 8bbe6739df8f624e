/** Adds newly planned ids to content/released.txt. It never removes one. */

import { writeFileSync } from 'node:fs';
import { loadContent, releasedFile } from './content/content';

const { plans, released } = loadContent('content');
const ids = new Set([...released, ...plans.flatMap((plan) => plan.ids)].map((line) => line.text));
writeFileSync(releasedFile('content'), `${[...ids].sort().join('\n')}\n`);
console.log(`${ids.size - released.length} ids added, ${ids.size} released`);
