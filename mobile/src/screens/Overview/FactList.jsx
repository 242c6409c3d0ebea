import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

function Fact({ icon, tone = 'muted', title, message, onPress, divided }) {
  const classes = `min-h-11 flex-row items-center gap-3 px-4 py-2.5 ${divided ? 'border-t border-line' : ''}`;
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="small" font="bold">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {message}
        </Text>
      </View>
    </>
  );

  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`${classes} active:opacity-60`}>
      {content}
      <Icon name="chevron-forward" tone="muted" />
    </Pressable>
  ) : (
    <View accessible className={classes}>
      {content}
    </View>
  );
}

/** Quiet rows in one card. Each fact has a `Banner`'s props, and an icon of its own. */
export function FactList({ facts }) {
  return (
    <Card padded={false}>
      {facts.map((fact, index) => (
        <Fact key={fact.icon} divided={index > 0} {...fact} />
      ))}
    </Card>
  );
}
