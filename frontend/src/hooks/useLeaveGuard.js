import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../context/confirm';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  action: 'Discard changes',
  cancel: 'Keep editing',
};

/** Asks before a form with unsaved typing is left, whether by the back button, a gesture or a link. */
export function useLeaveGuard(form) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(form.dirty, async ({ data }) => {
    if (!(await confirm(DISCARD))) return;
    form.finish();
    navigation.dispatch(data.action);
  });
}
