import { enquirySchema } from '#rules/schemas/order';
import { ordersOf } from './orderLists';
import { invalid, nextId, pageOf, parsed, state, timestamp } from './state';

export function sendEnquiry({ user }, body, key) {
  const { topic, orderNumber = null, message } = parsed(enquirySchema, body);
  if (orderNumber && !ordersOf(user).some((order) => order.number === orderNumber)) {
    throw invalid({ orderNumber: 'None of your orders has this number. Check it in My Orders' });
  }
  const attempt = JSON.stringify([user.id, key, topic, orderNumber, message]);
  const sent = key && state.enquiries.find((other) => other.attempt === attempt);
  if (sent) return sent.enquiry;
  const enquiry = {
    id: nextId('enquiries'),
    userId: user.id,
    topic,
    orderNumber,
    message,
    createdAt: timestamp(),
    status: 'open',
    replies: [],
  };
  state.enquiries.push({ attempt, enquiry });
  return enquiry;
}

export function getEnquiries({ user }, { page } = {}) {
  const own = state.enquiries.map(({ enquiry }) => enquiry).filter(({ userId }) => userId === user.id);
  return pageOf(own.reverse(), page);
}
