import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, type TextInputInstance } from 'react-native';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { describeError } from '@/ui/feedback';
import { TextField } from '@/ui/TextField';
import { isSlow, Working } from '@/ui/Working';

export interface NameFormProps {
  label: string;
  action: string;
  initial?: string;
  note?: string;
  /** Does the work. When it rejects, the form stays, with the cause beside the field. */
  onSubmit: (text: string) => Promise<void>;
  onCancel: () => void;
}

// Android opens no keyboard for a field that asks before its modal can take the focus.
const FOCUS_LATE = Platform.OS === 'android';

/** Asks for one line of text. */
export function NameForm({ label, action, initial = '', note, onSubmit, onCancel }: NameFormProps): ReactElement {
  const { t } = useLingui();
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  const [slow, setSlow] = useState(false);
  const submitting = useRef(false);
  const field = useRef<TextInputInstance>(null);
  useEffect(() => {
    const timer = FOCUS_LATE ? setTimeout(() => field.current?.focus(), 150) : undefined;
    return () => clearTimeout(timer);
  }, []);
  const submit = async (): Promise<void> => {
    if (submitting.current) return;
    submitting.current = true;
    const work = onSubmit(text).catch((cause: unknown) => setError(describeError(cause)));
    setSlow(await isSlow(work));
    await work;
    setSlow(false);
    submitting.current = false;
  };
  const change = (typed: string): void => {
    setText(typed);
    setError(undefined);
  };
  return (
    <>
      <TextField
        ref={field}
        autoFocus={!FOCUS_LATE}
        // A browser selects a moment after the focus, which in an empty field would catch the first letter typed.
        selectTextOnFocus={initial !== ''}
        label={label}
        value={text}
        note={note}
        error={error}
        enterKeyHint="done"
        blurOnSubmit={false}
        onChangeText={change}
        onSubmitEditing={submit}
      />
      {slow ? (
        <Working />
      ) : (
        <ButtonRow>
          <Button label={t`Cancel`} kind="quiet" onPress={onCancel} />
          <Button label={action} kind="filled" onPress={submit} />
        </ButtonRow>
      )}
    </>
  );
}
