import { INPUT_MESSAGES } from '@postlark/contract';
import { useId } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useAnnouncement } from '../utils/useAnnouncement';
import { useColors } from '../utils/useColors';
import { Text } from './Text';

const MESSAGE_KEYS = new Map(Object.entries(INPUT_MESSAGES).map(([key, message]) => [message, key]));

const INPUT = 'min-h-[52px] rounded-sheet border bg-card py-3 pl-5 font-sans text-[16px] text-text';

/**
 * A react-hook-form text field. The contract's messages are translated, and any other is shown as it is.
 * `accessory` is an icon button inside its right end. Other props go to the `TextInput`.
 */
export function Field({ control, name, label, hint, counter, accessory, ...inputProps }) {
  const { t } = useTranslation('input');
  const colors = useColors();
  const noteId = useId();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  const message = fieldState.error?.message;
  const error = MESSAGE_KEYS.has(message) ? t(MESSAGE_KEYS.get(message)) : message;
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View className="gap-2">
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="small" font="bold" className="shrink">
          {label}
        </Text>
        {counter && (
          <Text variant="caption" tone={error ? 'danger' : 'muted'}>
            {counter}
          </Text>
        )}
      </View>
      <View className="justify-center">
        <TextInput
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note && noteId}
          accessibilityHint={note}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          className={`${INPUT} ${accessory ? 'pr-14' : 'pr-5'} ${error ? 'border-danger focus:border-danger web:outline-danger' : 'border-outline focus:border-good web:outline-good'}`}
          {...inputProps}
        />
        {accessory && <View className="absolute right-2">{accessory}</View>}
      </View>
      {note && (
        <Text id={noteId} variant="small" tone={error ? 'danger' : 'muted'} role={error && 'alert'}>
          {note}
        </Text>
      )}
    </View>
  );
}
