import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import type { TextFieldHandle } from '@/components/ui/TextField';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { answerDialog, silenceDialogs } from '@/lib/browser/pageDialogs';
import { selectCanSilenceDialogs } from '@/lib/browser/selectors';
import type { PageDialog } from '@/lib/browser/webView';

interface PageDialogSheetProps {
  dialog: PageDialog;
}

/** `alert`, `confirm`, `prompt` and HTTP sign-in. The system's versions are open to autofill. */
export function PageDialogSheet({ dialog }: PageDialogSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canSilence = useAppSelector(selectCanSilenceDialogs);
  const passwordRef = useRef<TextFieldHandle>(null);
  const [text, setText] = useState(dialog.defaultValue);
  const [password, setPassword] = useState('');
  const isSignIn = dialog.type === 'httpAuth';
  const acceptDialog = () =>
    dispatch(answerDialog(dialog.id, { isAccepted: true, text, password }));
  const cancelDialog = () => dispatch(answerDialog(dialog.id, { isAccepted: false }));

  return (
    <Sheet
      isTitleVerbatim
      title={dialog.host || t('pageDialog.unknownHost')}
      hasTextField={isSignIn || dialog.type === 'prompt'}
      onDismiss={cancelDialog}
      footer={
        <Footer>
          <Button
            label={isSignIn ? t('pageDialog.signIn') : t('common.ok')}
            onPress={acceptDialog}
          />
          {dialog.type !== 'alert' && (
            <Button label={t('common.cancel')} variant="outlined" onPress={cancelDialog} />
          )}
        </Footer>
      }
    >
      <AppText isVerbatim={!isSignIn} color={isSignIn ? 'textMuted' : 'text'}>
        {isSignIn ? t('pageDialog.signInText') : dialog.message}
      </AppText>
      {dialog.type === 'prompt' && (
        <FormField
          autoFocus
          selectTextOnFocus
          label={t('pageDialog.answer')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={acceptDialog}
        />
      )}
      {isSignIn && (
        <>
          <FormField
            autoFocus
            label={t('pageDialog.username')}
            value={text}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={setText}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
          <FormField
            ref={passwordRef}
            secureTextEntry
            label={t('pageDialog.password')}
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={acceptDialog}
          />
        </>
      )}
      {canSilence && (
        <TextButton label={t('pageDialog.silence')} onPress={() => dispatch(silenceDialogs())} />
      )}
    </Sheet>
  );
}
