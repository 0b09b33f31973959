import { squash } from '#rules/text';
import { withStore } from './withStore.js';

const withStaff = (work, opening) => (email, options) =>
  withStore(async (store) => work(await import('../office/staff.js'), store, email, options), opening);

async function locationCalled(store, typed) {
  const { readLocations } = await import('../centres/editing.js');
  const locations = await readLocations(store);
  const found = locations.find(({ code, name }) => [code, name].map(squash).includes(squash(typed)));
  if (found) return found;
  throw new Error(
    `There is no centre "${typed}". Use one of: ${locations.map(({ code }) => code).join(', ')}.`,
  );
}

// The password alone goes to standard output, for scripts.
function printPassword(email, password) {
  console.error(`The back-office password of ${email}, shown only now:`);
  console.log(password);
}

async function add({ addStaff }, store, email, { centre }) {
  const location = centre === undefined ? null : await locationCalled(store, centre);
  printPassword(email, await addStaff(store, email, { location }));
}

export function addCommands(program) {
  const staff = program.command('staff').description('manage back-office sign-ins');
  staff
    .command('add <email>')
    .description('create a sign-in and print its random password')
    .option(
      '--centre <code>',
      'make it a branch sign-in for this centre, or "warehouse" (default: an administrator)',
    )
    .action(withStaff(add, { create: true }));
  staff
    .command('reset <email>')
    .description("print a new random password and end that person's sessions")
    .action(
      withStaff(async ({ resetStaff }, store, email) => printPassword(email, await resetStaff(store, email))),
    );
  staff
    .command('remove <email>')
    .description("remove a sign-in and end that person's sessions")
    .action(
      withStaff(async ({ removeStaff }, store, email) => {
        await removeStaff(store, email);
        console.log(`Removed ${email}.`);
      }),
    );
}
