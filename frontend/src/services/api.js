// The API client: one function a call. The stand-in in testing/ has the same functions.
import { buyerRead, buyerWrite, publicRead, publicWrite } from './network/callKinds';
import { http } from './network/http';

export { setToken } from './network/http';

const once = (key) => ({ headers: { 'Idempotency-Key': key } });
const segment = encodeURIComponent;

export const getHealth = publicRead(() => http.get('/health'));
export const getStore = publicRead(() => http.get('/store'));

export const register = publicWrite((details) => http.post('/auth/register', details));
export const login = publicWrite((credentials) => http.post('/auth/login', credentials));
export const logout = buyerWrite(() => http.post('/auth/logout', {}));
export const resetPassword = publicWrite((details) => http.post('/auth/reset', details));

export const getMe = buyerRead(() => http.get('/me'));
export const updateMe = buyerWrite((changes) => http.put('/me', changes));
export const changePassword = buyerWrite((passwords) => http.put('/me/password', passwords));
export const changeEmail = buyerWrite((details) => http.put('/me/email', details));
export const deleteMe = buyerWrite((details) => http.delete('/me', { data: details }));
export const addAddress = buyerWrite((address, key) => http.post('/me/addresses', address, once(key)));
export const updateAddress = buyerWrite((id, changes) => http.put(`/me/addresses/${segment(id)}`, changes));
export const deleteAddress = buyerWrite((id) => http.delete(`/me/addresses/${segment(id)}`));

export const getCategories = publicRead(() => http.get('/categories'));
export const getProducts = publicRead((params, signal) => http.get('/products', { params, signal }));
export const getProduct = publicRead((id) => http.get(`/products/${segment(id)}`));
export const getVariants = publicRead((ids) => http.get('/variants', { params: { ids: ids.join(',') } }));
export const findVariants = publicRead((skus, signal) => http.post('/variants/find', { skus }, { signal }));
export const getCentres = publicRead(({ variantIds, productId } = {}) =>
  http.get('/centres', { params: { variantIds: variantIds?.join(','), productId } }),
);

export const getCart = buyerRead(() => http.get('/cart'));
export const putCart = buyerWrite((cart) => http.put('/cart', cart));

export const placeOrder = buyerWrite((order, key) => http.post('/orders', order, once(key)));
export const withdrawOrder = buyerWrite((key) => http.post('/orders/withdraw', {}, once(key)));
export const getOrders = buyerRead((params, signal) => http.get('/orders', { params, signal }));
export const getUsual = buyerRead(() => http.get('/orders/usual'));
export const getOrder = buyerRead((id) => http.get(`/orders/${segment(id)}`));
export const getOrderChanges = buyerRead((known) =>
  http.get('/orders/changes', {
    params: { known: known.map(({ id, revision }) => `${id}.${revision}`).join() },
  }),
);
export const getJobs = buyerRead((params) => http.get('/orders/jobs', { params }));
export const getUnsettledOrders = buyerRead((params, signal) =>
  http.get('/orders/unsettled', { params, signal }),
);
export const openPaymentSession = buyerWrite((id) => http.post(`/orders/${segment(id)}/payment-session`, {}));
export const returnToCart = buyerWrite((id) => http.post(`/orders/${segment(id)}/return-to-cart`, {}));
export const requestCancellation = buyerWrite((id) => http.post(`/orders/${segment(id)}/cancel-request`, {}));

export const sendEnquiry = buyerWrite((enquiry, key) => http.post('/enquiries', enquiry, once(key)));
export const getEnquiries = buyerRead((params, signal) => http.get('/enquiries', { params, signal }));
