import { useQueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CurlCommand } from '../../components/CurlCommand';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { selectSessionStatus } from '../../features/Auth/sessionSlice';
import { ACCOUNT_QUERY_KEY } from '../../services/Account/accountQueries';
import { dropSecret } from '../../services/Keys/heldSecret';
import { pauseBackgroundCalls } from '../../services/Query/connectivity';
import { RevealExit } from './RevealExit';
import { SecretCard } from './SecretCard';
import { StoredCheckbox } from './StoredCheckbox';

/** Shows a new key's secret once. It makes no request, and outlives the session. */
export function KeyRevealScreen({ route }) {
  const { t } = useTranslation('keys');
  const queryClient = useQueryClient();
  const isSignedIn = useSelector(selectSessionStatus) === 'signedIn';
  // Read once, since a 401 empties the cache.
  const [account] = useState(() => queryClient.getQueryData(ACCOUNT_QUERY_KEY));
  const [isStored, setStored] = useState(false);
  // After a failed copy, the user may have copied the key by hand.
  const [keyCopy, setKeyCopy] = useState('untried');
  useEffect(() => pauseBackgroundCalls(), []);

  return (
    <Screen
      header={<StackHeader title={t('reveal.title')} back={false} />}
      footer={
        <>
          {keyCopy === 'overwritten' && (
            <Banner announce tone="warning" icon="clipboard" message={t('reveal.overwritten')} />
          )}
          <StoredCheckbox checked={isStored} onChange={setStored} />
          <Button label={t('reveal.done')} disabled={!isStored} onPress={dropSecret} />
        </>
      }
    >
      <StatusBar style="auto" />
      {!isSignedIn && <Banner announce message={t('reveal.sessionEnded')} />}
      <Banner announce tone="warning" title={t('reveal.onceTitle')} message={t('reveal.once')} />
      <SecretCard
        name={route.params.name}
        permission={route.params.permission}
        isOnClipboard={keyCopy === 'copied'}
        onCopy={(worked) => setKeyCopy(worked ? 'copied' : 'failed')}
      />
      {account && (
        <CurlCommand account={account} onCopied={() => keyCopy !== 'untried' && setKeyCopy('overwritten')} />
      )}
      <RevealExit isSignedIn={isSignedIn} />
    </Screen>
  );
}
