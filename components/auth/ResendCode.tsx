import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, FieldError } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { useNow } from '@/hooks/useNow';
import type { SignInAddress } from '@/services/session/SignInService';
import { SECOND_MS } from '@/services/time/durations';

import { describeSignInError } from './signInErrorText';

const RESEND_DELAY_SEC = 30;

export function ResendCode({ address }: { address: SignInAddress }): ReactElement {
  const { clock, signIn } = useServices();
  const nowMs = useNow(SECOND_MS);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const resend = useMutation({
    mutationFn: () => signIn.requestCode(address),
    onSuccess: () => setSentAtMs(clock.getTimeMs()),
  });
  const remainingSec = RESEND_DELAY_SEC - Math.floor(Math.max(0, nowMs - sentAtMs) / SECOND_MS);

  if (remainingSec > 0) {
    return (
      <View style={styles.countdown}>
        <AppText variant="secondary" align="center">
          {resend.isSuccess && 'New code sent. '}Send again in 0:
          {String(remainingSec).padStart(2, '0')}
        </AppText>
      </View>
    );
  }
  return (
    <View>
      <Button
        label="Send a new code"
        variant="text"
        size="small"
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
      {resend.isError ? (
        <FieldError message={describeSignInError(resend.error)} />
      ) : (
        <AppText variant="secondary" align="center">
          No e-mail? Look in your spam folder, or go back and check the agency code and address.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
