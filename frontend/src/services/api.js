// The API client: one function a call. The stand-in in testing/ has the same functions.
import { http } from './http';

export { setToken } from './http';

const once = (key) => ({ headers: { 'Idempotency-Key': key } });
const segment = encodeURIComponent;

export const getHealth = () => http.get('/health');
export const getStore = () => http.get('/store');

export const register = (details) => http.post('/auth/register', details);
export const login = (credentials) => http.post('/auth/login', credentials);
export const logout = () => http.post('/auth/logout', {});
export const resetPassword = (details) => http.post('/auth/reset', details);

export const getMe = () => http.get('/me');
export const updateMe = (changes) => http.put('/me', changes);
export const changePassword = (passwords) => http.put('/me/password', passwords);
export const changeEmail = (details) => http.put('/me/email', details);
export const deleteMe = (details) => http.delete('/me', { data: details });
export const addAddress = (address, key) => http.post('/me/addresses', address, once(key));
export const updateAddress = (id, changes) => http.put(`/me/addresses/${segment(id)}`, changes);
export const deleteAddress = (id) => http.delete(`/me/addresses/${segment(id)}`);

export const getCategories = () => http.get('/categories');
export const getProducts = (params) => http.get('/products', { params });
export const getProduct = (id) => http.get(`/products/${segment(id)}`);
export const getVariants = (ids) => http.get('/variants', { params: { ids: ids.join(',') } });
export const getCentres = ({ variantIds, productId } = {}) =>
  http.get('/centres', { params: { variantIds: variantIds?.join(','), productId } });

export const getCart = () => http.get('/cart');
export const putCart = (cart) => http.put('/cart', cart);

export const placeOrder = (order, key) => http.post('/orders', order, once(key));
export const withdrawOrder = (key) => http.post('/orders/withdraw', {}, once(key));
export const getOrders = (params) => http.get('/orders', { params });
export const getOrder = (id) => http.get(`/orders/${segment(id)}`);
export const openPaymentSession = (id) => http.post(`/orders/${segment(id)}/payment-session`, {});
export const returnToCart = (id) => http.post(`/orders/${segment(id)}/return-to-cart`, {});
export const requestCancellation = (id) => http.post(`/orders/${segment(id)}/cancel-request`, {});

export const sendEnquiry = (enquiry, key) => http.post('/enquiries', enquiry, once(key));
