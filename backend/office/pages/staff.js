import { readLocations } from '../../centres/editing.js';
import { recentChanges } from '../../core/changeLog.js';
import { BadValue } from '../../values/index.js';
import { formHandler, readForm, requireAsShown, rowOf } from '../forms.js';
import { SESSION_COOKIE } from '../guard.js';
import { filtered, paged } from '../lists.js';
import { finish, render, sayOnce, takeSaid } from '../render.js';
import { addStaff, findStaff, moveStaff, removeStaff, resetStaff, roleName } from '../staff.js';

const PASSWORD_COOKIE = 'office_password';
const ADMINISTRATOR = 'administrator';

const roleKey = ({ locationId }) => String(locationId ?? ADMINISTRATOR);

/** What a sign-in can be, by the value that a form sends: `{ name, location }`. */
async function readRoles(store) {
  const role = (location) => [roleKey({ locationId: location?.id }), { name: roleName(location), location }];
  return new Map([null, ...(await readLocations(store))].map(role));
}

const choicesOf = (roles, member) =>
  [...roles]
    .filter(([key, { location }]) => location?.active !== false || (member && key === roleKey(member)))
    .map(([key, { name }]) => [key, name]);

const roleColumn = (roles) => ({
  read(key) {
    if (!roles.has(key)) throw new BadValue('Choose one from the list.');
    return roles.get(key);
  },
});

export default function staff(app, store) {
  async function showList(request, reply) {
    const roles = await readRoles(store);
    const rows = await store.db
      .selectFrom('staff')
      .select(['id', 'email', 'locationId'])
      .orderBy('email')
      .execute();
    const members = rows.map((member) => ({ ...member, role: roles.get(roleKey(member)).name }));
    const found = filtered(members, request, ({ email, role }) => `${email} ${role}`);
    return render(reply, 'staff/list', {
      title: 'Staff',
      list: await paged(request, found),
      roles: choicesOf(roles),
    });
  }
  app.get('/staff', showList);

  app.post(
    '/staff',
    formHandler(showList, async (request, reply) => {
      const columns = { email: { read: String }, role: roleColumn(await readRoles(store)) };
      const { email, role } = readForm(request.body, columns, { isNew: true });
      const password = await addStaff(store, email, { location: role.location, by: request.staff.email });
      const { id } = await findStaff(store, email);
      sayOnce(reply, PASSWORD_COOKIE + id, password);
      return finish(reply, `/staff/${id}`, 'Sign-in added.');
    }),
  );

  /** Each change follows the last one that anybody made, so a reset sent twice makes one password. */
  const stateOf = ([lastChange]) => ({ lastChange: lastChange?.id });

  async function show(request, reply) {
    const { passwordHash: _, ...member } = await rowOf(store, request, 'staff', 'sign-in');
    const changes = await recentChanges(store, `staff:${member.id}`);
    return render(reply, 'staff/detail', {
      title: member.email,
      member: { ...member, role: roleKey(member) },
      roles: choicesOf(await readRoles(store), member),
      password: takeSaid(reply, PASSWORD_COOKIE + member.id),
      was: stateOf(changes),
      changes,
    });
  }
  app.get('/staff/:id', show);

  /** `work` is given the options that every change to a sign-in takes. */
  const action = (path, work) =>
    app.post(
      `/staff/:id/${path}`,
      formHandler(show, async (request, reply) => {
        const member = await rowOf(store, request, 'staff', 'sign-in');
        const check = async (tx) =>
          requireAsShown(request.body, stateOf(await recentChanges(tx, `staff:${member.id}`)));
        return work(member, { by: request.staff.email, check, keepAdministrator: true }, request, reply);
      }),
    );

  action('role', async (member, options, { body }, reply) => {
    const { role } = readForm(body, { role: roleColumn(await readRoles(store)) }, { isNew: true });
    if (body.role !== roleKey(member)) await moveStaff(store, member.email, role.location, options);
    const isShutOut = member.email === options.by && role.location;
    return finish(reply, isShutOut ? '/orders' : `/staff/${member.id}`, 'Saved.');
  });

  action('reset', async ({ id, email }, options, { cookies }, reply) => {
    // Somebody who resets their own password has to stay signed in to read it.
    const password = await resetStaff(store, email, { ...options, keepSession: cookies[SESSION_COOKIE] });
    sayOnce(reply, PASSWORD_COOKIE + id, password);
    return finish(reply, `/staff/${id}`, 'Password reset.');
  });

  action('remove', async ({ email }, options, _request, reply) => {
    await removeStaff(store, email, options);
    return finish(reply, '/staff', `Removed ${email}.`);
  });
}
