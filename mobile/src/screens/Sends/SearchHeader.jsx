import { SEARCH_MAX } from '@postlark/contract';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { searched, selectReplacedAt, selectSendFilter } from '../../features/Sends/sendFilterSlice';
import { useColors } from '../../utils/useColors';

const TYPING_PAUSE_MS = 300;

function SearchField() {
  const { t } = useTranslation('sends');
  const colors = useColors();
  const dispatch = useDispatch();
  const [text, setText] = useState(useSelector((state) => selectSendFilter(state).search));

  useEffect(() => {
    const timer = setTimeout(() => dispatch(searched(text)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, text]);

  function clear() {
    setText('');
    dispatch(searched(''));
  }

  return (
    <View className="-mx-1 -mb-3 justify-center">
      <TextInput
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => dispatch(searched(text))}
        maxLength={SEARCH_MAX}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        className={`min-h-12 rounded-sheet bg-card py-2 pl-11 font-sans text-[15px] text-text ${text ? 'pr-12' : 'pr-2'}`}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search-outline" tone="muted" />
      </View>
      {text !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('search.clear')}
          onPress={clear}
          className="absolute right-1"
        />
      )}
    </View>
  );
}

export const SearchHeader = memo(function SearchHeader() {
  const { t } = useTranslation('sends');
  const replacedAt = useSelector(selectReplacedAt);
  return (
    <View className="bg-header">
      {/* What a pull to refresh uncovers. */}
      <View className="absolute bottom-full left-0 right-0 h-[600px] bg-header" />
      <TabHeader title={t('title')}>
        <SearchField key={replacedAt} />
      </TabHeader>
    </View>
  );
});
