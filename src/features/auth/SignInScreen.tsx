import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { Button } from '@/src/components/Button';
import { TextField } from '@/src/components/form/TextField';
import { Screen } from '@/src/components/layout/Screen';
import { Column } from '@/src/components/layout/Section';
import { Logo } from '@/src/components/Logo';
import { Notice } from '@/src/components/Notice';
import { Illustration } from '@/src/components/states/Illustration';
import { Text } from '@/src/components/Text';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import { SPACING } from '@/src/core/theme/tokens';
import { useSession } from '@/src/stores/session';

import { sendSignInCode } from './codeRequest';
import { describeAuthError } from './describeAuthError';

// The server validates the address in full; this catches typing slips without a request.
const emailSchema = v.pipe(v.string(), v.trim(), v.regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/));

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const isExpired = useSession((session) => session.isExpired);
  const [email, setEmail] = useState('');
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);

  const { run, isPending, errorMessage } = useAsyncAction(async () => {
    const result = v.safeParse(emailSchema, email);
    setIsEmailInvalid(!result.success);
    if (!result.success) return;
    await sendSignInCode(result.output);
    router.push('/sign-in/code');
  }, describeAuthError);

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={errorMessage ? t('common.actions.retry') : t('auth.signIn.sendCode')}
        isLoading={isPending}
        onPress={run}
      />
    </>
  );

  return (
    <Screen header="none" footer={footer}>
      <View style={styles.content}>
        <Logo />
        <Illustration name="orchard" maxWidth={420} />
        <Column>
          <Text variant="display" role="heading" aria-level={1} maxFontSizeMultiplier={1.3}>
            {t('auth.signIn.title')}
          </Text>
          <Text color="textSecondary">{t('auth.signIn.message')}</Text>
        </Column>
        {isExpired && <Notice tone="planned" message={t('auth.signIn.expired')} />}
        <TextField
          label={t('auth.signIn.email')}
          placeholder={t('auth.signIn.emailPlaceholder')}
          hint={t('auth.signIn.hint')}
          error={isEmailInvalid ? t('auth.signIn.invalidEmail') : undefined}
          value={email}
          onChangeText={(text) => {
            setEmail(text);
            setIsEmailInvalid(false);
          }}
          onSubmitEditing={() => void run()}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xl, paddingHorizontal: SPACING.xs, gap: SPACING.xl },
});
