/** `size` is 'list' or 'detail'. The id is a hash of the picture, so the URL can be cached for good. */
export const pictureUrl = (id, size) => (id ? `/media/${id}-${size}.webp` : null);
