import { squash } from '#rules/text';
import { deviceStore } from '../device/deviceStorage';

const KEPT = 10;

export const searches = deviceStore('searches');

const without = (term) => searches.getState().recent.filter((other) => squash(other) !== squash(term));

export const isRecent = (term) => without(term).length < searches.getState().recent.length;
export const rememberSearch = (term) =>
  searches.setState({ recent: [term, ...without(term)].slice(0, KEPT) });
export const forgetSearch = (term) => searches.setState({ recent: without(term) });
