import { withStore } from './withStore.js';

const withStaff = (work, options) => (email) =>
  withStore(async (store) => work(await import('../office/staff.js'), store, email), options);

// The password alone goes to standard output, for scripts.
function printPassword(email, password) {
  console.error(`The back-office password of ${email}, shown only now:`);
  console.log(password);
}

export function addCommands(program) {
  const staff = program.command('staff').description('manage back-office sign-ins');
  staff
    .command('add <email>')
    .description('create a sign-in and print its random password')
    .action(
      withStaff(async ({ addStaff }, store, email) => printPassword(email, await addStaff(store, email)), {
        create: true,
      }),
    );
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
