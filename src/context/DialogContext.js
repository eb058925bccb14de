import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import Dialog from '../components/common/Dialog';

const DialogContext = createContext(null);

/**
 * `choose({ title, message, options: [{ value, label, variant }] })` resolves to a value, or to null
 * on cancel. `confirm({ title, message, label, variant })` resolves to a boolean.
 */
export const useDialog = () => useContext(DialogContext);

export const DialogProvider = ({ children }) => {
  const [dialogProps, setDialogProps] = useState(null);

  const dialog = useMemo(() => {
    const choose = async (question) => {
      Keyboard.dismiss();
      const answer = await new Promise((resolve) =>
        setDialogProps({ ...question, onAnswer: resolve }),
      );
      setDialogProps(null);
      return answer;
    };
    const confirm = async ({ label, variant, ...question }) =>
      Boolean(await choose({ ...question, options: [{ value: true, label, variant }] }));
    return { choose, confirm };
  }, []);

  return (
    <DialogContext value={dialog}>
      {children}
      {dialogProps && <Dialog {...dialogProps} />}
    </DialogContext>
  );
};
