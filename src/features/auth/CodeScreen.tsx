import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/src/components/Button';
import { TextField } from '@/src/components/form/TextField';
import { Screen } from '@/src/components/layout/Screen';
import { Column } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { showToast } from '@/src/components/overlays/Toast';
import { Text } from '@/src/components/Text';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import { FONTS } from '@/src/core/theme/tokens';
import { signIn } from '@/src/stores/session';

import { sendSignInCode, useCodeRequest } from './codeRequest';
import { describeAuthError } from './describeAuthError';
import { useSecondsUntil } from './useSecondsUntil';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

export function CodeScreen(): ReactNode {
  const request = useCodeRequest((state) => state.request);
  return request ? <CodeForm {...request} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ email, sentAtMs }: { email: string; sentAtMs: number }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const secondsUntilResend = useSecondsUntil(sentAtMs + RESEND_DELAY_MS);

  const verification = useAsyncAction(async (digits: string) => {
    setIsIncomplete(digits.length < CODE_LENGTH);
    if (digits.length === CODE_LENGTH) await signIn(email, digits);
  }, describeAuthError);

  const resend = useAsyncAction(async () => {
    await sendSignInCode(email);
    setCode('');
    showToast(t('auth.code.resent'));
  }, describeAuthError);

  function changeCode(text: string): void {
    // A pasted code may come with spaces or with the words around it.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    setIsIncomplete(false);
    if (digits.length === CODE_LENGTH && digits !== code) void verification.run(digits);
  }

  const verificationError = code.length === CODE_LENGTH ? verification.errorMessage : null;
  const footer = (
    <Button
      label={verificationError ? t('common.actions.retry') : t('auth.code.submit')}
      isLoading={verification.isPending}
      onPress={() => verification.run(code)}
    />
  );

  return (
    <Screen footer={footer}>
      <Column gap="sm">
        <Text variant="title" role="heading" aria-level={1}>
          {t('auth.code.title')}
        </Text>
        <Text color="textSecondary">{t('auth.code.message', { email })}</Text>
      </Column>
      <TextField
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        error={isIncomplete ? t('auth.code.incomplete') : (verificationError ?? undefined)}
        placeholder="000000"
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      {resend.errorMessage && <Notice tone="danger" message={resend.errorMessage} />}
      {secondsUntilResend > 0 ? (
        <Text variant="secondary" align="center" isTabular>
          {t('auth.code.resendIn', { seconds: secondsUntilResend })}
        </Text>
      ) : (
        <Button
          variant="soft"
          label={t('auth.code.resend')}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.semibold, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
