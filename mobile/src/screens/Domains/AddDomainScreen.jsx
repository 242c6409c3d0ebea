import { newDomainSchema } from '@postlark/contract';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { ROUTES } from '../../constants/routes';
import { refusalOf } from '../../features/Domains/refusals';
import { useAddDomain } from '../../services/Domains/domainQueries';
import { useIsOnline } from '../../services/Query/connectivity';
import { formResolver } from '../../utils/formResolver';
import { DiscardQuestion } from './DiscardQuestion';
import { SetupSteps } from './SetupSteps';

export function AddDomainScreen({ navigation }) {
  const { t } = useTranslation('domains');
  const isOnline = useIsOnline();
  const addition = useAddDomain((error) => refusalOf(error) !== null);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: formResolver(newDomainSchema),
    defaultValues: { name: '' },
  });

  const submit = handleSubmit((form) => {
    if (addition.isPending || !isOnline) return;
    addition.mutate(form, {
      onSuccess: ({ id }) => navigation.replace(ROUTES.DomainDetail, { id }),
      onError(error) {
        const refusal = refusalOf(error);
        if (refusal) setError('name', { message: t(`add.${refusal}`) });
      },
    });
  });

  return (
    <Screen
      header={<StackHeader title={t('add.title')} />}
      footer={
        <Button label={t('add.submit')} busy={addition.isPending} disabled={!isOnline} onPress={submit} />
      }
    >
      <OfflineBanner message={t('add.offline')} />
      <Field
        control={control}
        name="name"
        label={t('add.label')}
        hint={t('add.hint')}
        placeholder="example.com"
        inputMode="url"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <SetupSteps />
      <DiscardQuestion hasText={formState.isDirty && !addition.isPending} />
    </Screen>
  );
}
