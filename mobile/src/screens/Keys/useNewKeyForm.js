import { newKeySchema } from '@postlark/contract';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isNameTaken, isSameName } from '../../features/Keys/keyRules';
import { useKeys } from '../../services/Keys/keyQueries';
import { formResolver } from '../../utils/formResolver';

const BLANK = { name: '', permission: 'sending' };

/** @param {ReturnType<import('../../services/Keys/useKeyCreation').useKeyCreation>} creation */
export function useNewKeyForm({ unsettled, create }) {
  const { t } = useTranslation('keys');
  const keys = useKeys().data?.items ?? [];
  const nameTaken = t('new.nameTaken');
  // The listed key may be the very one that this form is about to replace.
  const isFree = ({ name }) =>
    !isNameTaken(name, keys) || (unsettled && isSameName(name, unsettled.form.name));

  const { control, handleSubmit, setError } = useForm({
    mode: 'onChange',
    resolver: formResolver(newKeySchema.refine(isFree, { path: ['name'], error: nameTaken })),
    defaultValues: unsettled?.form ?? BLANK,
  });

  function onError(error) {
    if (error.name === 'key_name_taken') setError('name', { message: nameTaken });
  }

  const submit = handleSubmit((form) => {
    Keyboard.dismiss();
    create(form, { onError });
  });
  return { control, submit };
}
