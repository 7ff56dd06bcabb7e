import { runCourse } from '@/dev/cli/course';
import { runGhost } from '@/dev/cli/ghost';
import { printError } from '@/dev/cli/output';
import { runReport } from '@/dev/cli/report';

const USAGE = `Usage: npm run -s cli -- COMMAND
  report FILE... [--rider-kg N] [--bike-kg N] [--units metric|imperial] [--ignore-measured-power]
  ghost FILE GHOST_FILE
  course FILE COURSE_FILE`;

const COMMANDS = new Map([
  ['report', runReport],
  ['ghost', runGhost],
  ['course', runCourse],
]);

const [commandName, ...commandArguments] = process.argv.slice(2);
const runCommand = COMMANDS.get(commandName);

if (process.argv.includes('--help')) {
  console.log(USAGE);
} else if (runCommand) {
  runCommand(commandArguments).catch((error) => printError(commandName, error));
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
