import { KEY_SECRET_START } from '@postlark/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useHeldSecret } from '../../services/Keys/heldSecret';
import { useSecretCover } from '../../services/Keys/useSecretCover';
import { copyToClipboard } from '../../utils/clipboard';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { KeyPlate } from './KeyPlate';

/** The only component that sees the secret. `onCopy` hears whether the clipboard took it. */
export function SecretCard({ name, permission, isOnClipboard, onCopy }) {
  const { t } = useTranslation('keys');
  const secret = useHeldSecret();
  const [mask] = useState(KEY_SECRET_START.padEnd(secret?.length, '•'));
  const { isCovered, guardFailed, showAnyway } = useSecretCover();
  useAnnouncement(guardFailed && t('reveal.unguarded'));

  return (
    <KeyPlate name={name} permission={permission}>
      <Text selectable={!isCovered} variant="heading" font="mono" tone="brand" className="py-1">
        {isCovered || !secret ? mask : secret}
      </Text>
      <Button
        icon={isOnClipboard ? 'checkmark' : 'copy-outline'}
        label={t('reveal.copy')}
        onPress={async () => onCopy(await copyToClipboard(secret))}
      />
      {guardFailed && (
        <>
          <Text role="alert" variant="small" tone="on-ink-muted">
            {t('reveal.unguarded')}
          </Text>
          <Button compact variant="onInk" label={t('reveal.showAnyway')} onPress={showAnyway} />
        </>
      )}
    </KeyPlate>
  );
}
