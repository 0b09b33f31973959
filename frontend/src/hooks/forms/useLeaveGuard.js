import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../../context/confirm';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  action: 'Discard changes',
  cancel: 'Keep editing',
};
const DISCARD_THE_REST = {
  ...DISCARD,
  title: 'Discard your latest typing?',
  message: 'Your save carries on, without what you have typed since.',
};
const LEAVE_IN_DOUBT = {
  title: 'Leave without knowing?',
  message: 'This may have gone through already. Stay and tap Retry to be sure.',
  action: 'Leave anyway',
  cancel: 'Stay',
};

/**
 * Asks before a form with unsaved typing is left, whether by the back button, a gesture or a link.
 * What is already on its way cannot be discarded, so that is not asked about.
 */
export function useLeaveGuard(form) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const question = (form.inDoubt && LEAVE_IN_DOUBT) || (form.busy && DISCARD_THE_REST) || DISCARD;
  usePreventRemove(form.unsent || form.inDoubt, async ({ data }) => {
    // A late reply may have closed the form while the question was up.
    if (!(await confirm(question)) || !form.isOpen()) return;
    form.finish();
    navigation.dispatch(data.action);
  });
}
