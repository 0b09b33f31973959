const KEY = 'session-token';

export const readToken = async () => sessionStorage.getItem(KEY);
export const writeToken = async (token) => sessionStorage.setItem(KEY, token);
export const eraseToken = async () => sessionStorage.removeItem(KEY);
