import { Platform } from 'react-native';

const setting = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');

/** Where the backend is. The web build is served by it; a phone build must be told. */
export const SERVER_URL = Platform.OS === 'web' ? '' : setting;

/** Picture and payment addresses may be relative to the server. */
export const onServer = (url) => (url.startsWith('/') ? `${SERVER_URL}${url}` : url);
