import { signInSchema } from '@postlark/contract';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { selectSessionStatus } from '../../features/Auth/sessionSlice';
import { describeError } from '../../services/Api/describeError';
import { useSignIn } from '../../services/Auth/authQueries';
import { withholdFromReports } from '../../services/Crash/scrubError';
import { formResolver } from '../../utils/formResolver';

const REFUSALS = { invalid_credentials: 'wrongCredentials', account_locked: 'locked' };

function SignInNotice({ error }) {
  const { t } = useTranslation('auth');
  const status = useSelector(selectSessionStatus);
  if (error) {
    const refusal = REFUSALS[error.name];
    return <Banner announce tone="danger" message={refusal ? t(refusal) : describeError(error)} />;
  }
  return status === 'expired' && <Banner announce message={t('expired')} />;
}

export function SignInForm() {
  const { t } = useTranslation('auth');
  const signIn = useSignIn();
  const [passwordShown, setPasswordShown] = useState(false);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: formResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  useEffect(() => withholdFromReports(() => getValues('password')), [getValues]);
  const submit = handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  return (
    <View className="gap-4">
      <Text variant="title" role="heading">
        {t('title')}
      </Text>
      <Field
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <Field
        control={control}
        name="password"
        label={t('password')}
        secureTextEntry={!passwordShown}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        accessory={
          <IconButton
            icon={passwordShown ? 'eye-off-outline' : 'eye-outline'}
            tone="muted"
            label={t(passwordShown ? 'hidePassword' : 'showPassword')}
            onPress={() => setPasswordShown(!passwordShown)}
          />
        }
      />
      <SignInNotice error={signIn.error} />
      <Button label={t('submit')} busy={signIn.isPending} onPress={submit} className="mt-1" />
    </View>
  );
}
