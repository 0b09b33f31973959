// What a call says of itself. A public one needs no sign-in, and a read changes nothing on the server.
const kind = (traits) => (request) => Object.assign(request, traits);

export const publicRead = kind({ isPublic: true, isRead: true });
export const publicWrite = kind({ isPublic: true, isRead: false });
export const buyerRead = kind({ isPublic: false, isRead: true });
export const buyerWrite = kind({ isPublic: false, isRead: false });
