/** Why a send bounced, failed or still waits, such as "Mailbox full · 5.2.2". */
export function describeCause({ status, cause, smtpCode }, t) {
  const reason = [t(`common:cause.${cause}`), smtpCode].filter(Boolean).join(' · ');
  return status === 'queued' ? t('sends:deferred', { reason }) : reason;
}
