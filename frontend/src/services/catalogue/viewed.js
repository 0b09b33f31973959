import { deviceStore } from '../device/deviceStorage';

const KEPT = 10;

export const viewed = deviceStore('viewed');

export const rememberViewed = (productId) =>
  viewed.setState(({ productIds }) => ({
    productIds: [...new Set([productId, ...productIds])].slice(0, KEPT),
  }));
