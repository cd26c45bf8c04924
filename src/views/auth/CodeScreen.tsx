import { useRef, useState } from 'react';

import { ApiError, hasStatus } from '../../api/ApiError';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { CodeInput } from '../../components/auth/CodeInput';
import { Button, RequestError, showSnackbar, Text, TextButton } from '../../components/ui';
import { useRequestCode, useVerifyCode } from '../../hooks/auth/useAuthMutations';
import { useCountdown } from '../../hooks/ui/useCountdown';
import type { AuthScreenProps } from '../../navigation/types';
import { CODE_LENGTH } from '../../utils/accounts/accountSchemas';

const RESEND_DELAY_SECONDS = 30;

/** The server tells that an email has no account only to someone who holds its code. */
function isSignUpRequired(error: Error | null): boolean {
  return error instanceof ApiError && error.code === 'sign_up_required';
}

export function CodeScreen({ navigation, route }: AuthScreenProps<'Code'>) {
  const { email, resetsPassword = false } = route.params;
  const verifyCode = useVerifyCode({ resetsPassword });
  const requestCode = useRequestCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [inputKey, setInputKey] = useState(0);
  const submittedCode = useRef('');
  const verificationError = isSignUpRequired(verifyCode.error) ? null : verifyCode.error;

  function clearCode() {
    setCode('');
    setInputKey((key) => key + 1);
  }

  function submitCode(value: string) {
    submittedCode.current = value;
    requestCode.reset();
    verifyCode.mutate(
      { email, code: value },
      {
        onError: (error) => {
          if (isSignUpRequired(error)) navigation.navigate('ProfileSetup', { email, code: value });
          // Typing over six wrong digits would spend an attempt on each keystroke.
          if (hasStatus(error, 401)) clearCode();
        },
      },
    );
  }

  // A paste reports its text twice, and each wrong attempt counts against the code.
  function changeCode(value: string) {
    setCode(value);
    if (value.length === CODE_LENGTH && value !== submittedCode.current) submitCode(value);
  }

  function resendCode() {
    verifyCode.reset();
    requestCode.mutate(email, {
      onSuccess: () => {
        clearCode();
        restartCountdown();
        showSnackbar({ message: 'We sent a new code.' });
      },
    });
  }

  return (
    <AuthLayout
      title="Check your email"
      message={`Enter the six-digit code that we sent to ${email}. It works for ten minutes.`}
    >
      <CodeInput key={inputKey} hasError={!!verificationError} onChange={changeCode} />
      <RequestError error={verificationError ?? requestCode.error} />
      <Button
        label="Confirm code"
        loading={verifyCode.isPending}
        disabled={code.length !== CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      {remainingSeconds > 0 ? (
        <Text variant="secondary" color="textSecondary" align="center">
          You can ask for a new code in {remainingSeconds} s.
        </Text>
      ) : (
        <TextButton label="Send a new code" loading={requestCode.isPending} onPress={resendCode} />
      )}
    </AuthLayout>
  );
}
