import { Card } from '../../components/Card';
import { NoticeRow } from '../../components/NoticeRow';
import { Text } from '../../components/Text';

/** Quiet rows in one card. Each notice has a `Banner`'s props, and an icon of its own. */
export function NoticeList({ notices }) {
  return (
    <Card padded={false}>
      {notices.map(({ icon, tone = 'muted', title, message, onPress }, index) => (
        <NoticeRow
          key={icon}
          icon={icon}
          tone={tone}
          chevronTone="muted"
          onPress={onPress}
          className={`py-2.5 ${index > 0 ? 'border-t border-line' : ''}`}
        >
          <Text variant="small" font="bold">
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {message}
          </Text>
        </NoticeRow>
      ))}
    </Card>
  );
}
