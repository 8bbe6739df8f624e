/** Lists every problem in the content with its file and line, and fails if there is one. */

import { loadContent } from './content/content';
import { FIVE_YEAR_PLAN, checkContent } from './content/contentChecks';
import { describeProblem } from './content/source';

const content = loadContent('content');
const problems = checkContent(content, FIVE_YEAR_PLAN);
for (const problem of problems) console.error(describeProblem(problem));
console.log(`${content.entries.length} words checked, ${problems.length} problems`);
process.exitCode = problems.length > 0 ? 1 : 0;
