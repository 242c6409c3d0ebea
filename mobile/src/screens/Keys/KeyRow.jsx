import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { isActive } from '../../features/Keys/keyRules';
import { useIsOnline } from '../../services/Query/connectivity';
import { KeySummary } from './KeySummary';

/** A swipe, or the menu button, slides an active key aside to offer Revoke. */
export function KeyRow({ apiKey, isStranded, onOpen, onRevoke }) {
  const { t } = useTranslation('keys');
  const isOnline = useIsOnline();
  const swipeable = useRef(null);
  const [isAside, setAside] = useState(false);
  if (!isActive(apiKey)) return <KeySummary apiKey={apiKey} onPress={onOpen} />;

  function revoke() {
    swipeable.current.close();
    onRevoke();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={{ overflow: 'visible' }}
      onSwipeableOpenStartDrag={() => setAside(true)}
      onSwipeableWillOpen={() => setAside(true)}
      onSwipeableClose={() => setAside(false)}
      renderRightActions={() => (
        <View aria-hidden={!isAside} className="justify-center pl-3">
          <Button
            variant="danger"
            label={t('revoke.action')}
            disabled={!isOnline || !isAside}
            onPress={revoke}
          />
        </View>
      )}
    >
      <KeySummary apiKey={apiKey} isStranded={isStranded} onPress={() => !isAside && onOpen()} />
      <IconButton
        icon="ellipsis-horizontal"
        tone="muted"
        label={t('list.menu', { name: apiKey.name })}
        aria-expanded={isAside}
        onPress={() => (isAside ? swipeable.current.close() : swipeable.current.openRight())}
        className="absolute right-1.5 top-1.5"
      />
    </Swipeable>
  );
}
