import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppText, Button, CenteredPage, FieldError, Hero, IconButton } from '@/components/ui';
import { colors } from '@/constants/theme';
import { usePlatform, useServices } from '@/contexts/AppContext';
import { hasErrorCode } from '@/services/api/ApiError';
import type { SignInAddress } from '@/services/session/SignInService';

import { AccountSwitchDialog } from './AccountSwitchDialog';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendCode } from './ResendCode';
import { describeSignInError } from './signInErrorText';

export function CodeEntryScreen({ address }: { address: SignInAddress }): ReactElement {
  const { signIn } = useServices();
  const { haptics } = usePlatform();
  const router = useRouter();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) => signIn.verifyCode(address, enteredCode),
    onError: (error) => {
      haptics.playFeedback('error');
      if (hasErrorCode(error, 'invalid_code')) setCode('');
    },
  });

  function returnToSignIn(): void {
    router.dismissTo('/sign-in');
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  return (
    <CenteredPage
      cornerControl={<IconButton icon="arrow-back" label="Back" onPress={returnToSignIn} />}
    >
      <Hero
        icon="mail"
        title="Check your e-mail"
        message={
          <>
            {`Enter the ${CODE_LENGTH}-digit code sent to\n`}
            <AppText color={colors.link}>{address.email}</AppText>
          </>
        }
      />
      <CodeInput
        code={code}
        isInvalid={hasErrorCode(verification.error, 'invalid_code')}
        onChange={changeCode}
      />
      {verification.isError && <FieldError message={describeSignInError(verification.error)} />}
      <Button
        label="Sign in"
        disabled={code.length < CODE_LENGTH}
        isBusy={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <ResendCode address={address} />
      {verification.data?.status === 'confirmationRequired' && (
        <AccountSwitchDialog
          previousUserName={verification.data.previousUserName}
          unsentCounts={verification.data.unsentCounts}
          onCancel={returnToSignIn}
        />
      )}
    </CenteredPage>
  );
}
