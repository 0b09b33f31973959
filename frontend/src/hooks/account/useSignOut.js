import { useConfirm } from '../../context/confirm';
import { signOut } from '../../services/account/session';
import { hasUnsentEdits } from '../../services/cart/cartMirror';
import { unansweredOrder } from '../../services/device/attempts';

/** Asks first, and says what would be lost. */
export function useSignOut() {
  const confirm = useConfirm();
  return async () => {
    const message = [
      hasUnsentEdits() &&
        'Your latest cart changes have not reached us, and will be lost if you sign out now.',
      'Your details, orders and cart are removed from this phone.',
      unansweredOrder() &&
        'We haven’t heard back about your last order, so check My Orders before ordering it again.',
    ]
      .filter(Boolean)
      .join(' ');
    if (await confirm({ title: 'Sign out?', message, action: 'Yes, sign out' })) signOut();
  };
}
