import { Command } from 'commander';
import { exitWithError } from '../operator-error.js';
import { addDestinationCommands } from './commands/destinations.js';
import { addMigrateCommand } from './commands/migrate.js';
import { addOrganisationCommands } from './commands/organisations.js';
import { addTripCommands } from './commands/trips.js';
import { addUserCommands } from './commands/users.js';

const program = new Command('npm run admin --').description(
  'Administer the Farwatch database at DATABASE_URL.',
);
addMigrateCommand(program);
addOrganisationCommands(program);
addUserCommands(program);
addTripCommands(program);
addDestinationCommands(program);

await program.parseAsync().catch(exitWithError);
