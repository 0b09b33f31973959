import { createContext, useCallback, useContext, useState } from 'react';
import { Sheet } from '../components/sheet';
import { Button } from '../components/ui/Button';
import { Column } from '../components/ui/Stack';
import { Text } from '../components/ui/Text';

const Confirm = createContext(null);

/** `await confirm({ title, message, action, cancel? })` is true if the buyer chose the action. */
export const useConfirm = () => useContext(Confirm);

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const confirm = useCallback((asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })), []);
  const answer = (yes) => {
    setQuestion(null);
    question.resolve(yes);
  };
  return (
    <Confirm value={confirm}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={() => answer(false)}>
          <Column gap="between">
            <Text kind="input">{question.message}</Text>
            <Button kind="danger" label={question.action} onPress={() => answer(true)} />
            <Button kind="outline" label={question.cancel ?? 'Cancel'} onPress={() => answer(false)} />
          </Column>
        </Sheet>
      )}
    </Confirm>
  );
}
