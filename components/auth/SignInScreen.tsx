import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type TextInput } from 'react-native';

import { AppText, Banner, Button, CenteredPage, TextField } from '@/components/ui';
import { colors, fontScaleLimits, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { useSessionState } from '@/hooks/session/useSession';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { SignInAddress } from '@/services/session/SignInService';

import { SignedOutNotice } from './SignedOutNotice';
import { describeSignInError } from './signInErrorText';

const LOGO = require('@/assets/images/splash-icon.png');
const MAX_AGENCY_CODE_LENGTH = 64;
const MAX_EMAIL_LENGTH = 320;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

function validateAddress({ agencyCode, email }: SignInAddress): Partial<SignInAddress> {
  return {
    agencyCode: agencyCode === '' ? 'Enter your agency code.' : undefined,
    email: EMAIL_PATTERN.test(email) ? undefined : 'Enter an address like name@agency.gov.',
  };
}

export function SignInScreen(): ReactElement {
  const { signIn } = useServices();
  const router = useRouter();
  const state = useSessionState();
  const previousAccount = state.status === 'signedOut' ? state.previousAccount : null;
  const [agencyCode, setAgencyCode] = useState(previousAccount?.agencyCode ?? '');
  const [email, setEmail] = useState(previousAccount?.email ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const emailInput = useRef<TextInput>(null);
  const codeRequest = useMutation({
    mutationFn: (address: SignInAddress) => signIn.requestCode(address),
    onSuccess: (_, address) => router.navigate({ pathname: '/code-entry', params: { ...address } }),
  });

  const address = { agencyCode: agencyCode.trim(), email: email.trim() };
  const errors = validateAddress(address);

  function submitAddress(): void {
    setHasSubmitted(true);
    if (!errors.agencyCode && !errors.email && !codeRequest.isPending) codeRequest.mutate(address);
  }

  return (
    <CenteredPage>
      <Brand />
      {state.status === 'signedOut' && <SignedOutNotice state={state} />}
      <TextField
        label="Agency code"
        icon="shield-outline"
        value={agencyCode}
        error={hasSubmitted ? errors.agencyCode : undefined}
        maxLength={MAX_AGENCY_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setAgencyCode}
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      <TextField
        ref={emailInput}
        label="Work e-mail"
        icon="mail-outline"
        value={email}
        error={hasSubmitted ? errors.email : undefined}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={setEmail}
        onSubmitEditing={submitAddress}
      />
      {codeRequest.isError && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={describeSignInError(codeRequest.error)}
        />
      )}
      <Button
        label="Send my code"
        trailingIcon="arrow-forward"
        isBusy={codeRequest.isPending}
        onPress={submitAddress}
        style={styles.submit}
      />
      <AppText variant="secondary" align="center">
        Your administrator has your agency code.
      </AppText>
    </CenteredPage>
  );
}

function Brand(): ReactElement {
  const isCompact = useIsCompact();
  const logoSize = isCompact ? 60 : 88;
  return (
    <View style={[styles.brand, !isCompact && styles.roomyBrand]}>
      <View aria-hidden style={[styles.logo, { borderRadius: logoSize * 0.28 }]}>
        <Image source={LOGO} style={{ width: logoSize, height: logoSize }} />
      </View>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={fontScaleLimits.chrome}>
        Readback
      </AppText>
      <AppText color={colors.secondary} align="center">
        {'Every message confirmed. Everyone\u00a0located.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center' },
  roomyBrand: { marginBottom: spacing.xxl },
  logo: { marginBottom: spacing.lg, boxShadow: `0 6px 36px ${colors.logoGlow}` },
  submit: { marginTop: spacing.sm },
});
