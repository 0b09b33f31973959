// What the buyer has typed and not yet saved, by form. It outlives a 401 and a restart.
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { deviceStore } from './deviceStorage';

const SECRET_FIELDS = ['password', 'currentPassword', 'newPassword', 'code'];

/** Passwords and codes stay in memory only. */
export const drafts = deviceStore('drafts', ({ forms }) => ({
  forms: mapValues(forms, (draft) => ({ ...draft, values: omit(draft.values, SECRET_FIELDS) })),
}));

export const readDraft = (name) => drafts.getState().forms[name];

export const keepDraft = (name, draft) =>
  drafts.setState(({ forms }) => ({ forms: { ...forms, [name]: draft } }));

export function dropDraft(name) {
  if (readDraft(name)) drafts.setState(({ forms }) => ({ forms: omit(forms, [name]) }));
}
