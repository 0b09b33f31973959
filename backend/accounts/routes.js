import {
  addressSchema,
  changeEmailSchema,
  changePasswordSchema,
  updateAddressSchema,
  updateMeSchema,
} from '#rules/schemas/account';
import { idInPath, noContent, optionalKeyHeader } from '../core/http/fields.js';
import { addAddress, deleteAddress, updateAddress } from './addresses.js';
import { changeEmail, changePassword } from './credentials.js';
import { passwordGuard } from './lockouts.js';
import { readProfile, updateProfile } from './profile.js';
import { addressReply, userReply } from './replies.js';

export default async function accountRoutes(app, { store }) {
  const guarded = passwordGuard(app);

  app.get('/me', {
    schema: { summary: 'The signed-in user', response: { 200: userReply } },
    handler: ({ session }) => readProfile(store, session.userId),
  });

  app.put('/me', {
    schema: { summary: 'Change any of the profile', body: updateMeSchema, response: { 200: userReply } },
    handler: ({ session, body }) => updateProfile(store, session.userId, body),
  });

  app.put('/me/email', {
    schema: { summary: 'Change the email', body: changeEmailSchema, response: { 200: userReply } },
    handler: ({ session, body }) => guarded(session, () => changeEmail(store, session.userId, body)),
  });

  app.put('/me/password', {
    schema: {
      summary: 'Change the password, ending the other sessions',
      body: changePasswordSchema,
      response: noContent,
    },
    async handler({ session, body }, reply) {
      await guarded(session, () => changePassword(store, session, body));
      return reply.code(204).send();
    },
  });

  app.post('/me/addresses', {
    schema: {
      summary: 'Save an address',
      headers: optionalKeyHeader,
      body: addressSchema,
      response: { 201: addressReply },
    },
    handler({ session, body, headers }, reply) {
      reply.code(201);
      return addAddress(store, session.userId, body, headers['idempotency-key']);
    },
  });

  app.put('/me/addresses/:id', {
    schema: {
      summary: 'Change any of an address',
      params: idInPath,
      body: updateAddressSchema,
      response: { 200: addressReply },
    },
    handler: ({ session, params, body }) => updateAddress(store, session.userId, params.id, body),
  });

  app.delete('/me/addresses/:id', {
    schema: { summary: 'Delete an address', params: idInPath, response: noContent },
    async handler({ session, params }, reply) {
      await deleteAddress(store, session.userId, params.id);
      return reply.code(204).send();
    },
  });
}
