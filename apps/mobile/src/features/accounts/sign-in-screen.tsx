import { MAX_LOGIN_ID_LENGTH } from '@city-gas/rules/accounts';
import { Redirect, router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSubmit } from '../../api/use-submit';
import { createTextSchema } from '../../forms/schemas';
import { SubmitButton } from '../../forms/submit-button';
import { TextField } from '../../forms/text-field';
import { useAppForm } from '../../forms/use-app-form';
import { chooseLanguage, useLanguage } from '../../i18n/language';
import { startSession, useIsSignedIn } from '../../session';
import { BrandBar } from '../../ui/brand-bar';
import { Button } from '../../ui/button';
import { EmergencyCallButton } from '../../ui/call-button';
import { FaceplateScreen } from '../../ui/faceplate-screen';
import { useFontScale } from '../../ui/font';
import { Column, layout, useIsNarrow } from '../../ui/layout';
import { Text } from '../../ui/text';
import { GuestMenu } from './guest-menu';
import { useNextPath } from './navigation';
import { CurrentPasswordField, currentPasswordSchema } from './password-fields';

/** On a shorter screen, a gas smell call button below the form would be out of sight. */
const MIN_HEIGHT_FOR_CALL_BELOW_FORM = 740;

function SignInFaceplate({ hasCallButton }: { hasCallButton: boolean }) {
  const { t } = useTranslation('accounts');
  const language = useLanguage();
  const switchLanguage = () => chooseLanguage(language === 'ko' ? 'en' : 'ko');
  return (
    <>
      <BrandBar
        action={{ icon: Globe, label: t('signIn.otherLanguage'), onPress: switchLanguage }}
      />
      {hasCallButton ? <EmergencyCallButton /> : <Text variant="title">{t('signIn.welcome')}</Text>}
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation('accounts');
  const isSignedIn = useIsSignedIn();
  const next = useNextPath();
  const isNarrow = useIsNarrow();
  // Read once, because the keyboard shortens a browser's window.
  const [windowHeight] = useState(useWindowDimensions().height);
  const isCallButtonFirst = windowHeight / useFontScale() < MIN_HEIGHT_FOR_CALL_BELOW_FORM;
  const form = useAppForm({
    defaultValues: { loginId: '', password: '' },
    schemas: { loginId: createTextSchema(MAX_LOGIN_ID_LENGTH), password: currentPasswordSchema },
    confirmsDiscard: false,
  });
  const submission = useSubmit('POST /auth/login', {
    form,
    onSuccess: ({ token }) => startSession(token),
  });
  const submitForm = form.handleSubmit((body) => submission.submit({ body }));

  if (isSignedIn) return <Redirect href={next ?? '/'} withAnchor />;
  return (
    <FaceplateScreen
      title={t('signIn.title')}
      faceplate={<SignInFaceplate hasCallButton={isCallButtonFirst} />}
      relatedLinks={<GuestMenu />}
      footer={
        <SubmitButton submission={submission} label={t('signIn.title')} onPress={submitForm} />
      }
    >
      <TextField
        form={form}
        name="loginId"
        label={t('loginId')}
        hint={t('signIn.websiteHint')}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Column gap="small">
        <CurrentPasswordField
          form={form}
          name="password"
          label={t('password')}
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
        <View style={!isNarrow && layout.spread}>
          <Button
            variant="link"
            label={t('recovery.title')}
            onPress={() => router.push({ pathname: '/find-account', params: { next } })}
          />
          <Button
            variant="link"
            label={t('signUp.title')}
            onPress={() => router.push('/sign-up')}
          />
        </View>
      </Column>
      {!isCallButtonFirst && <EmergencyCallButton />}
    </FaceplateScreen>
  );
}
